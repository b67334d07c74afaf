import { hyphenateSync } from 'hyphen/de';

const SOFT_HYPHEN = '\u00ad';
/** A shorter word fits on one line of a list row. */
const LONG_WORD = /\p{L}{15}/u;

/** Returns the UTF-16 offsets at which a lemma with a long word can be hyphenated. */
export function findBreakOffsets(lemma: string): number[] {
  if (!LONG_WORD.test(lemma)) {
    return [];
  }
  const syllables = hyphenateSync(lemma, { hyphenChar: SOFT_HYPHEN }).split(SOFT_HYPHEN);
  return syllables.slice(1).map((_, index) => syllables.slice(0, index + 1).join('').length);
}
