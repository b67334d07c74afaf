import type { Language } from '@wortfarbe/dictionary';

import type { TargetEntry } from './targetEntries';

export type ImportedLanguage = Exclude<Language, 'en' | 'de'>;

const MAX_WORD_COUNT = 4;
const LOWER_CASE_NATIONALITY_LANGUAGES: ImportedLanguage[] = ['es', 'it', 'pt', 'ro', 'ru', 'uk'];

const ALPHABETS: Record<ImportedLanguage, RegExp> = {
  fr: /^[a-zàâæçéèêëîïôœùûü’ -]+$/i,
  es: /^[a-záéíñóúü -]+$/i,
  ar: /^[\u0621-\u064a ]+$/,
  tr: /^[a-pr-vyzâçğıİîöşûü ]+$/i,
  hi: /^[\p{Script=Devanagari} -]+$/u,
  uk: /^[а-щьюяєіїґ’ -]+$/i,
  pl: /^[a-ząćęłńóśźż -]+$/i,
  ro: /^[a-zăâîșț -]+$/i,
  it: /^[a-zàèéìòù’ -]+$/i,
  pt: /^[a-záàâãçéêíóôõú -]+$/i,
  ru: /^[а-яё -]+$/i,
  zh: /^\p{Script=Han}+$/u,
  fa: /^[\p{Script=Arabic}\u200c ]+$/u,
  ja: /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]+$/u,
  uz: /^[a-vx-zʻʼ -]+$/i,
};

/** The sources file some nouns and inflected forms under verb senses. */
const INFINITIVE_PATTERNS: Partial<Record<ImportedLanguage, RegExp>> = {
  fr: /^(se |s’)?\S+(r|re)( |$)/,
  es: /^\S+r(se)?( |$)/,
  tr: /m[ae]k$/,
  hi: /ना$/,
  uk: /^\S+ти(ся)?( |$)/,
  pl: /^\S+[ćc]( |$)/,
  it: /^\S+r(e|si)( |$)/,
  pt: /^\S+r(-se)?( |$)/,
  ru: /^\S+(ть|ти|чь)(ся|сь)?( |$)/,
  fa: /[دت]ن$/,
  ja: /[うくぐすつぬぶむる]$/,
  uz: /moq$/,
};

function normalizeSpelling(text: string, language: ImportedLanguage): string {
  switch (language) {
    case 'ru':
    case 'uk':
      return text.replace(/[\u0300\u0301]/g, '').replace(/['ʼ]/g, '’');
    case 'ar':
      return text.replace(/[\u064b-\u0652]/g, '');
    case 'fa':
      return text
        .replace(/[\u064b-\u0652]/g, '')
        .replaceAll('ي', 'ی')
        .replaceAll('ك', 'ک');
    case 'ro':
      return text.replaceAll('ş', 'ș').replaceAll('ţ', 'ț');
    case 'uz':
      return text.replace(/([og])['‘’]/gi, '$1ʻ').replace(/['’]/g, 'ʼ');
    default:
      return text.replaceAll("'", '’');
  }
}

function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

/** Returns `text` in standard spelling, or null if it cannot be a translation of `entry`. */
export function cleanTranslation(
  text: string,
  language: ImportedLanguage,
  entry: TargetEntry,
): string | null {
  const word = normalizeSpelling(text.trim(), language).normalize('NFC');
  const isAffix = word.startsWith('-') || word.endsWith('-');
  const isUnrelatedName = isCapitalized(word) && !entry.english.some(isCapitalized);
  const isNotInfinitive =
    entry.partOfSpeech === 'v' && INFINITIVE_PATTERNS[language]?.test(word) === false;
  const isTooLong = word.split(' ').length > MAX_WORD_COUNT;
  if (
    !ALPHABETS[language].test(word) ||
    isAffix ||
    isUnrelatedName ||
    isNotInfinitive ||
    isTooLong
  ) {
    return null;
  }
  const isLowerCase = entry.isNationality && LOWER_CASE_NATIONALITY_LANGUAGES.includes(language);
  return isLowerCase ? word.toLowerCase() : word;
}

export function cleanTranslations(
  texts: readonly string[],
  language: ImportedLanguage,
  entry: TargetEntry,
): string[] {
  return [...new Set(texts.flatMap((text) => cleanTranslation(text, language, entry) ?? []))];
}
