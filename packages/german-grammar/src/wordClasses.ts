import type { GrammaticalCase } from './categories';

export const ADVERB_KINDS = [
  'time',
  'frequency',
  'place',
  'direction',
  'manner',
  'degree',
  'cause',
  'linking',
  'comment',
  'pronominal',
] as const;
export type AdverbKind = (typeof ADVERB_KINDS)[number];

export interface AdverbGrammar {
  kind: AdverbKind;
  /** Complete forms (lieber, am liebsten); null for an adverb without comparison. */
  comparison: { comparative: string; superlative: string } | null;
}

/** Position relative to the governed noun phrase; `around` is a circumposition. */
export const PREPOSITION_POSITIONS = ['before', 'after', 'beforeOrAfter', 'around'] as const;
export type PrepositionPosition = (typeof PREPOSITION_POSITIONS)[number];

/** A preposition fused with a definite article: `{ form: 'im', article: 'dem' }`. */
export interface Contraction {
  form: string;
  article: string;
}

export const TWO_WAY_USES = ['location', 'direction'] as const;
export type TwoWayUse = (typeof TWO_WAY_USES)[number];

export interface TwoWayExample {
  german: string;
  english: string;
}

export interface PrepositionGrammar {
  /** Governed cases, preferred first. */
  cases: GrammaticalCase[];
  position: PrepositionPosition;
  contractions: Contraction[];
  /** Set for two-way prepositions: `location` (wo?) is dative, `direction` (wohin?) accusative. */
  twoWay: Record<TwoWayUse, TwoWayExample> | null;
}

export const CONJUNCTION_KINDS = [
  'coordinating',
  'subordinating',
  'twoPart',
  'infinitive',
  'comparative',
] as const;
export type ConjunctionKind = (typeof CONJUNCTION_KINDS)[number];

/**
 * Word order after a conjunction. `unchanged`: main-clause order. `verbLast`: the finite verb
 * ends the clause. `verbNext`: the finite verb follows directly. `zuInfinitive`: the clause ends
 * in zu + infinitive. `mixed`: the order differs between the parts, as the entry's note explains.
 */
export const WORD_ORDERS = ['unchanged', 'verbLast', 'verbNext', 'zuInfinitive', 'mixed'] as const;
export type WordOrder = (typeof WORD_ORDERS)[number];

export interface ConjunctionGrammar {
  kind: ConjunctionKind;
  wordOrder: WordOrder;
}

export const PARTICLE_KINDS = [
  'modal',
  'focus',
  'degree',
  'negation',
  'answer',
  'conversation',
  'grammatical',
] as const;
export type ParticleKind = (typeof PARTICLE_KINDS)[number];

export interface ParticleGrammar {
  kind: ParticleKind;
}

export const INTERJECTION_KINDS = ['greeting', 'courtesy', 'emotion', 'call', 'sound'] as const;
export type InterjectionKind = (typeof INTERJECTION_KINDS)[number];

export interface InterjectionGrammar {
  kind: InterjectionKind;
}

export const NUMBER_KINDS = ['cardinal', 'ordinal', 'fraction'] as const;
export type NumberKind = (typeof NUMBER_KINDS)[number];

export interface NumberGrammar {
  kind: NumberKind;
  /** The number in digits, as German writes it: `12`, `3.`, `1/4`, `1 1/2`. */
  value: string;
}
