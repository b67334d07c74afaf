import type { TextRange } from '@wortfarbe/dictionary';

const SOFT_HYPHEN = '\u00AD';

/** Converts `range` of a word to the same letters in `hyphenatedWord`. */
export function mapRangeToHyphenated(hyphenatedWord: string, range: TextRange): TextRange {
  const letterOffsets = hyphenatedWord
    .split('')
    .flatMap((character, offset) => (character === SOFT_HYPHEN ? [] : [offset]));
  const mapOffset = (offset: number): number => letterOffsets[offset] ?? hyphenatedWord.length;
  return { start: mapOffset(range.start), end: mapOffset(range.end) };
}
