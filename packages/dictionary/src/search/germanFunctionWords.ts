import type { Gender } from '@wortfarbe/german-grammar';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

const EIN_WORD = /^(?:k?ein|mein|dein|sein|ihr|unser|euer|eur)(?:e[mnrs]?)?$/;
const DER_WORD = /^(?:dies|jen|jed|welch|all)e[mnrs]?$/;
const ARTICLES = createWordSet('der die das den dem des im zum zur ins vom beim ans aufs');

const SUBJECTS = createWordSet('ich du er sie es wir ihr man');
const REFLEXIVE_PRONOUNS = createWordSet('sich mich dich uns euch mir dir');
const OTHER_FILLERS = createWordSet('ihn ihm ihnen nicht etwas jemanden jemandem');
/** `zu` in front of an infinitive, `am` in front of a superlative or a noun. */
const MARKERS = createWordSet('zu am');
const AUXILIARIES =
  createWordSet(`sein bin bist ist sind seid war warst waren wart sei seist seien seiest seiet
  ware warest waret waere waeren haben habe hab hast hat habt hatte hattest hatten hattet haette
  haettest haetten haettet habest habet werden werde wirst wird werdet werdest wurde wurdest wurden
  wurdet wuerde wuerdest wuerden wuerdet worden`);

export const GENDER_BY_ARTICLE: ReadonlyMap<string, Gender> = new Map([
  ['der', 'm'],
  ['die', 'f'],
  ['eine', 'f'],
  ['das', 'n'],
]);

// Each predicate takes a folded word.

export function isDeterminer(key: string): boolean {
  return ARTICLES.has(key) || EIN_WORD.test(key) || DER_WORD.test(key);
}

export function isSubject(key: string): boolean {
  return SUBJECTS.has(key);
}

export function isReflexivePronoun(key: string): boolean {
  return REFLEXIVE_PRONOUNS.has(key);
}

/** A word that can stand anywhere around a verb form without being part of it. */
export function isFiller(key: string): boolean {
  return SUBJECTS.has(key) || REFLEXIVE_PRONOUNS.has(key) || OTHER_FILLERS.has(key);
}

export function isMarker(key: string): boolean {
  return MARKERS.has(key);
}

export function isAuxiliary(key: string): boolean {
  return AUXILIARIES.has(key);
}
