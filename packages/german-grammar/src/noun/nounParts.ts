import type { Gender } from '../categories';

/** `weak`: des Studenten. `mixed`: des Namens, des Herzens. `adjectival`: der Beamte, ein Beamter. */
export const NOUN_DECLENSIONS = ['strong', 'weak', 'mixed', 'adjectival'] as const;
export type NounDeclension = (typeof NOUN_DECLENSIONS)[number];

export interface NounParts {
  /** The nominative singular, or plural if `isPluralOnly`. Adjectival: the form after der or die. */
  lemma: string;
  /** Preferred first. Empty if `isPluralOnly`. */
  genders: Gender[];
  /** Genitive singular variants without the article, preferred first. */
  genitives: string[];
  /** Nominative plural variants without the article. Empty if the noun has no plural. */
  plurals: string[];
  declension: NounDeclension;
  isPluralOnly: boolean;
  takesNoArticle: boolean;
}
