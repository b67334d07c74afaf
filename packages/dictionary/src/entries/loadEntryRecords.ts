import type { EntryGrammar } from '@wortfarbe/german-grammar';

import type { Database } from '../database';
import { sql } from '../sql';
import { selectStoredEntries } from './details';
import { pickByIds } from './summaries';
import { loadTranslations } from './translations';
import type { Entry, EntrySummary } from './types';

/** An entry's own data, without localised texts and related entries. */
export type EntryRecord = EntrySummary &
  EntryGrammar & { translations: Entry['translations']; categorySlugs: string[] };

/** Loads any number of entries in two statements, in the order of `ids`. */
export async function loadEntryRecords(
  database: Database,
  ids: readonly number[],
): Promise<EntryRecord[]> {
  if (ids.length === 0) {
    return [];
  }
  const entries = await selectStoredEntries(database, sql`entries.id IN (${ids})`, 'en');
  const ranks = entries.map(({ rank }) => rank);
  const translationsByRank = await loadTranslations(database, ranks);
  return pickByIds(entries, ids).map(
    ({ rank, summary, grammar, annotations }) =>
      ({
        ...summary,
        grammar,
        translations: translationsByRank.get(rank) ?? {},
        categorySlugs: annotations.categories ?? [],
      }) as EntryRecord,
  );
}
