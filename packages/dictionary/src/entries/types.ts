import type { Gender, GrammarByWordType, TwoWayUse } from '@wortfarbe/german-grammar';

import type { CefrLevel, Language, LocalizedText, UsageLabel, WordType } from '../classifications';

/** `whenStarred` is a vulgar or offensive noun; `never` is any entry without der, die or das. */
export type QuizEligibility = 'always' | 'whenStarred' | 'never';

/** What a list row shows. */
export interface EntrySummary {
  id: number;
  lemma: string;
  /** The lemma with soft hyphens in its long words. */
  hyphenatedLemma: string;
  wordType: WordType;
  cefr: CefrLevel;
  /** Preferred first. Empty for plural-only nouns and for other word types. */
  genders: Gender[];
  isPluralOnly: boolean;
  /** A name that is used without an article, such as Deutschland. */
  isArticleless: boolean;
  /** The first translation. */
  translation: LocalizedText;
  quizEligibility: QuizEligibility;
}

export interface Category {
  slug: string;
  /** A Lucide glyph name. */
  icon: string;
  name: LocalizedText;
  askableNounCount: number;
}

export interface ArticleRule {
  slug: string;
  kind: string;
  gender: Gender | null;
  /** German inside `title` and `explanation` is wrapped in square brackets. */
  title: LocalizedText;
  explanation: LocalizedText;
  /** The number of nouns that the rule applies to, exceptions included. */
  nounCount: number;
  exceptionCount: number;
}

export interface ArticleRuleDetails extends ArticleRule {
  /** Most common first. */
  examples: EntrySummary[];
  /** Most common first. */
  exceptions: EntrySummary[];
}

/** An article rule as it applies to one noun. */
export interface NounRule extends ArticleRule {
  isException: boolean;
  /** The end of the lemma that triggers the rule: a suffix, or a compound's last noun. */
  ending: string | null;
}

/** The form being shown is marked `*so*` in `german`. */
export interface Example {
  german: string;
  translation: LocalizedText;
}

interface TwoWayUseExample extends Example {
  use: TwoWayUse;
}

interface PronounKindNotes {
  usage: LocalizedText;
  mistake: LocalizedText;
}

interface EntryDetails extends EntrySummary {
  ipa: string | null;
  labels: UsageLabel[];
  /** Only the languages that exist, main sense first. */
  translations: Partial<Record<Language, string[]>>;
  examples: Example[];
  note: LocalizedText | null;
  categories: Category[];
  rule: NounRule | null;
  /** Other entries with the same lemma. */
  homonyms: EntrySummary[];
  /** Separable verbs built on this verb, most common first. */
  separableVerbs: EntrySummary[];
  /** Example sentences by form key, for pronouns, articles and question words. */
  cellExamples: Record<string, Example>;
  /** The wo and the wohin sentence of a two-way preposition. Empty for other entries. */
  twoWayExamples: TwoWayUseExample[];
  kindNotes: PronounKindNotes | null;
  declinesAlike: EntrySummary[];
}

/** A union discriminated by `wordType`, which narrows `grammar`. */
export type Entry<Type extends WordType = WordType> = {
  [Key in Type]: EntryDetails & { wordType: Key; grammar: GrammarByWordType[Key] };
}[Type];
