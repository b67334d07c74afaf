import type { Typeface } from '../theme';

/** Approximate advances of Literata Regular and Inter in em. The first matching pattern applies. */
const LETTER_WIDTHS: [pattern: RegExp, width: number][] = [
  // Invisible characters, and Devanagari signs above and below a letter.
  [/[\u200b\u2060\u2066-\u2069]|[\u0900-\u0902\u093c]|[\u0941-\u0948]|\u094d/, 0],
  [/[ \u00a0.,ijlії]/, 0.3],
  [/[ft/I]/, 0.39],
  [/[crsz]/, 0.49],
  [/[mwMW%@жшщ\u3000-\u9fff]/, 0.96],
  [/[A-ZÄÖÜА-Ямфыю]/, 0.75],
  [/[hnuüдилнпц]/, 0.64],
];
const DEFAULT_LETTER_WIDTH = 0.58;

/** Covers the bold weights and the error of LETTER_WIDTHS. */
const FIT_MARGINS: Record<Typeface, number> = { sans: 1.04, serif: 1.15 };

/** A line can break after a space, a hyphen, a soft hyphen and any Chinese or Japanese character. */
const UNBREAKABLE_RUN = /[^ \n\u200b\u00ad\u3000-\u9fff-]*[\u00ad\u3000-\u9fff-]?/g;

export function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (sum, letter) =>
      sum + (LETTER_WIDTHS.find(([pattern]) => pattern.test(letter))?.[1] ?? DEFAULT_LETTER_WIDTH),
    0,
  );
}

interface FitOptions {
  text: string;
  typeface: Typeface;
  availableWidth: number;
  minSize: number;
  maxSize: number;
}

/** Returns the largest font size at which the longest word of `text` fits on one line. */
export function fitFontSize({
  text,
  typeface,
  availableWidth,
  minSize,
  maxSize,
}: FitOptions): number {
  const widthEm = Math.max(0, ...(text.match(UNBREAKABLE_RUN) ?? []).map(estimateWidthEm));
  const fittingSize = Math.floor(availableWidth / (widthEm * FIT_MARGINS[typeface]));
  return Math.max(minSize, Math.min(maxSize, fittingSize));
}
