import { expandUmlauts } from './foldText';

/** How closely typed text reproduces a spelling with the same search key. Lower is closer. */
export const SpellingDistance = { identical: 0, letterCase: 1, transliterated: 2, folded: 3 };

export function getSpellingDistance(typedText: string, spelling: string): number {
  if (typedText === spelling) {
    return SpellingDistance.identical;
  }
  const typed = typedText.toLowerCase();
  const expected = spelling.toLowerCase();
  if (typed === expected) {
    return SpellingDistance.letterCase;
  }
  const isTransliterated = [expected, expandUmlauts(expected)].some(
    (variant) => typed === variant || typed === variant.replace(/ß/g, 'ss'),
  );
  return isTransliterated ? SpellingDistance.transliterated : SpellingDistance.folded;
}
