import type { Language } from '../classifications';
import type { Facet } from '../facets';
import { IRREGULAR_ENGLISH_FORMS } from './irregularEnglishForms';

const MAX_WORD_COUNT = 3;
const MIN_BASE_LENGTH = 2;

/** The dictionary forms that a query may be derived from, in a way that the index does not hold. */
export interface BaseForms {
  keys: string[];
  /** A matching entry must have one of these. */
  facets: Facet[];
  /** Keys derived from an ending are looked up only if the query has no exact match. */
  isHeuristic: boolean;
}

interface EndingRule {
  ending: RegExp;
  facets: Facet[];
  /** Returns the candidates for a word that is `stem` followed by the ending. */
  listBases: (stem: string) => string[];
}

/** Undoes the spelling changes in baked, tried, lying and bigger. */
function listEnglishBases(stem: string): string[] {
  return [
    `${stem}e`,
    // After a single vowel and consonant, the base has a silent e: hoped is not hop.
    ...(/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem) ? [] : [stem]),
    ...(stem.endsWith('i') ? [`${stem.slice(0, -1)}y`] : []),
    ...(/^.y$/.test(stem) ? [`${stem.slice(0, -1)}ie`] : []),
    ...(/([^aeiou])\1$/.test(stem) ? [stem.slice(0, -1)] : []),
  ];
}

function listEnglishSingulars(stem: string): string[] {
  return [
    stem,
    ...(/(?:[osxz]|[cs]h)e$/.test(stem) ? [stem.slice(0, -1)] : []),
    ...(stem.endsWith('ie') ? [`${stem.slice(0, -2)}y`] : []),
  ];
}

const ENDING_RULES: Partial<Record<Language, EndingRule[]>> = {
  en: [
    { ending: /s$/, facets: ['noun', 'verb'], listBases: listEnglishSingulars },
    { ending: /(?:ed|ing)$/, facets: ['verb'], listBases: listEnglishBases },
    { ending: /e(?:r|st)$/, facets: ['adjective', 'adverb'], listBases: listEnglishBases },
  ],
  // A feminine noun leads to its masculine one: Anwohnerin, Biologin.
  de: [{ ending: /in(?:nen)?$/, facets: ['m'], listBases: (stem) => [stem, `${stem}e`] }],
};

function findRegularBases(word: string, language: Language): BaseForms | undefined {
  const rule = ENDING_RULES[language]?.find(({ ending }) => ending.test(word));
  const stem = rule ? word.replace(rule.ending, '') : '';
  return rule && stem.length >= MIN_BASE_LENGTH
    ? { keys: rule.listBases(stem), facets: rule.facets, isHeuristic: true }
    : undefined;
}

function findIrregularBase(word: string, language: Language): BaseForms | undefined {
  const form = language === 'en' ? IRREGULAR_ENGLISH_FORMS.get(word) : undefined;
  return form && { keys: [form.base], facets: [form.wordType], isHeuristic: false };
}

/** Uninflects one word of `key` at a time: `gave up`, `traffic lights`. */
export function findBaseForms(key: string, language: Language): BaseForms | null {
  const words = key.split(' ');
  if (words.length > MAX_WORD_COUNT) {
    return null;
  }
  const candidates = words.flatMap((word, index) => {
    const replaceWord = (base: string) =>
      [...words.slice(0, index), base, ...words.slice(index + 1)].join(' ');
    return [findIrregularBase(word, language), findRegularBases(word, language)]
      .filter((bases) => bases !== undefined)
      .map((bases) => ({ ...bases, keys: bases.keys.map(replaceWord) }));
  });
  if (candidates.length === 0) {
    return null;
  }
  return {
    keys: candidates.flatMap(({ keys }) => keys),
    facets: candidates.flatMap(({ facets }) => facets),
    isHeuristic: candidates.every(({ isHeuristic }) => isHeuristic),
  };
}
