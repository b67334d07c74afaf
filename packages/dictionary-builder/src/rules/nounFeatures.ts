import type { NounParts } from '@wortfarbe/german-grammar';

export interface RuleNoun {
  id: number;
  grammar: NounParts;
  categories: string[];
  compoundHead: string | null;
}

/** The conditions that a rule can require in its `features` column. */
export const NOUN_FEATURES = [
  'compound',
  'feminineSuffix',
  'nationality',
  'noPlural',
  'weak',
] as const;

type NounFeature = (typeof NOUN_FEATURES)[number];

export function hasFeature(noun: RuleNoun, feature: NounFeature): boolean {
  const { lemma, plurals, declension } = noun.grammar;
  switch (feature) {
    case 'compound':
      return noun.compoundHead !== null;
    case 'feminineSuffix':
      return plurals.includes(`${lemma}nen`);
    case 'nationality':
      return noun.categories.includes('nationalities');
    case 'noPlural':
      return plurals.length === 0;
    case 'weak':
      return declension === 'weak';
  }
}
