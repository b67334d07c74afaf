import type { Language } from '../classifications';
import type { Database } from '../database';
import { bindLanguageId } from '../languageIds';
import { joinSql, selectRows, sql, type SqlFragment } from '../sql';
import { getEditDistance, getLetterMask } from '../text/editDistance';
import { createFilterCondition } from './filterConditions';
import { CANDIDATE, createPrefixCondition } from './matchSources';
import { compareBy, removeRepeatedRanks } from './ordering';
import type { ParsedQuery } from './parseQuery';
import type { SearchFilters } from './types';

const MIN_KEY_LENGTH = 3;
const MAX_KEY_LENGTH = 50;
const MIN_KEY_LENGTH_FOR_TWO_EDITS = 6;
const MIN_FORM_PREFIX_LENGTH = 4;
const MAX_CANDIDATE_COUNT = 100;
const MAX_SUGGESTION_COUNT = 5;

const TERM_COLUMNS = sql`key, rank, sense, 0 AS isForm`;

export interface Suggestion {
  key: string;
  rank: number;
  sense: number;
  isForm: number;
}

/** True if the integer `bits` has at most `bitCount` bits set. */
function createBitCountCondition(bits: SqlFragment, bitCount: number): SqlFragment {
  return bitCount === 0
    ? sql`${bits} = 0`
    : createBitCountCondition(sql`(${bits} & (${bits} - 1))`, bitCount - 1);
}

function createLengthCondition(key: string, distance: number): SqlFragment {
  return sql`length(key) BETWEEN ${key.length - distance} AND ${key.length + distance}`;
}

/** A cheap condition that every term within `distance` edits of `key` meets. */
function createSimilarityCondition(key: string, distance: number): SqlFragment {
  const mask = getLetterMask(key);
  return sql`${createBitCountCondition(sql`(letter_mask & ${~mask})`, distance)}
    AND ${createBitCountCondition(sql`(~letter_mask & ${mask})`, distance)}
    AND ${createLengthCondition(key, distance)}`;
}

/** The keys that result from deleting, doubling or transposing one letter. */
function listSimpleEdits(key: string): string[] {
  return key.split('').flatMap((letter, index) => {
    const [before, after] = [key.slice(0, index), key.slice(index + 1)];
    return [
      before + after,
      before + letter + letter + after,
      before + after.slice(0, 1) + letter + after.slice(1),
    ];
  });
}

/** Scans the terms that share the query's first letter and have one of its next letters second. */
function selectSimilarTerms(
  language: Language,
  key: string,
  distance: number,
  filter: SqlFragment,
) {
  const [initial = '', ...letters] = key;
  const prefixes = [...new Set(letters.slice(0, distance + 1))].map(
    (letter) => sql`SELECT ${initial + letter} AS prefix`,
  );
  return sql`SELECT * FROM (SELECT ${TERM_COLUMNS}
    FROM (${joinSql(prefixes, ' UNION ALL ')}) CROSS JOIN terms candidate
    WHERE language_id = ${bindLanguageId(language)} AND ${createPrefixCondition(sql`key`, sql`prefix`)}
      AND ${createSimilarityCondition(key, distance)} AND ${filter}
    ORDER BY NOT (${createSimilarityCondition(key, 1)}), rank LIMIT ${MAX_CANDIDATE_COUNT})`;
}

/** Looks up the terms with one edit in the first two letters, which the scan does not reach. */
function listInitialEditSelects(language: Language, key: string, filter: SqlFragment) {
  const [first = '', second = '', ...letters] = key;
  const remainder = letters.join('');
  return [
    sql`SELECT ${TERM_COLUMNS} FROM terms candidate WHERE language_id = ${bindLanguageId(language)}
      AND key IN (${second + remainder}, ${second + first + remainder}) AND ${filter}`,
    sql`SELECT ${TERM_COLUMNS} FROM term_initials CROSS JOIN terms candidate
      WHERE term_initials.language_id = ${bindLanguageId(language)} AND candidate.language_id = ${bindLanguageId(language)}
        AND key IN (letter || ${second + remainder}, letter || ${key},
          ${first} || letter || ${remainder}, ${first} || letter || ${second + remainder})
        AND ${filter}`,
  ];
}

function listFormSelects(key: string, filter: SqlFragment): SqlFragment[] {
  const prefix = key.slice(0, Math.max(MIN_FORM_PREFIX_LENGTH, Math.floor(key.length / 2)));
  const conditions = [
    sql`key IN (${listSimpleEdits(key)})`,
    sql`${createPrefixCondition(sql`key`, prefix)} AND ${createLengthCondition(key, 1)}`,
  ];
  return conditions.map(
    (condition) => sql`SELECT * FROM (SELECT key, forms.rank, 0, 1
      FROM forms CROSS JOIN entries candidate ON candidate.rank = forms.rank
      WHERE ${condition} AND ${filter} LIMIT ${MAX_CANDIDATE_COUNT})`,
  );
}

/** Finds the entries with the fewest edits between a key of theirs and the query. */
export async function findSuggestions(
  database: Database,
  { language, core, whole }: ParsedQuery,
  filters: SearchFilters,
): Promise<Suggestion[]> {
  // A German phrase keeps its article in the lemma: die Daumen drücken.
  const { key } = language === 'de' && core.key.includes(' ') ? whole : core;
  if (key.length < MIN_KEY_LENGTH || key.length > MAX_KEY_LENGTH) {
    return [];
  }
  const maxDistance = key.length < MIN_KEY_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const filter = createFilterCondition(CANDIDATE, filters);
  const selects = [
    selectSimilarTerms(language, key, maxDistance, filter),
    ...listInitialEditSelects(language, key, filter),
    ...(language === 'de' ? listFormSelects(key, filter) : []),
  ];
  const rows = await selectRows<Suggestion>(database, joinSql(selects, ' UNION ALL '));
  const distances = rows.map((row) => getEditDistance(key, row.key, maxDistance));
  const minDistance = Math.min(maxDistance, ...distances);
  const closestCandidates = rows
    .filter((_, index) => distances[index] === minDistance)
    .sort(
      compareBy(
        ({ isForm }) => isForm,
        ({ sense }) => sense > 0,
        ({ rank }) => rank,
      ),
    );
  return removeRepeatedRanks(closestCandidates).slice(0, MAX_SUGGESTION_COUNT);
}
