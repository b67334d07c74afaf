import type { Gender } from '@wortfarbe/german-grammar';

import type { CefrLevel, Language, WordType } from '../classifications';
import type { EntrySummary } from '../entries/types';

export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_COUNT = 100;

/** Filters combine with AND. `gender` implies nouns. */
export interface SearchFilters {
  gender?: Gender;
  wordType?: WordType;
  cefr?: CefrLevel;
}

export interface SearchRequest {
  query: string;
  /** The language of `query`. */
  language: Language;
  /** The language of each row's translation. */
  translationLanguage: Language;
  filters?: SearchFilters;
  /** Defaults to, and is capped at, MAX_RESULT_COUNT. */
  limit?: number;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type SearchMatch =
  | { kind: 'lemma'; range: TextRange | null }
  | { kind: 'form'; form: string; formKey: string }
  | { kind: 'translation'; text: string; language: Language; range: TextRange | null }
  | { kind: 'filter' };

export interface SearchResult extends EntrySummary {
  match: SearchMatch;
}

export interface SearchSection {
  language: Language;
  results: SearchResult[];
}

export interface CompoundPart {
  /** The part as it is spelled inside the compound, without `linkingElement`. */
  text: string;
  /** Empty when the next part follows directly. */
  linkingElement: string;
  entry: EntrySummary;
}

export interface CompoundSplit {
  /** The query. With a `head`, it is capitalised and ends in that lemma. */
  word: string;
  /** In reading order, `head` included. */
  parts: CompoundPart[];
  /** The last noun, whose genders the compound inherits; null after an adjective or a verb. */
  head: EntrySummary | null;
  /** Other nouns that are spelled like `head`, whose article may apply instead. */
  headHomonyms: EntrySummary[];
}

export interface SearchResponse {
  /** Matches in the requested language, followed by English ones unless that is German. */
  results: SearchResult[];
  /** Matches in German or the translation language; filled if the requested language has none. */
  otherLanguageSections: SearchSection[];
  /** Entries whose spelling is close to a query that matched nothing, or only by chance. */
  suggestions: SearchResult[];
  compound: CompoundSplit | null;
  /** True when the filters exclude an entry that matches the query. */
  hasHiddenMatches: boolean;
}
