import type { Gender } from '@wortfarbe/german-grammar';

export interface Colors {
  background: string;
  surface: string;
  surfaceVariant: string;
  text: string;
  textMuted: string;
  border: string;
  /** Outlines of radio buttons, switch tracks and secondary chart bars. */
  outline: string;
  accent: string;
  scrim: string;
  genderText: Record<Gender, string>;
  genderFill: Record<Gender, string>;
  onGenderFill: string;
}

const genderFill = { m: '#1F5FD6', f: '#CE2438', n: '#147A3E' };

export const lightColors: Colors = {
  background: '#F8F6F1',
  surface: '#FFFFFF',
  surfaceVariant: '#EFECE4',
  text: '#1B1A17',
  textMuted: '#676259',
  border: '#E4E0D6',
  outline: '#8C867A',
  accent: '#8F5A00',
  scrim: 'rgba(27, 26, 23, 0.45)',
  genderText: genderFill,
  genderFill,
  onGenderFill: '#FFFFFF',
};

export const darkColors: Colors = {
  background: '#121316',
  surface: '#1C1E22',
  surfaceVariant: '#282B31',
  text: '#F3F1EC',
  textMuted: '#A5A29B',
  border: '#30333A',
  outline: '#73767E',
  accent: '#F2B84B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  genderText: { m: '#82B1FF', f: '#FF8A94', n: '#62D28F' },
  genderFill,
  onGenderFill: '#FFFFFF',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  chip: 36,
  button: 52,
  row: 52,
  answerButton: 84,
  badgeWidth: 44,
  badgeHeight: 28,
  bar: 8,
  illustration: 72,
  border: 1,
  strongBorder: 2,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHuge: 32,
  dialogWidth: 400,
  contentWidth: 640,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.38 } as const;

export const durationsMs = { short: 150, medium: 250 } as const;
