import { textKeys } from '@wortfarbe/dictionary';
import { inflectEntry, TWO_WAY_USES } from '@wortfarbe/german-grammar';

import type { ContentEntry } from './entryRows';
import type { Content } from './readContent';
import { isInScript } from './scripts';
import { ContentError, type Located } from './tsv';

type EntriesById = ReadonlyMap<number, ContentEntry>;
type EntryReference = Located<{ id: number; lemma: string }>;

function resolveEntry({ row, location }: EntryReference, entriesById: EntriesById): ContentEntry {
  const entry = entriesById.get(row.id);
  if (!entry) {
    throw new ContentError(location, 'id must belong to an entry', row.id);
  }
  if (entry.lemma !== row.lemma) {
    throw new ContentError(location, `lemma must be "${entry.lemma}" for id ${row.id}`, row.lemma);
  }
  return entry;
}

function validateUniqueIds(rows: EntryReference[]): void {
  const seenIds = new Set<number>();
  for (const { row, location } of rows) {
    if (seenIds.has(row.id)) {
      throw new ContentError(location, 'id must be unique', row.id);
    }
    seenIds.add(row.id);
  }
}

function validateEntries({ entries, categories }: Content): void {
  const slugs = new Set(categories.map(({ row }) => row.slug));
  for (const { row, location } of entries) {
    const foreignText = [row.lemma, ...row.english].find((text) => !isInScript(text, 'en'));
    if (foreignText !== undefined) {
      throw new ContentError(location, 'lemma and english must be in Latin script', foreignText);
    }
    const unknownSlug = row.wordType === 'noun' && row.categories.find((slug) => !slugs.has(slug));
    if (unknownSlug) {
      throw new ContentError(location, 'categories must be listed in categories.tsv', unknownSlug);
    }
  }
}

function validateCellExamples({ cellExamples }: Content, entriesById: EntriesById): void {
  for (const example of cellExamples) {
    const { formKey } = example.row;
    if (!(formKey in inflectEntry(resolveEntry(example, entriesById)))) {
      throw new ContentError(example.location, 'form_key must be a cell of the entry', formKey);
    }
  }
}

/** The English texts that the queries rely on, each with the row that needs it. */
function listRequiredTextKeys({ categories, cellExamples, rules }: Content): Located<string>[] {
  return [
    ...categories.map(({ row, location }) => ({ row: textKeys.category(row.slug), location })),
    ...cellExamples.map(({ row, location }) => ({
      row: textKeys.cellExample(row.id, row.formKey),
      location,
    })),
    ...rules.flatMap(({ slug }, index) =>
      [textKeys.ruleTitle(slug), textKeys.ruleExplanation(slug)].map((key) => ({
        row: key,
        location: `article-rules.tsv:${index + 2}`,
      })),
    ),
  ];
}

/** The keys under which the rows of examples/ can be translated. */
function listExampleKeys({ examples }: Content): string[] {
  const exampleCounts = new Map<number, number>();
  return examples.map(({ row: { id } }) => {
    const position = (exampleCounts.get(id) ?? 0) + 1;
    exampleCounts.set(id, position);
    return textKeys.example(id, position);
  });
}

/** The keys under which the wo and wohin sentences in prepositions/ can be translated. */
function listTwoWayExampleKeys({ entries }: Content): string[] {
  return entries
    .filter(({ row }) => row.wordType === 'preposition' && row.grammar.twoWay !== null)
    .flatMap(({ row }) => TWO_WAY_USES.map((use) => textKeys.twoWayExample(row.id, use)));
}

function validateTexts(content: Content, entriesById: EntriesById): void {
  const englishTexts = content.texts.filter(({ row }) => row.language === 'en');
  const englishKeys = new Set([
    ...englishTexts.map(({ row }) => row.key),
    ...listExampleKeys(content),
    ...listTwoWayExampleKeys(content),
  ]);
  const textKeyRows = content.texts.map(({ row, location }) => ({ row: row.key, location }));
  for (const { row: key, location } of [...listRequiredTextKeys(content), ...textKeyRows]) {
    if (!englishKeys.has(key)) {
      throw new ContentError(location, 'key must have a text in texts/en', key);
    }
    const entryId = /^(?:note|cellExample)\.(\d+)/.exec(key)?.[1];
    if (entryId !== undefined && !entriesById.has(Number(entryId))) {
      throw new ContentError(location, 'key must name the id of an entry', key);
    }
  }
}

/** Checks what rows say about each other, and throws a ContentError for the first violation. */
export function validateReferences(content: Content): void {
  const { entries, coreTranslations, importedTranslations, examples, spellings } = content;
  const entriesById = new Map(entries.map(({ row }) => [row.id, row]));
  validateEntries(content);
  validateUniqueIds(coreTranslations);
  validateUniqueIds(importedTranslations);
  validateUniqueIds(spellings);
  for (const reference of [coreTranslations, importedTranslations, examples, spellings].flat()) {
    resolveEntry(reference, entriesById);
  }
  validateCellExamples(content, entriesById);
  validateTexts(content, entriesById);
}
