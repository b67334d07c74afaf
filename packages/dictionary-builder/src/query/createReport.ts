import {
  LANGUAGES,
  getLanguageId,
  WORD_TYPES,
  encodeFacets,
  type Database,
  type Language,
  type WordType,
} from '@wortfarbe/dictionary';

interface DictionaryReport {
  entryCounts: Record<WordType, number>;
  /** Distinct infinitives: homographs count once, and reflexive verbs and phrases not at all. */
  singleWordVerbCount: number;
  categoryCount: number;
  ruleCount: number;
  fullyTranslatedEntryCount: number;
  translatedEntryCounts: Record<Language, number>;
  fileSizeBytes: number;
}

export async function createReport(
  database: Database,
  fileSizeBytes: number,
): Promise<DictionaryReport> {
  const countRows = async (source: string) => {
    const [row] = await database.query<{ count: number }>(
      `SELECT count(*) AS count FROM ${source}`,
    );
    return row?.count ?? 0;
  };
  const countByKey = async <Key extends string>(
    keys: readonly Key[],
    getSource: (key: Key) => string,
  ) => {
    const counts = await Promise.all(
      keys.map(async (key) => [key, await countRows(getSource(key))]),
    );
    return Object.fromEntries(counts) as Record<Key, number>;
  };
  const getEntrySource = (wordType: WordType) =>
    `entries WHERE facets & ${encodeFacets([wordType])}`;
  return {
    entryCounts: await countByKey(WORD_TYPES, getEntrySource),
    singleWordVerbCount: await countRows(
      `(SELECT DISTINCT lemma FROM ${getEntrySource('verb')} AND lemma NOT LIKE '% %')`,
    ),
    categoryCount: await countRows('categories'),
    ruleCount: await countRows('article_rules'),
    fullyTranslatedEntryCount: await countRows(
      `(SELECT rank FROM translations GROUP BY rank HAVING count(*) = ${LANGUAGES.length})`,
    ),
    translatedEntryCounts: await countByKey(
      LANGUAGES,
      (language) => `translations WHERE language_id = ${getLanguageId(language)}`,
    ),
    fileSizeBytes,
  };
}
