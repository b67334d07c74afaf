import type { Language } from '../classifications';
import { encodeFacets } from '../facets';
import { bindLanguageId } from '../languageIds';
import { bindInteger, sql, type SqlFragment } from '../sql';
import type { BaseForms } from './baseForms';
import { createFilterCondition } from './filterConditions';
import type { ParsedQuery, Reading } from './parseQuery';
import type { SearchFilters } from './types';

// Each source is the FROM and WHERE clauses of one kind of match. In all of them the alias
// `candidate` has the columns `rank` and `facets`, and one row per entry and key.

const MAX_CODE_POINT = '\u{10ffff}';
const UMLAUT_DIGRAPH = /[aou]e/;
const MAX_DIGRAPH_COUNT = 3;
const DECLINED_PARTICIPLE = /^.{2,}(?:t|en|an|nd)(e[mnrs]?)$/;

export const CANDIDATE = sql`candidate`;

export function createPrefixCondition(
  column: SqlFragment,
  prefix: SqlFragment | string,
): SqlFragment {
  return sql`${column} >= ${prefix} AND ${column} < ${prefix} || ${MAX_CODE_POINT}`;
}

/** Of the keys of one entry that start with `prefix`, only the first shares less than all of it. */
function createFirstKeyCondition(prefix: string): SqlFragment {
  return sql`${createPrefixCondition(sql`candidate.key`, prefix)}
    AND candidate.shared_length < ${bindInteger(prefix.length)}`;
}

function listKeys({ readings, wordReadings }: ParsedQuery): string[] {
  return [...readings, ...wordReadings].map((reading) => reading.key);
}

/** Declined participles are not indexed; `gekauften` is looked up as `gekauft`. */
export function getParticipleReading({ text, key }: Reading): Reading | null {
  const ending = DECLINED_PARTICIPLE.exec(key)?.[1];
  return ending ? { text: text.slice(0, -ending.length), key: key.slice(0, -ending.length) } : null;
}

export function createExactSource(query: ParsedQuery): SqlFragment {
  return sql`FROM terms candidate
    WHERE candidate.language_id = ${bindLanguageId(query.language)} AND candidate.key IN (${listKeys(query)})`;
}

export function createBaseFormSource(
  query: ParsedQuery,
  { keys, facets, isHeuristic }: BaseForms,
): SqlFragment {
  return sql`FROM terms candidate
    WHERE candidate.language_id = ${bindLanguageId(query.language)} AND candidate.key IN (${keys})
      AND candidate.facets & ${bindInteger(encodeFacets(facets))}
      AND ${isHeuristic ? sql`NOT EXISTS (SELECT 1 ${createExactSource(query)})` : sql`1`}`;
}

/**
 * Forms are indexed without ae, oe and ue for umlauts, so each digraph is tried both ways.
 * The ranking drops a form whose spelling has no umlaut there.
 */
function listDigraphVariants(key: string, maxDigraphCount = MAX_DIGRAPH_COUNT): string[] {
  const end = key.search(UMLAUT_DIGRAPH) + 1;
  if (end === 0 || maxDigraphCount === 0) {
    return [key];
  }
  const start = key.slice(0, end);
  return listDigraphVariants(key.slice(end + 1), maxDigraphCount - 1).flatMap((remainder) => [
    `${start}e${remainder}`,
    start + remainder,
  ]);
}

export function createFormSource(query: ParsedQuery): SqlFragment {
  const keys = listKeys(query).flatMap((key) => listDigraphVariants(key));
  const participleKey = getParticipleReading(query.core)?.key;
  const participleKeys = participleKey ? listDigraphVariants(participleKey) : [];
  return sql`FROM forms
    CROSS JOIN form_keys ON form_keys.id = forms.form_key_id
    CROSS JOIN entries candidate ON candidate.rank = forms.rank
    WHERE forms.key IN (${[...keys, ...participleKeys]})
      AND (forms.key IN (${keys}) OR form_keys.form_key LIKE 'participle%')`;
}

export function createPrefixSource(language: Language, key: string): SqlFragment {
  return sql`FROM terms candidate
    WHERE candidate.language_id = ${bindLanguageId(language)} AND ${createFirstKeyCondition(key)}`;
}

/** For a translation, reads the rows of only those blocks that have the key and pass `filters`. */
export function createSubstringSource(
  { language, core }: ParsedQuery,
  filters: SearchFilters,
): SqlFragment {
  if (language === 'de') {
    return sql`FROM lemma_suffixes candidate WHERE ${createFirstKeyCondition(core.key)}`;
  }
  // A folded key has none of GLOB's wildcards.
  const pattern = sql`'*' || ${core.key} || '*'`;
  return sql`FROM translation_blocks block
    CROSS JOIN translations candidate ON candidate.language_id = block.language_id
      AND candidate.rank BETWEEN block.first_rank AND block.last_rank
    WHERE block.language_id = ${bindLanguageId(language)} AND ${createFilterCondition(sql`block`, filters)}
      AND block.folded_text GLOB ${pattern} AND ${createFilterCondition(CANDIDATE, filters)}
      AND coalesce(candidate.folded_text, candidate.text) GLOB ${pattern}`;
}
