import type { Language } from '@wortfarbe/dictionary';
import type { TextStyle } from 'react-native';

export const fontSizes = {
  headword: 40,
  title: 30,
  heading: 22,
  lemma: 18,
  large: 17,
  body: 15,
  caption: 13,
  micro: 11,
} as const;

export type TextSize = keyof typeof fontSizes;
export type TextWeight = 'regular' | 'medium' | 'bold';
export type Typeface = 'sans' | 'serif';

const FONT_FAMILIES: Record<Typeface, Record<TextWeight, string>> = {
  sans: { regular: 'Inter-Regular', medium: 'Inter-Medium', bold: 'Inter-SemiBold' },
  serif: { regular: 'Literata-Regular', medium: 'Literata-SemiBold', bold: 'Literata-Bold' },
};

const SYSTEM_FONT_WEIGHTS = {
  sans: { regular: '400', medium: '500', bold: '600' },
  serif: { regular: '400', medium: '600', bold: '700' },
} as const;

/** Languages whose script the shipped fonts lack. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ar', 'fa', 'hi', 'zh', 'ja'];

export function getFontStyle(
  typeface: Typeface,
  weight: TextWeight,
  language: Language,
): TextStyle {
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? { fontWeight: SYSTEM_FONT_WEIGHTS[typeface][weight] }
    : { fontFamily: FONT_FAMILIES[typeface][weight] };
}

export function getSizeStyle(
  fontSize: number,
  language: Language,
): { fontSize: number; lineHeight: number } {
  const latinRatio = fontSize >= fontSizes.title ? 1.3 : 1.4;
  const lineHeightRatio = SYSTEM_FONT_LANGUAGES.includes(language) ? 1.6 : latinRatio;
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}
