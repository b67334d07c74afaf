import type { Language } from '../classifications';
import type { Database } from '../database';
import { GRAMMAR_COLUMN } from '../entries/storedObjects';
import { bindLanguageId } from '../languageIds';
import { joinSql, selectRows, sql, type SqlFragment } from '../sql';
import { restoreSpelling } from '../text/spellingPrefix';
import { createFilterCondition } from './filterConditions';
import {
  CANDIDATE,
  createBaseFormSource,
  createExactSource,
  createFormSource,
  createPrefixSource,
  createSubstringSource,
} from './matchSources';
import type { ParsedQuery } from './parseQuery';
import { MAX_RESULT_COUNT, type SearchFilters } from './types';

export interface MatchRow {
  language: Language;
  tier: 'exact' | 'form' | 'baseForm' | 'prefix' | 'substring';
  /** The key of the query that matched. */
  key: string;
  rank: number;
  facets: number;
  /** The index of the matching translation; 0 for German and for substrings. */
  sense: number;
  /** The lemma of an exact German match, the inflected form, or all senses of a translation. */
  spelling: string | null;
  formKey: string | null;
  /** The principal parts of an inflected form's entry, for parseStoredObject. */
  grammar: string | null;
}

function selectTranslation(language: Language): SqlFragment {
  return sql`(SELECT text FROM translations WHERE language_id = ${bindLanguageId(language)} AND rank = hit.rank)`;
}

/** Adds the constant and looked-up columns to `hits`, after its limit has applied. */
function selectTier(query: ParsedQuery, tier: MatchRow['tier'], hits: SqlFragment): SqlFragment {
  const { language } = query;
  const lemma =
    tier === 'exact' ? sql`(SELECT lemma FROM entries WHERE rank = hit.rank)` : sql`NULL`;
  return sql`SELECT ${language} AS language, ${tier} AS tier, key, rank, facets, sense,
      ${language === 'de' ? lemma : selectTranslation(language)} AS spelling,
      NULL AS formKey, NULL AS grammar
    FROM (${hits}) hit`;
}

function selectForms(query: ParsedQuery, filter: SqlFragment): SqlFragment {
  return sql`SELECT 'de', 'form', forms.key, forms.rank, candidate.facets, 0,
      forms.spelling_prefix, form_keys.form_key,
      (SELECT ${GRAMMAR_COLUMN} FROM entry_details WHERE entry_details.id = candidate.id)
    ${createFormSource(query)} AND ${filter}`;
}

function selectSubstrings(query: ParsedQuery, filters: SearchFilters): SqlFragment {
  const { language, core } = query;
  const filter = createFilterCondition(CANDIDATE, filters);
  const order = language === 'de' ? sql`candidate.rank` : sql`block.first_rank, candidate.rank`;
  // LIMIT 0 skips the scan when the prefix matches fill the list.
  return sql`SELECT ${core.key} AS key, candidate.rank AS rank, candidate.facets AS facets, 0 AS sense
    ${createSubstringSource(query, filters)} AND ${filter} ORDER BY ${order}
    LIMIT ${MAX_RESULT_COUNT} * NOT EXISTS (SELECT 1 ${createPrefixSource(language, core.key)}
      AND ${filter} LIMIT 1 OFFSET ${MAX_RESULT_COUNT - 1})`;
}

function listBaseFormSources(query: ParsedQuery): SqlFragment[] {
  return query.baseForms ? [createBaseFormSource(query, query.baseForms)] : [];
}

function listTierSelects(query: ParsedQuery, filters: SearchFilters): SqlFragment[] {
  const filter = createFilterCondition(CANDIDATE, filters);
  const order = query.language === 'de' ? sql`rank` : sql`sense > 0, rank`;
  const selectTerms = (key: SqlFragment, source: SqlFragment) =>
    sql`SELECT ${key} AS key, rank, facets, sense ${source} AND ${filter}
      ORDER BY ${order} LIMIT ${MAX_RESULT_COUNT}`;
  return [
    selectTier(query, 'exact', selectTerms(sql`key`, createExactSource(query))),
    ...(query.language === 'de' ? [selectForms(query, filter)] : []),
    ...listBaseFormSources(query).map((source) =>
      selectTier(query, 'baseForm', selectTerms(sql`key`, source)),
    ),
    ...query.prefixKeys.map((key) =>
      selectTier(
        query,
        'prefix',
        selectTerms(sql`${key}`, createPrefixSource(query.language, key)),
      ),
    ),
    ...(query.matchesSubstrings
      ? [selectTier(query, 'substring', selectSubstrings(query, filters))]
      : []),
  ];
}

/** Selects the best rows of every tier of every query in one statement, in no particular order. */
export async function selectMatches(
  database: Database,
  queries: readonly ParsedQuery[],
  filters: SearchFilters,
): Promise<MatchRow[]> {
  const selects = queries.flatMap((query) => listTierSelects(query, filters));
  if (selects.length === 0) {
    return [];
  }
  const rows = await selectRows<MatchRow>(database, joinSql(selects, ' UNION ALL '));
  return rows.map((row) =>
    row.tier === 'form' ? { ...row, spelling: restoreSpelling(row.key, row.spelling ?? '') } : row,
  );
}

function listSources(query: ParsedQuery): SqlFragment[] {
  return [
    createExactSource(query),
    ...listBaseFormSources(query),
    ...query.prefixKeys.map((key) => createPrefixSource(query.language, key)),
    ...(query.language === 'de' ? [createFormSource(query)] : []),
    ...(query.matchesSubstrings ? [createSubstringSource(query, {})] : []),
  ];
}

/** Resolves to true if an entry matches one of `queries` but not `filters`. */
export async function checkHiddenMatches(
  database: Database,
  queries: readonly ParsedQuery[],
  filters: SearchFilters,
): Promise<boolean> {
  const filter = createFilterCondition(CANDIDATE, filters);
  const selects = queries
    .flatMap(listSources)
    .map((source) => sql`SELECT 1 ${source} AND NOT (${filter})`);
  const rows = await selectRows(database, sql`${joinSql(selects, ' UNION ALL ')} LIMIT 1`);
  return rows.length > 0;
}
