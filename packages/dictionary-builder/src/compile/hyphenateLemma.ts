import { hyphenateSync } from 'hyphen/de-1996';

/** A shorter word fits a list row on the narrowest phone. */
const MIN_WORD_LENGTH = 15;

/** Returns `lemma` with soft hyphens in its long words, or null if it has none. */
export function hyphenateLemma(lemma: string): string | null {
  const hyphenatedLemma = hyphenateSync(lemma, { minWordLength: MIN_WORD_LENGTH });
  return hyphenatedLemma === lemma ? null : hyphenatedLemma;
}
