import type { Column, Forms } from '../categories';

export const PRONOUN_KINDS = [
  'personal',
  'reflexive',
  'reciprocal',
  'possessive',
  'demonstrative',
  'relative',
  'indefinite',
] as const;
export const ARTICLE_KINDS = ['definiteArticle', 'indefiniteArticle', 'negativeArticle'] as const;
export const QUESTION_KINDS = ['interrogative', 'interrogativeAdverb'] as const;

export type PronounKind =
  (typeof PRONOUN_KINDS)[number] | (typeof ARTICLE_KINDS)[number] | (typeof QUESTION_KINDS)[number];

/**
 * - `invariable`: no table (etwas, wo).
 * - `listed`: one form per case, all given in `irregularForms` (ich, wer).
 * - `definite`: der, die, das. `definitePronoun` adds dessen, deren and denen.
 * - `definiteCompound`: the definite article, the stem and a weak ending (derselbe).
 * - `derWord`: the endings of the definite article (dieser).
 * - `quantifier`: like `derWord`, with -en in the masculine and neuter genitive (einige).
 * - `weakAdjective`: the endings of an adjective after der (der wievielte).
 * - `einWord`: the endings of the indefinite article (kein).
 * - `einWordAndPronominal`: `einWord` before a noun and `derWord` without one (mein, meiner).
 */
export const PRONOUN_PARADIGMS = [
  'invariable',
  'listed',
  'definite',
  'definitePronoun',
  'definiteCompound',
  'derWord',
  'quantifier',
  'weakAdjective',
  'einWord',
  'einWordAndPronominal',
] as const;
export type PronounParadigm = (typeof PRONOUN_PARADIGMS)[number];

export const PRONOUN_PERSONS = [
  'firstSingular',
  'secondSingular',
  'thirdMasculine',
  'thirdFeminine',
  'thirdNeuter',
  'firstPlural',
  'secondPlural',
  'thirdPlural',
  'formal',
] as const;
export type PronounPerson = (typeof PRONOUN_PERSONS)[number];

/** The principal parts of a pronoun, an article or a question word. */
export interface PronounParts {
  lemma: string;
  kind: PronounKind;
  /** The persons that a personal, reflexive or possessive pronoun stands for. */
  persons: PronounPerson[];
  paradigm: PronounParadigm;
  /** The part before the ending, one per variant: `dies`; `eur`, `euer`. Empty if there is none. */
  stems: string[];
  /** The columns that the word has. Empty for the paradigms `invariable` and `listed`. */
  columns: Column[];
  /** Replaces the paradigm's variants in these cells. An empty list removes the cell. */
  irregularForms: Forms;
}
