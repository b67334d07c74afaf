import type { CefrLevel } from '../classifications';
import type { EntrySummary, NounRule } from '../entries/types';

export type NounSource =
  { kind: 'all' } | { kind: 'cefr'; cefr: CefrLevel } | { kind: 'category'; category: string };

/** Its `translation`, and that of each homonym, is never the German definition. */
export interface QuizNoun extends EntrySummary {
  /** The preferred nominative plural without its article, or null if the noun has none. */
  plural: string | null;
  rule: NounRule | null;
  /** Other nouns with the same lemma. */
  homonyms: EntrySummary[];
}
