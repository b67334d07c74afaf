import { LANGUAGES, type Language } from '@wortfarbe/dictionary';

export type Direction = 'ltr' | 'rtl';

/** Each language in its own name and script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
  tr: 'Türkçe',
  hi: 'हिन्दी',
  uk: 'Українська',
  pl: 'Polski',
  ro: 'Română',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
  zh: '中文',
  fa: 'فارسی',
  ja: '日本語',
  uz: 'Oʻzbekcha',
};

export function getDirection(language: Language): Direction {
  return language === 'ar' || language === 'fa' ? 'rtl' : 'ltr';
}

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language of the BCP 47 `languageTags`, or English. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  return languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find(isLanguage) ?? 'en';
}

/** Returns the phone's regional variant of `language`, which decides the order of day and month. */
export function findLocale(language: Language, languageTags: readonly string[]): string {
  return languageTags.find((tag) => tag.split('-')[0] === language) ?? language;
}
