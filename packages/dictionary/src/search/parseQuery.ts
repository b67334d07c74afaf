import type { Language } from '../classifications';
import type { Facet } from '../facets';
import { expandUmlauts, foldText, normalizeText, removeSpaces } from '../text/foldText';
import { removeClarifier } from '../text/indexKeys';
import { stripLeadingWords } from '../text/leadingWords';
import { findBaseForms, type BaseForms } from './baseForms';
import {
  GENDER_BY_ARTICLE,
  isAuxiliary,
  isDeterminer,
  isFiller,
  isMarker,
  isReflexivePronoun,
  isSubject,
} from './germanFunctionWords';

const OUTER_PUNCTUATION = /^[^\p{L}\p{N}%_]+|[^\p{L}\p{M}\p{N}%_]+$/gu;
const CONTRACTED_ES = /'s\b/g;
/** The number in `45-jährig`. */
const LEADING_NUMBER = /^\d+-?(?=\p{L}{4})/u;
/** The marker in `Lehrer*innen`, `Lehrer:in`, `Lehrer_innen` and `Lehrer/-in`. */
const GENDER_MARKER = /[*:_/]-?(?=in(?:nen)?\b)/gi;
const NON_FINITE_ENDING = /(?:t|en|an|ln|rn)$/;
const MIN_JOINED_WORD_LENGTH = 3;
const MAX_WORD_READING_COUNT = 6;

/** One interpretation of the query. */
export interface Reading {
  /** As typed, for comparing spellings. */
  text: string;
  key: string;
}

export interface ParsedQuery {
  language: Language;
  /** The query as typed, without surrounding punctuation. */
  whole: Reading;
  /** The query without its function words. Substrings, typos and compounds are found from it. */
  core: Reading;
  /** Looked up as whole words, most literal first. */
  readings: Reading[];
  /** The single words of a German phrase, whose matches come last. */
  wordReadings: Reading[];
  baseForms: BaseForms | null;
  prefixKeys: string[];
  matchesSubstrings: boolean;
  /** What the function words say about the entry: `die See` is a feminine noun. */
  expectedFacets: Facet[];
  /** The text in round brackets, as in `bank (of a river)`; empty if there is none. */
  clarifier: string;
}

type Interpretation = Pick<ParsedQuery, 'core' | 'wordReadings' | 'expectedFacets'> & {
  readings: Reading[];
};

function createReading(text: string): Reading {
  return { text, key: foldText(text) };
}

/** The index spells all umlauts of a word one way, so `Frühstueck` is read as `Fruehstueck`. */
function createGermanReading(text: string): Reading {
  const mixesSpellings = /[äöü]/i.test(text) && /[aou]e/i.test(text);
  return { text, key: foldText(mixesSpellings ? expandUmlauts(text) : text) };
}

function joinReadings(words: readonly Reading[]): Reading {
  return createGermanReading(words.map((word) => word.text).join(' '));
}

/** Removes the words that `isRemovable` accepts, unless that would leave none. */
function removeWords(words: Reading[], isRemovable: (key: string) => boolean): Reading[] {
  const remainingWords = words.filter((word) => !isRemovable(word.key));
  return remainingWords.length > 0 ? remainingWords : words.slice(-1);
}

/** Only leading ones are removed, since `ein` and `zu` end forms such as `kaufe ein`. */
function removeLeadingDeterminers(words: Reading[]): Reading[] {
  return words.slice(words.findIndex(({ key }) => !isDeterminer(key) && !isMarker(key)));
}

function listExpectedFacets(words: Reading[], core: Reading): Facet[] {
  const keys = words.map((word) => word.key).filter((key) => key !== core.key);
  const verbFacets: Facet[] = keys.some(isReflexivePronoun) ? ['verb', 'reflexive'] : ['verb'];
  const determiner = keys.find((key) => isDeterminer(key) && !isSubject(key));
  if (determiner !== undefined && keys[0] === determiner) {
    const gender = GENDER_BY_ARTICLE.get(determiner);
    return gender ? ['noun', gender] : ['noun'];
  }
  if (keys.some(isAuxiliary)) {
    return NON_FINITE_ENDING.test(core.key) ? verbFacets : [];
  }
  return keys.some((key) => isFiller(key) || key === 'zu') ? verbFacets : [];
}

function interpretGerman(whole: Reading): Interpretation {
  const words = whole.text
    .replace(CONTRACTED_ES, ' es')
    .replace(LEADING_NUMBER, '')
    .replace(GENDER_MARKER, '')
    .split(' ')
    .map((word) => createGermanReading(word.replace(OUTER_PUNCTUATION, '')))
    .filter((word) => word.key !== '');
  const clause = removeWords(words, isFiller);
  const phrase = removeLeadingDeterminers(clause);
  const predicate = removeWords(clause, isAuxiliary);
  const coreWords = removeLeadingDeterminers(predicate);
  // The last verb may be an auxiliary by spelling only: würde Mitleid haben.
  const complement = isAuxiliary(clause[0]?.key ?? '') ? clause.slice(1) : clause;
  const core = joinReadings(coreWords);
  // A separable verb encloses the rest of its clause: rufe morgen an.
  const enclosingWords = phrase.length > 2 ? [...phrase.slice(0, 1), ...phrase.slice(-1)] : phrase;
  return {
    core,
    readings: [clause, phrase, complement, predicate, coreWords, enclosingWords].map(joinReadings),
    wordReadings: coreWords.length > 1 ? coreWords.slice(0, MAX_WORD_READING_COUNT) : [],
    expectedFacets: listExpectedFacets(words, core),
  };
}

function interpretTranslation(whole: Reading, language: Language): Interpretation {
  const stripped = stripLeadingWords(whole.text, language);
  const core = stripped ? createReading(stripped.text) : whole;
  const expectedFacets = stripped ? [stripped.wordType] : [];
  return { core, readings: [core], wordReadings: [], expectedFacets };
}

function joinWords(reading: Reading): Reading {
  return { text: removeSpaces(reading.text), key: removeSpaces(reading.key) };
}

function listDistinctReadings(readings: Reading[]): Reading[] {
  return readings.filter(
    ({ key }, index) => key !== '' && readings.findIndex((other) => other.key === key) === index,
  );
}

/** Returns null if `query` has no letter or digit. */
export function parseQuery(query: string, language: Language): ParsedQuery | null {
  const normalizedQuery = removeClarifier(normalizeText(query).replace(/\s+/g, ' '));
  const text = normalizedQuery.replace(OUTER_PUNCTUATION, '');
  const whole = language === 'de' ? createGermanReading(text) : createReading(text);
  if (whole.key === '') {
    return null;
  }
  const { readings, ...interpretation } =
    language === 'de' ? interpretGerman(whole) : interpretTranslation(whole, language);
  const core = interpretation.core.key === '' ? whole : interpretation.core;
  // `ein kaufen` may be einkaufen, but `die b` is the start of `die Butter` and not Dieb.
  const joinedWhole = core.key.length >= MIN_JOINED_WORD_LENGTH ? [joinWords(whole)] : [];
  return {
    ...interpretation,
    language,
    whole,
    core,
    baseForms: findBaseForms(core.key, language),
    matchesSubstrings: true,
    clarifier: /\(.+\)/.exec(query)?.[0] ?? '',
    readings: listDistinctReadings([whole, ...readings, joinWords(core), ...joinedWhole]),
    prefixKeys: listDistinctReadings([whole, core, joinWords(core)]).map(({ key }) => key),
  };
}
