import { declineNoun } from '@wortfarbe/german-grammar';

import type { DisplayLanguages } from '../classifications';
import type { Database } from '../database';
import { loadNounRules } from '../entries/articleRules';
import { selectStoredEntries } from '../entries/details';
import { getQuizEligibility, loadEntrySummaries, pickByIds } from '../entries/summaries';
import { encodeFacets } from '../facets';
import { selectRows, sql } from '../sql';
import { sampleIndexes } from './sampling';
import type { NounSource, QuizNoun } from './types';

/** The value of `quiz_nouns.source`. */
export function getNounSourceKey(source: NounSource): string {
  switch (source.kind) {
    case 'all':
      return '*';
    case 'cefr':
      return source.cefr;
    case 'category':
      return source.category;
  }
}

export async function countAskableNouns(database: Database, source: NounSource): Promise<number> {
  const [lastRow] = await selectRows<{ position: number }>(
    database,
    sql`SELECT position FROM quiz_nouns WHERE source = ${getNounSourceKey(source)}
      ORDER BY position DESC LIMIT 1`,
  );
  return lastRow ? lastRow.position + 1 : 0;
}

/** Draws up to `count` distinct nouns. `random` returns a number in [0, 1). */
export async function sampleQuizNounIds(
  database: Database,
  source: NounSource,
  count: number,
  random: () => number,
): Promise<number[]> {
  const positions = sampleIndexes(await countAskableNouns(database, source), count, random);
  const rows = await selectRows<{ position: number; id: number }>(
    database,
    sql`SELECT position, id FROM quiz_nouns
      WHERE source = ${getNounSourceKey(source)} AND position IN (${positions})`,
  );
  const idsByPosition = new Map(rows.map(({ position, id }) => [position, id]));
  return positions.flatMap((position) => idsByPosition.get(position) ?? []);
}

/** Keeps the order of `ids`. A vulgar or offensive noun is kept only if it is in `starredIds`. */
export async function filterAskableNounIds(
  database: Database,
  ids: readonly number[],
  starredIds: readonly number[] = [],
): Promise<number[]> {
  const rows = await selectRows<{ id: number; facets: number }>(
    database,
    sql`SELECT id, facets FROM entries WHERE id IN (${ids})`,
  );
  const starredIdSet = new Set(starredIds);
  const askableRows = rows.filter(({ id, facets }) => {
    const eligibility = getQuizEligibility(facets);
    return eligibility === 'always' || (eligibility === 'whenStarred' && starredIdSet.has(id));
  });
  return pickByIds(askableRows, ids).map(({ id }) => id);
}

async function loadNounsWithHomonyms(
  database: Database,
  ids: readonly number[],
  { translationLanguage, interfaceLanguage }: DisplayLanguages,
): Promise<QuizNoun[]> {
  // A German definition can give the article away.
  const language = translationLanguage === 'de' ? 'en' : translationLanguage;
  const condition = sql`entries.id IN (${ids}) AND facets & ${encodeFacets(['noun'])}`;
  const nouns = pickByIds(await selectStoredEntries<'noun'>(database, condition, language), ids);
  const homonymIds = nouns.flatMap(({ annotations }) => annotations.homonymIds ?? []);
  const ruleReferences = nouns.map(({ annotations }) => annotations.rule);
  const [homonyms, rules] = await Promise.all([
    loadEntrySummaries(database, homonymIds, language),
    loadNounRules(database, ruleReferences, interfaceLanguage),
  ]);
  const homonymNouns = homonyms.filter(({ wordType }) => wordType === 'noun');
  return nouns.map(({ summary, grammar, annotations }, index) => ({
    ...summary,
    plural: declineNoun(grammar)['nominative.plural']?.[0]?.replace(/^die /, '') ?? null,
    rule: rules[index] ?? null,
    homonyms: pickByIds(homonymNouns, annotations.homonymIds ?? []),
  }));
}

function isAmbiguous({ translation, homonyms }: QuizNoun): boolean {
  return homonyms.some((homonym) => homonym.translation.text === translation.text);
}

/**
 * Keeps the order of `ids` and leaves out those that are not nouns of this dictionary.
 * A noun that shares its translation with a homonym is asked by its English meaning.
 */
export async function loadQuizNouns(
  database: Database,
  ids: readonly number[],
  languages: DisplayLanguages,
): Promise<QuizNoun[]> {
  const nouns = await loadNounsWithHomonyms(database, ids, languages);
  const ambiguousIds = nouns.filter(isAmbiguous).map(({ id }) => id);
  if (ambiguousIds.length === 0) {
    return nouns;
  }
  const englishNouns = await loadNounsWithHomonyms(database, ambiguousIds, {
    ...languages,
    translationLanguage: 'en',
  });
  return nouns.map((noun) => englishNouns.find(({ id }) => id === noun.id) ?? noun);
}
