import { TWO_WAY_USES, type GrammarByWordType, type TwoWayUse } from '@wortfarbe/german-grammar';

import type { DisplayLanguages, Language, WordType } from '../classifications';
import type { Database } from '../database';
import { encodeFacets } from '../facets';
import { sql } from '../sql';
import { loadNounRules } from './articleRules';
import { loadCategories } from './categories';
import { selectStoredEntries, type StoredEntry } from './details';
import { loadEntrySummaries, pickByIds } from './summaries';
import { getRequiredText, loadTexts, textKeys } from './texts';
import { loadTranslations } from './translations';
import type { Entry, EntrySummary } from './types';

async function loadNotes(database: Database, { id, annotations }: StoredEntry, language: Language) {
  const kind = annotations.pronounKind;
  const kindKeys = kind ? [textKeys.kindUsage(kind), textKeys.kindMistake(kind)] : [];
  const texts = await loadTexts(database, [textKeys.note(id), ...kindKeys], language);
  const [usage, mistake] = kindKeys.map((key) => texts.get(key));
  return {
    note: texts.get(textKeys.note(id)) ?? null,
    kindNotes: usage && mistake ? { usage, mistake } : null,
  };
}

async function loadExamples(
  database: Database,
  { id, annotations }: StoredEntry,
  language: Language,
): Promise<Entry['examples']> {
  const { examples = [] } = annotations;
  const getKey = (index: number) => textKeys.example(id, index + 1);
  const texts = await loadTexts(
    database,
    examples.map((_example, index) => getKey(index)),
    language,
  );
  return examples.map(({ german, english }, index) => ({
    german,
    translation: texts.get(getKey(index)) ?? { text: english, language: 'en' },
  }));
}

async function loadCellExamples(
  database: Database,
  { id, annotations }: StoredEntry,
  language: Language,
): Promise<Entry['cellExamples']> {
  const sentences = Object.entries(annotations.cellExamples ?? {});
  const keys = sentences.map(([formKey]) => textKeys.cellExample(id, formKey));
  const texts = await loadTexts(database, keys, language);
  return Object.fromEntries(
    sentences.map(([formKey, german]) => [
      formKey,
      { german, translation: getRequiredText(texts, textKeys.cellExample(id, formKey)) },
    ]),
  );
}

async function loadTwoWayExamples(
  database: Database,
  { id, grammar }: StoredEntry,
  language: Language,
): Promise<Entry['twoWayExamples']> {
  const twoWay = 'twoWay' in grammar ? grammar.twoWay : null;
  if (!twoWay) {
    return [];
  }
  const getKey = (use: TwoWayUse) => textKeys.twoWayExample(id, use);
  const texts = await loadTexts(database, TWO_WAY_USES.map(getKey), language);
  return TWO_WAY_USES.map((use) => ({
    use,
    german: twoWay[use].german,
    translation: texts.get(getKey(use)) ?? { text: twoWay[use].english, language: 'en' },
  }));
}

async function loadRelatedEntries(
  database: Database,
  { annotations }: StoredEntry,
  language: Language,
) {
  const { homonymIds = [], separableVerbIds = [], declinesAlikeIds = [] } = annotations;
  const ids = [...homonymIds, ...separableVerbIds, ...declinesAlikeIds];
  const summaries = await loadEntrySummaries(database, ids, language);
  return {
    homonyms: pickByIds(summaries, homonymIds),
    separableVerbs: pickByIds(summaries, separableVerbIds),
    declinesAlike: pickByIds(summaries, declinesAlikeIds),
  };
}

/** Resolves to null if this dictionary has no entry with `id`. */
export async function loadEntry(
  database: Database,
  id: number,
  { translationLanguage, interfaceLanguage }: DisplayLanguages,
): Promise<Entry | null> {
  const [stored] = await selectStoredEntries(
    database,
    sql`entries.id = ${id}`,
    translationLanguage,
  );
  if (!stored) {
    return null;
  }
  const { labels = [], categories: categorySlugs = [], rule } = stored.annotations;
  const [
    translationsByRank,
    notes,
    examples,
    cellExamples,
    twoWayExamples,
    relatedEntries,
    categories,
    [nounRule = null],
  ] = await Promise.all([
    loadTranslations(database, [stored.rank]),
    loadNotes(database, stored, interfaceLanguage),
    loadExamples(database, stored, translationLanguage),
    loadCellExamples(database, stored, translationLanguage),
    loadTwoWayExamples(database, stored, translationLanguage),
    loadRelatedEntries(database, stored, translationLanguage),
    loadCategories(database, categorySlugs, interfaceLanguage),
    loadNounRules(database, [rule], interfaceLanguage),
  ]);
  // The build stores each entry with the grammar of its own word type.
  return {
    ...stored.summary,
    ...notes,
    ...relatedEntries,
    grammar: stored.grammar,
    ipa: stored.ipa,
    labels,
    translations: translationsByRank.get(stored.rank) ?? {},
    examples,
    categories,
    rule: nounRule,
    cellExamples,
    twoWayExamples,
  } as Entry;
}

export type EntryWithGrammar<Type extends WordType> = EntrySummary & {
  wordType: Type;
  grammar: GrammarByWordType[Type];
};

/** Loads all entries of a closed word class, ordered by id. */
export async function loadEntriesOfType<Type extends WordType>(
  database: Database,
  wordType: Type,
  language: Language,
): Promise<EntryWithGrammar<Type>[]> {
  const condition = sql`facets & ${encodeFacets([wordType])} ORDER BY entries.id`;
  const entries = await selectStoredEntries<Type>(database, condition, language);
  return entries.map(({ summary, grammar }) => ({ ...summary, wordType, grammar }));
}
