import type { Forms } from '../categories';
import {
  ADJECTIVE_DECLENSIONS,
  ADJECTIVE_ENDINGS,
  GENDER_BY_COLUMN,
  TABLE_CELLS,
} from '../endings';
import { createSegments, markChanges, toPlainForms, type MarkedForms } from '../segments';
import type { AdjectiveParts } from './adjectiveParts';

export const DEGREES = ['positive', 'comparative', 'superlative'] as const;
export type Degree = (typeof DEGREES)[number];

const INDECLINABLE_COMPARATIVES = ['mehr', 'weniger'];

/** The start of the form keys of one degree's tables. The positive has none. */
export function getDegreeKeyPrefix(degree: Degree): string {
  return degree === 'positive' ? '' : `${degree}.`;
}

/** Keys: `<keyPrefix><declension>.<case>.<column>`. Empty if `stems` is empty. */
export function markAdjectiveTables(
  stems: string[],
  keyPrefix = '',
  isIndeclinable = false,
): MarkedForms {
  const forms: MarkedForms = {};
  if (stems.length === 0) {
    return forms;
  }
  for (const declension of ADJECTIVE_DECLENSIONS) {
    for (const { grammaticalCase, column } of TABLE_CELLS) {
      const ending = isIndeclinable ? '' : ADJECTIVE_ENDINGS[declension][grammaticalCase][column];
      forms[`${keyPrefix}${declension}.${grammaticalCase}.${column}`] = stems.map((stem) => [
        ...createSegments(stem, 'plain'),
        ...createSegments(ending, 'ending', GENDER_BY_COLUMN[column]),
      ]);
    }
  }
  return forms;
}

function markComparison({ lemma, comparatives, superlatives }: AdjectiveParts): MarkedForms {
  const forms: MarkedForms = {};
  if (comparatives.length > 0) {
    forms.comparative = comparatives.map((comparative) => markChanges(lemma, comparative));
  }
  if (superlatives.length > 0) {
    forms.superlative = superlatives.map((stem) => [
      ...createSegments('am ', 'plain'),
      ...markChanges(lemma, `${stem}en`),
    ]);
  }
  return forms;
}

export function markAdjectiveForms(adjective: AdjectiveParts): MarkedForms {
  const { lemma, stem, comparatives, superlatives, isIndeclinable } = adjective;
  // Object.assign copies this many keys several times faster than a spread.
  return Object.assign(
    markComparison(adjective),
    markAdjectiveTables([isIndeclinable ? lemma : stem], '', isIndeclinable),
    markAdjectiveTables(
      comparatives,
      getDegreeKeyPrefix('comparative'),
      comparatives.some((comparative) => INDECLINABLE_COMPARATIVES.includes(comparative)),
    ),
    markAdjectiveTables(superlatives, getDegreeKeyPrefix('superlative')),
  );
}

export function declineAdjective(adjective: AdjectiveParts): Forms {
  return toPlainForms(markAdjectiveForms(adjective));
}
