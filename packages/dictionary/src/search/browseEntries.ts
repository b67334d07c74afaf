import type { Language } from '../classifications';
import type { Database } from '../database';
import { selectSummaries } from '../entries/summaries';
import { sql } from '../sql';
import { createFilterCondition } from './filterConditions';
import { CANDIDATE } from './matchSources';
import type { SearchFilters, SearchResult } from './types';

/** Lists the most common entries that pass `filters`. */
export async function browseEntries(
  database: Database,
  filters: SearchFilters,
  language: Language,
  limit: number,
): Promise<SearchResult[]> {
  const summaries = await selectSummaries(
    database,
    sql`rank IN (SELECT rank FROM entries candidate WHERE ${createFilterCondition(CANDIDATE, filters)}
      ORDER BY rank LIMIT ${limit}) ORDER BY rank`,
    language,
  );
  return [...summaries.values()].map((summary) => ({ ...summary, match: { kind: 'filter' } }));
}
