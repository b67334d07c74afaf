export const PERSONS = ['ich', 'du', 'er', 'wir', 'ihr', 'sie'] as const;
export type Person = (typeof PERSONS)[number];

export const IMPERATIVE_PERSONS = ['du', 'wir', 'ihr', 'Sie'] as const;
export type ImperativePerson = (typeof IMPERATIVE_PERSONS)[number];

/** The tenses that consist of one finite word. */
export const SIMPLE_TENSES = ['present', 'preterite', 'subjunctive1', 'subjunctive2'] as const;
export type SimpleTense = (typeof SIMPLE_TENSES)[number];

/** In display order. `subjunctive2Future1` is the würde form. */
export const VERB_TENSES = [
  'present',
  'preterite',
  'perfect',
  'pluperfect',
  'future1',
  'future2',
  'subjunctive1',
  'subjunctive1Perfect',
  'subjunctive1Future1',
  'subjunctive1Future2',
  'subjunctive2',
  'subjunctive2Pluperfect',
  'subjunctive2Future1',
  'subjunctive2Future2',
] as const;
export type VerbTense = (typeof VERB_TENSES)[number];

export const NON_FINITE_KEYS = [
  'participle1',
  'participle2',
  'infinitive1',
  'infinitive2',
  'zuInfinitive',
] as const;
export type NonFiniteKey = (typeof NON_FINITE_KEYS)[number];
