import type { Gender } from '@wortfarbe/german-grammar';

import { CEFR_LEVELS, WORD_TYPES, type Language, type LocalizedText } from '../classifications';
import type { Database } from '../database';
import { decodeFacet, hasFacet } from '../facets';
import { bindLanguageId } from '../languageIds';
import { SENSE_SEPARATOR } from '../schema';
import { selectRows, sql, type SqlFragment } from '../sql';
import type { EntrySummary, QuizEligibility } from './types';

export interface SummaryRow {
  id: number;
  rank: number;
  facets: number;
  lemma: string;
  hyphenatedLemma: string | null;
  /** One letter per gender, preferred first. */
  genders: string;
  english: string;
  /** All senses in the requested language. */
  senses: string | null;
}

/** The columns of a SummaryRow, for a statement that reads `entries`. */
export function createSummaryColumns(language: Language): SqlFragment {
  const senses =
    language === 'en'
      ? sql`NULL`
      : sql`(SELECT text FROM translations WHERE language_id = ${bindLanguageId(language)} AND rank = entries.rank)`;
  return sql`entries.id AS id, rank, facets, lemma, genders, english,
    hyphenated_lemma AS hyphenatedLemma, ${senses} AS senses`;
}

export function getQuizEligibility(facets: number): QuizEligibility {
  if (!hasFacet(facets, 'm') && !hasFacet(facets, 'f') && !hasFacet(facets, 'n')) {
    return 'never';
  }
  return hasFacet(facets, 'sensitive') ? 'whenStarred' : 'always';
}

type FacetFields = Pick<EntrySummary, 'wordType' | 'cefr' | 'isArticleless' | 'quizEligibility'>;

/** A dictionary has only a few hundred distinct values of `facets`. */
const facetFieldCache = new Map<number, FacetFields>();

function getFacetFields(facets: number): FacetFields {
  let fields = facetFieldCache.get(facets);
  if (!fields) {
    fields = {
      wordType: decodeFacet(facets, WORD_TYPES),
      cefr: decodeFacet(facets, CEFR_LEVELS),
      isArticleless: hasFacet(facets, 'articleless'),
      quizEligibility: getQuizEligibility(facets),
    };
    facetFieldCache.set(facets, fields);
  }
  return fields;
}

function getFirstTranslation({ senses, english }: SummaryRow, language: Language): LocalizedText {
  if (senses === null) {
    return { text: english, language: 'en' };
  }
  const end = senses.indexOf(SENSE_SEPARATOR);
  return { text: end < 0 ? senses : senses.slice(0, end), language };
}

export function createSummary(row: SummaryRow, language: Language): EntrySummary {
  const { wordType, cefr, isArticleless, quizEligibility } = getFacetFields(row.facets);
  return {
    id: row.id,
    lemma: row.lemma,
    hyphenatedLemma: row.hyphenatedLemma ?? row.lemma,
    wordType,
    cefr,
    genders: [...row.genders] as Gender[],
    isPluralOnly: wordType === 'noun' && row.genders === '',
    isArticleless,
    translation: getFirstTranslation(row, language),
    quizEligibility,
  };
}

/** Resolves to the entries that meet `condition`, by rank and in the statement's order. */
export async function selectSummaries(
  database: Database,
  condition: SqlFragment,
  language: Language,
): Promise<Map<number, EntrySummary>> {
  const rows = await selectRows<SummaryRow>(
    database,
    sql`SELECT ${createSummaryColumns(language)} FROM entries WHERE ${condition}`,
  );
  return new Map(rows.map((row) => [row.rank, createSummary(row, language)]));
}

/** Resolves to a lookup function for `ranks`, which come from the search index. */
export async function loadSummariesByRank(
  database: Database,
  ranks: readonly number[],
  language: Language,
): Promise<(rank: number) => EntrySummary> {
  const summaries =
    ranks.length > 0 ? await selectSummaries(database, sql`rank IN (${ranks})`, language) : null;
  return (rank) => {
    const summary = summaries?.get(rank);
    if (!summary) {
      throw new RangeError(`rank must belong to a loaded entry; received ${rank}`);
    }
    return summary;
  };
}

/** Returns the items that `ids` names, in the order of `ids`. */
export function pickByIds<Item extends { id: number }>(
  items: Iterable<Item>,
  ids: readonly number[],
): Item[] {
  const itemsById = new Map<number, Item>();
  for (const item of items) {
    itemsById.set(item.id, item);
  }
  return ids.map((id) => itemsById.get(id)).filter((item) => item !== undefined);
}

/** Keeps the order of `ids` and leaves out those that this dictionary lacks. */
export async function loadEntrySummaries(
  database: Database,
  ids: readonly number[],
  language: Language,
): Promise<EntrySummary[]> {
  if (ids.length === 0) {
    return [];
  }
  const summaries = await selectSummaries(database, sql`id IN (${ids})`, language);
  return pickByIds(summaries.values(), ids);
}

/** Resolves to the first `limit` of `ids` in German alphabetical order. */
export async function listIdsAlphabetically(
  database: Database,
  ids: readonly number[],
  limit: number,
): Promise<number[]> {
  const rows = await selectRows<{ id: number }>(
    database,
    sql`SELECT id FROM entries WHERE id IN (${ids}) ORDER BY sort_key LIMIT ${limit}`,
  );
  return rows.map(({ id }) => id);
}
