import type { CompoundSplit, TextRange } from '@wortfarbe/dictionary';

const SOFT_HYPHEN = '\u00AD';

const LONG_WORD = /\p{L}{11,}/gu;
const VOWELS = 'aeiouáéíóúàâèêîôãõăąęıöüаеёиоуыэюяіїє';
const OPEN_SYLLABLE_END = new RegExp(`[${VOWELS}](?=[^${VOWELS}x][${VOWELS}].)`, 'g');

/** Converts `range` of a word to the same letters in `hyphenatedWord`. */
export function mapRangeToHyphenated(hyphenatedWord: string, range: TextRange): TextRange {
  const letterOffsets = hyphenatedWord
    .split('')
    .flatMap((character, offset) => (character === SOFT_HYPHEN ? [] : [offset]));
  const mapOffset = (offset: number): number => letterOffsets[offset] ?? hyphenatedWord.length;
  return { start: mapOffset(range.start), end: mapOffset(range.end) };
}

/** Copies the soft hyphens of `hyphenatedWord` to the longest start of that word in `text`. */
export function copySoftHyphens(hyphenatedWord: string, text: string): string {
  const syllables = hyphenatedWord.split(SOFT_HYPHEN);
  for (let count = syllables.length; count > 1; count -= 1) {
    const leadingSyllables = syllables.slice(0, count);
    if (text.includes(leadingSyllables.join(''))) {
      return text.replaceAll(leadingSyllables.join(''), leadingSyllables.join(SOFT_HYPHEN));
    }
  }
  return text;
}

/** Adds a soft hyphen before each later part that `word` spells like its lemma. */
export function hyphenateCompound({ word, parts }: CompoundSplit): string {
  return parts
    .slice(1)
    .reduce((text, { entry }) => text.replace(entry.lemma.toLowerCase(), `${SOFT_HYPHEN}$&`), word);
}

export type HyphenationFrequency = 'normal' | 'none';

/**
 * Android ignores soft hyphens unless hyphenation is on. It stays off for other text, which Android
 * would break by the rules of the phone's language.
 */
export function getHyphenationFrequency(text: string): HyphenationFrequency {
  return text.includes(SOFT_HYPHEN) ? 'normal' : 'none';
}

/**
 * Allows a break before each single consonant between vowels in the long words of `text`. That is
 * not valid at the joints of German compounds, which take their hyphens from the dictionary.
 */
export function hyphenateLongWords(text: string): string {
  return text.replace(
    LONG_WORD,
    (word) => word.slice(0, 2) + word.slice(2).replace(OPEN_SYLLABLE_END, `$&${SOFT_HYPHEN}`),
  );
}
