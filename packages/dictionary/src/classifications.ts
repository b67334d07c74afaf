// prettier-ignore
export const LANGUAGES = [
  'en', 'de', 'fr', 'es', 'ar', 'tr', 'hi', 'uk', 'pl', 'ro', 'it', 'pt', 'ru', 'zh', 'fa', 'ja', 'uz',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const WORD_TYPES = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'article',
  'particle',
  'interjection',
  'question',
  'number',
] as const;
export type WordType = (typeof WORD_TYPES)[number];

export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export type CefrLevel = (typeof CEFR_LEVELS)[number];

export const USAGE_LABELS = [
  'vulgar',
  'offensive',
  'colloquial',
  'formal',
  'dated',
  'regional',
  'austrian',
  'swiss',
  'technical',
] as const;
export type UsageLabel = (typeof USAGE_LABELS)[number];

/** `language` is `en` when English stands in for a text that the requested language lacks. */
export interface LocalizedText {
  text: string;
  language: Language;
}

export interface DisplayLanguages {
  /** The language of word and example translations. */
  translationLanguage: Language;
  /** The language of notes, rules and category names. */
  interfaceLanguage: Language;
}
