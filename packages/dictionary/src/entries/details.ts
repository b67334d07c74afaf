import type { GrammarByWordType } from '@wortfarbe/german-grammar';

import type { Language, UsageLabel, WordType } from '../classifications';
import type { Database } from '../database';
import { selectRows, sql, type SqlFragment } from '../sql';
import { ANNOTATIONS_COLUMN, GRAMMAR_COLUMN, parseStoredObject } from './storedObjects';
import { createSummary, createSummaryColumns, type SummaryRow } from './summaries';
import type { EntrySummary, NounRule } from './types';

export type RuleReference = Pick<NounRule, 'slug' | 'isException' | 'ending'>;

/** The object in `entry_details.annotations`. What an entry lacks is left out. */
export interface Annotations {
  labels?: UsageLabel[];
  categories?: string[];
  rule?: RuleReference;
  examples?: { german: string; english: string }[];
  /** German sentences by form key. */
  cellExamples?: Record<string, string>;
  pronounKind?: string;
  homonymIds?: number[];
  separableVerbIds?: number[];
  declinesAlikeIds?: number[];
}

export interface StoredEntry<Type extends WordType = WordType> {
  id: number;
  rank: number;
  summary: EntrySummary;
  ipa: string | null;
  grammar: GrammarByWordType[Type];
  annotations: Annotations;
}

interface DetailsRow extends SummaryRow {
  ipa: string | null;
  grammar: string;
  annotations: string;
}

/** `condition` must select only entries whose word type is in `Type`. */
export async function selectStoredEntries<Type extends WordType = WordType>(
  database: Database,
  condition: SqlFragment,
  language: Language,
): Promise<StoredEntry<Type>[]> {
  const rows = await selectRows<DetailsRow>(
    database,
    sql`SELECT ${createSummaryColumns(language)}, ipa, ${GRAMMAR_COLUMN} AS grammar,
      ${ANNOTATIONS_COLUMN} AS annotations
      FROM entries CROSS JOIN entry_details ON entry_details.id = entries.id WHERE ${condition}`,
  );
  return rows.map((row) => ({
    id: row.id,
    rank: row.rank,
    summary: createSummary(row, language),
    ipa: row.ipa,
    grammar: parseStoredObject<GrammarByWordType[Type]>(row.grammar),
    annotations: parseStoredObject<Annotations>(row.annotations),
  }));
}
