import type { TextRange } from '../search/types';
import { foldLetters, removeSpaces, type FoldedLetters } from './foldText';

const ACCENTED_LETTER = /[\u00df-\u024f]/;

function listOccurrences({ letters, ranges }: FoldedLetters, needle: string): TextRange[] {
  const occurrences: TextRange[] = [];
  let index = letters.indexOf(needle);
  while (index >= 0) {
    const first = ranges[index];
    const last = ranges[index + needle.length - 1];
    if (!first || !last) {
      break;
    }
    occurrences.push({ start: first.start, end: last.end });
    index = letters.indexOf(needle, index + 1);
  }
  return occurrences;
}

/** Most matches differ from the key only in letter case, and need no folding. */
function findLiteralRange(text: string, key: string): TextRange | null {
  const lowerCaseText = text.toLowerCase();
  const wordStart = ` ${lowerCaseText}`.indexOf(` ${key}`);
  const start = wordStart >= 0 ? wordStart : lowerCaseText.indexOf(key);
  // In other text, an earlier occurrence may be spelled with an accent.
  const isBestRange = start === 0 || (start > 0 && !ACCENTED_LETTER.test(lowerCaseText));
  return isBestRange && lowerCaseText.length === text.length
    ? { start, end: start + key.length }
    : null;
}

function findFoldedRange(text: string, key: string): TextRange | null {
  const needle = removeSpaces(key);
  const plainOccurrences = listOccurrences(foldLetters(text), needle);
  const occurrences =
    plainOccurrences.length > 0
      ? plainOccurrences
      : listOccurrences(foldLetters(text, { expandsUmlauts: true }), needle);
  const wordStart = occurrences.find(({ start }) => start === 0 || text[start - 1] === ' ');
  return wordStart ?? occurrences[0] ?? null;
}

/** Returns the range of `text` that folds to `key`, preferring one at the start of a word. */
export function findMatchRange(text: string, key: string): TextRange | null {
  return findLiteralRange(text, key) ?? findFoldedRange(text, key);
}
