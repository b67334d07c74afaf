import type { Language } from '../classifications';
import type { Database } from '../database';
import { parseQuery, type ParsedQuery } from './parseQuery';
import { rankMatches } from './rankMatches';
import { selectMatches, type MatchRow } from './selectMatches';
import type { SearchFilters } from './types';

export interface RankedMatch {
  rank: number;
  row: MatchRow;
  query: ParsedQuery;
}

export function parseQueries(query: string, languages: readonly Language[]): ParsedQuery[] {
  return languages.flatMap((language) => parseQuery(query, language) ?? []);
}

/** Resolves to the matches of each query in turn, best first, using one statement. */
export async function matchEntries(
  database: Database,
  queries: readonly ParsedQuery[],
  filters: SearchFilters,
): Promise<RankedMatch[]> {
  const rows = await selectMatches(database, queries, filters);
  return queries.flatMap((query) =>
    rankMatches(rows, query).map((row) => ({ rank: row.rank, row, query })),
  );
}
