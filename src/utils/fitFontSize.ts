/** The mean advance of a Literata Bold letter in German words, with a margin, in em. */
const LETTER_WIDTH_EM = 0.62;

interface FitOptions {
  text: string;
  availableWidth: number;
  minSize: number;
  maxSize: number;
}

/** Returns the largest font size at which the longest word of `text` fits on one line. */
export function fitFontSize({ text, availableWidth, minSize, maxSize }: FitOptions): number {
  const longestWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const fittingSize = Math.floor(availableWidth / (longestWordLength * LETTER_WIDTH_EM));
  return Math.max(minSize, Math.min(maxSize, fittingSize));
}
