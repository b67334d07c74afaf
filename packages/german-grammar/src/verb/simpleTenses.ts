import { isPreteritePresent } from './conjugationClass';
import type { Person, SimpleTense } from './formKeys';
import {
  appendDentalEnding,
  endsInSibilant,
  getVerbStem,
  hasUnstressedStemSyllable,
  needsLinkingE,
} from './stems';
import type { PrincipalParts } from './verbParts';
import { addEndings, splitEnding, type VerbWord } from './verbWord';

/** The variants of the finite word, by person. */
type Paradigm = Record<Person, VerbWord[]>;

const SEIN_PRESENT: Paradigm = {
  ich: addEndings('bin', ''),
  du: addEndings('bi', 'st'),
  er: addEndings('is', 't'),
  wir: addEndings('sind', ''),
  ihr: addEndings('sei', 'd'),
  sie: addEndings('sind', ''),
};

const SEIN_SUBJUNCTIVE1: Paradigm = {
  ich: addEndings('sei', ''),
  du: addEndings('sei', 'st', 'est'),
  er: addEndings('sei', ''),
  wir: addEndings('sei', 'en'),
  ihr: addEndings('sei', 'et'),
  sie: addEndings('sei', 'en'),
};

function createParadigm(getWords: (person: Person) => VerbWord[]): Paradigm {
  return {
    ich: getWords('ich'),
    du: getWords('du'),
    er: getWords('er'),
    wir: getWords('wir'),
    ihr: getWords('ihr'),
    sie: getWords('sie'),
  };
}

export function splitInfinitive(infinitive: string): VerbWord {
  const stem = getVerbStem(infinitive);
  return { stem, ending: infinitive.slice(stem.length) };
}

/** Adds -e and `suffix`. Verbs in -eln prefer the contracted stem: sammle, sammele. */
export function addVowelEnding(infinitive: string, suffix = ''): VerbWord[] {
  const stem = getVerbStem(infinitive);
  const ending = stem.endsWith('ie') ? suffix : `e${suffix}`;
  const stems = infinitive.endsWith('eln') ? [stem.replace(/el$/, 'l'), stem] : [stem];
  return stems.map((variant) => ({ stem: variant, ending }));
}

/** A changed stem that ends in t absorbs the ending: er hält, but er lädt. */
export function splitThirdPerson(form: string, infinitive: string): VerbWord {
  const stem = getVerbStem(infinitive);
  if (form === appendDentalEnding(stem)) {
    return { stem, ending: form.slice(stem.length) };
  }
  return stem.endsWith('t') ? { stem: form, ending: '' } : splitEnding(form, /t$/);
}

function deriveSecondPerson({ stem, ending }: VerbWord): VerbWord {
  if (stem === 'wird') {
    return { stem: 'wir', ending: 'st' };
  }
  if (ending === 'et') {
    return { stem, ending: 'est' };
  }
  if (stem.endsWith('st')) {
    return { stem, ending: '' };
  }
  return { stem, ending: endsInSibilant(stem) ? 't' : 'st' };
}

function conjugatePresent(parts: PrincipalParts): Paradigm {
  const { baseInfinitive } = parts;
  if (baseInfinitive === 'sein') {
    return SEIN_PRESENT;
  }
  const stem = getVerbStem(baseInfinitive);
  const thirdPerson = parts.present.map((form) => splitThirdPerson(form, baseInfinitive));
  const plural = [splitInfinitive(baseInfinitive)];
  return {
    ich: isPreteritePresent(parts) ? thirdPerson : addVowelEnding(baseInfinitive),
    du: thirdPerson.map(deriveSecondPerson),
    er: thirdPerson,
    wir: plural,
    ihr: addEndings(stem, needsLinkingE(stem) ? 'et' : 't'),
    sie: plural,
  };
}

/** What each person adds to a third-person form that ends in -e. */
const SUFFIX_BY_PERSON = { ich: '', du: 'st', er: '', wir: 'n', ihr: 't', sie: 'n' };

function conjugateSubjunctive1({ baseInfinitive }: PrincipalParts): Paradigm {
  if (baseInfinitive === 'sein') {
    return SEIN_SUBJUNCTIVE1;
  }
  return createParadigm((person) => {
    const suffix = SUFFIX_BY_PERSON[person];
    return suffix === 'n' && hasUnstressedStemSyllable(baseInfinitive)
      ? [splitInfinitive(baseInfinitive)]
      : addVowelEnding(baseInfinitive, suffix);
  });
}

/** Inflects a third-person `form` in -e: machte, arbeitete, brächte, wurde, käme. */
function inflectVowelForm(form: string, person: Person, parts: PrincipalParts): VerbWord[] {
  const hasDentalSuffix = parts.preterite.some((preterite) => preterite.endsWith('te'));
  const dentalPattern = needsLinkingE(getVerbStem(parts.baseInfinitive)) ? /e?t?e$/ : /t?e$/;
  const { stem, ending } = splitEnding(form, hasDentalSuffix ? dentalPattern : /e$/);
  const suffix = SUFFIX_BY_PERSON[person];
  const hasShortVariant = form === 'wäre' && (person === 'du' || person === 'ihr');
  return hasShortVariant
    ? addEndings(stem, suffix, ending + suffix)
    : addEndings(stem, ending + suffix);
}

function getStrongPreteriteEndings(stem: string, person: Person): string[] {
  const endsInDental = /[dt]$/.test(stem);
  switch (person) {
    case 'du':
      if (endsInSibilant(stem)) {
        return ['est', 't'];
      }
      if (stem.endsWith('st')) {
        return ['est'];
      }
      return endsInDental || stem.endsWith('sch') ? ['est', 'st'] : ['st'];
    case 'ihr':
      return [endsInDental ? 'et' : 't'];
    case 'wir':
    case 'sie':
      return [stem.endsWith('ie') ? 'n' : 'en'];
    default:
      return [''];
  }
}

function inflectPreterite(form: string, person: Person, parts: PrincipalParts): VerbWord[] {
  return /[dt]e$/.test(form)
    ? inflectVowelForm(form, person, parts)
    : addEndings(form, ...getStrongPreteriteEndings(form, person));
}

/** Conjugates the base verb, without particle, subject or reflexive pronoun. */
export function conjugateSimpleTenses(parts: PrincipalParts): Record<SimpleTense, Paradigm> {
  return {
    present: conjugatePresent(parts),
    preterite: createParadigm((person) =>
      parts.preterite.flatMap((form) => inflectPreterite(form, person, parts)),
    ),
    subjunctive1: conjugateSubjunctive1(parts),
    subjunctive2: createParadigm((person) =>
      parts.subjunctive2.flatMap((form) => inflectVowelForm(form, person, parts)),
    ),
  };
}
