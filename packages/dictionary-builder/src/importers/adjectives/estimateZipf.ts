import { getZipf, type Frequencies } from '../sources/frequencies';

const PARTICIPLE_PATTERN = /^.*(ge|be|ver|er|ent|zer|über|unter)...+(t|en)$|iert$/;

/** The highest plausible ratio of all declined forms to those in -er, -es and -em. */
const MAX_DECLINED_RATIO = 6;

/** The same for an undeclined participle, which is mostly a verb form, to its declined forms. */
const MAX_PARTICIPLE_RATIO = 2;

/**
 * Returns the Zipf frequency of all positive forms together. Forms that a verb shares (`laute`,
 * `gemacht`) count only up to a multiple of the forms that it does not share.
 */
export function estimateAdjectiveZipf(
  frequencies: Frequencies,
  lemma: string,
  stem: string,
): number {
  const countForms = (forms: string[]) =>
    forms
      .map((form) => getZipf(frequencies, form))
      .reduce((count, zipf) => count + (zipf > 0 ? 10 ** zipf : 0), 0);
  const unsharedCount = countForms([`${stem}er`, `${stem}es`, `${stem}em`]);
  const declinedCount = Math.min(
    unsharedCount + countForms([`${stem}e`, `${stem}en`]),
    MAX_DECLINED_RATIO * Math.max(unsharedCount, 10),
  );
  const maxLemmaCount = PARTICIPLE_PATTERN.test(lemma)
    ? MAX_PARTICIPLE_RATIO * declinedCount
    : Infinity;
  return Math.log10(Math.max(1, declinedCount + Math.min(countForms([lemma]), maxLemmaCount)));
}
