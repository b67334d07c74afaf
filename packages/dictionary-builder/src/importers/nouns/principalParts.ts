import { GENDERS, type Gender, type NounParts } from '@wortfarbe/german-grammar';

import type { WiktionaryNoun } from '../sources/wiktionaryNouns';
import { inferDeclension, orderGenitives } from './genitives';
import { listWikdictNouns, type NounSources } from './nounSources';

export interface SourcedParts {
  parts: NounParts;
  origin: 'wiktionary' | 'morphy';
}

const MIN_HEAD_LENGTH = 3;

function isGenderConfirmed(sources: NounSources, lemma: string, gender: Gender): boolean {
  return sources.ding.get(lemma)?.genders.has(gender) ?? false;
}

function isPluralConfirmed(sources: NounSources, lemma: string, plural: string): boolean {
  return (
    sources.ding.get(lemma)?.plurals.has(plural) || sources.morphy.get(lemma)?.plural === plural
  );
}

/** Keeps a record's first gender and plural, and the further ones that another source confirms. */
function convertRecord(sources: NounSources, record: WiktionaryNoun): NounParts {
  const { lemma, isAdjectival } = record;
  const singulars = record.singulars.filter(
    ({ gender }, index) => index === 0 || isGenderConfirmed(sources, lemma, gender),
  );
  const plurals = record.plurals.filter(
    (plural, index) => index === 0 || isPluralConfirmed(sources, lemma, plural),
  );
  const [mainSingular] = singulars;
  const mainDeclension = mainSingular
    ? inferDeclension(lemma, mainSingular.gender, mainSingular.genitives[0] ?? lemma)
    : 'strong';
  const genitives = singulars.flatMap(({ gender, genitives: variants }) =>
    gender === 'f' && !isAdjectival
      ? [lemma]
      : variants.filter((variant) => inferDeclension(lemma, gender, variant) === mainDeclension),
  );
  return {
    lemma,
    genders: [...new Set(singulars.map(({ gender }) => gender))],
    genitives: orderGenitives(lemma, [...new Set(genitives)], plurals),
    plurals,
    declension: isAdjectival ? 'adjectival' : mainDeclension,
    isPluralOnly: singulars.length === 0,
    takesNoArticle: false,
  };
}

function isComplete(parts: NounParts): boolean {
  return parts.isPluralOnly ? parts.plurals.includes(parts.lemma) : parts.genitives.length > 0;
}

function isHomonymConfirmed(sources: NounSources, homonym: NounParts, earlier: NounParts[]) {
  const { lemma, genders, plurals } = homonym;
  const [gender] = genders;
  const [plural] = plurals;
  if (gender === undefined) return false;
  const sameGenderHomonyms = earlier.filter((parts) => parts.genders.includes(gender));
  if (sameGenderHomonyms.length === 0) return isGenderConfirmed(sources, lemma, gender);
  return (
    plural !== undefined &&
    isPluralConfirmed(sources, lemma, plural) &&
    sameGenderHomonyms.every((parts) => !parts.plurals.includes(plural))
  );
}

/** Returns one set of parts per homonym with its own grammar. */
function listWiktionaryParts(sources: NounSources, lemma: string): NounParts[] {
  const records = sources.wiktionary.get(lemma) ?? [];
  const commonRecords = records.filter((record) => !record.isProperName);
  const candidates = (commonRecords.length > 0 ? commonRecords : records)
    .map((record) => convertRecord(sources, record))
    .filter(isComplete);
  const homonyms: NounParts[] = [];
  for (const parts of candidates) {
    if (homonyms.length === 0 || isHomonymConfirmed(sources, parts, homonyms)) homonyms.push(parts);
  }
  return homonyms;
}

/** Inflects a compound like its longest last noun that has `gender`. */
function inheritHeadParts(sources: NounSources, lemma: string, gender: Gender): NounParts | null {
  for (let start = 2; start <= lemma.length - MIN_HEAD_LENGTH; start++) {
    const headLemma = lemma.charAt(start).toUpperCase() + lemma.slice(start + 1);
    const head = listWiktionaryParts(sources, headLemma).find(
      (parts) => parts.genders[0] === gender,
    );
    if (head === undefined) continue;
    const modifier = lemma.slice(0, start);
    const prependModifier = (form: string) =>
      modifier + (modifier.endsWith('-') ? form : form.toLowerCase());
    const plurals = head.plurals.map(prependModifier);
    const genitives = orderGenitives(lemma, head.genitives.map(prependModifier), plurals);
    return { ...head, lemma, plurals, genitives };
  }
  return null;
}

function convertMorphyParts(sources: NounSources, lemma: string, gender: Gender): NounParts | null {
  const { gender: morphyGender, genitive, plural } = sources.morphy.get(lemma) ?? {};
  if (morphyGender !== gender || genitive === undefined) return null;
  return {
    lemma,
    genders: [gender],
    genitives: [genitive],
    plurals: plural === undefined ? [] : [plural],
    declension: inferDeclension(lemma, gender, genitive),
    isPluralOnly: false,
    takesNoArticle: false,
  };
}

/** Takes the forms from Wiktionary, or else from Morphy or from the compound's last noun. */
export function listPrincipalParts(sources: NounSources, lemma: string): SourcedParts[] {
  const homonyms = listWiktionaryParts(sources, lemma);
  if (homonyms.length > 0) return homonyms.map((parts) => ({ parts, origin: 'wiktionary' }));
  const gender = [
    ...listWikdictNouns(sources, lemma).map((entry) => entry.gender),
    sources.morphy.get(lemma)?.gender,
    ...GENDERS,
  ].find((value) => value && isGenderConfirmed(sources, lemma, value));
  if (!gender) return [];
  const inheritedParts = inheritHeadParts(sources, lemma, gender);
  const morphyParts = convertMorphyParts(sources, lemma, gender);
  if (inheritedParts && (!morphyParts || morphyParts.plurals[0] === inheritedParts.plurals[0])) {
    return [{ parts: inheritedParts, origin: 'wiktionary' }];
  }
  return morphyParts ? [{ parts: morphyParts, origin: 'morphy' }] : [];
}
