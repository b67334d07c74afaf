import {
  CEFR_LEVELS,
  LANGUAGES,
  MAX_QUERY_LENGTH,
  MAX_RESULT_COUNT,
  WORD_TYPES,
  loadEntryRecords,
  searchEntries,
  type Database,
  type EntryRecord,
} from '@wortfarbe/dictionary';
import { GENDERS, inflectEntry } from '@wortfarbe/german-grammar';
import { z } from 'zod';

const requestSchema = z.strictObject({
  query: z.string().max(MAX_QUERY_LENGTH),
  language: z.enum(LANGUAGES).default('de'),
  limit: z.int().positive().default(MAX_RESULT_COUNT),
  gender: z.enum(GENDERS).optional(),
  wordType: z.enum(WORD_TYPES).optional(),
  cefr: z.enum(CEFR_LEVELS).optional(),
});

const requestLineSchema = z
  .string()
  .transform((line, context): unknown => {
    try {
      return JSON.parse(line);
    } catch {
      context.addIssue('Invalid input: expected JSON');
      return z.NEVER;
    }
  })
  .pipe(requestSchema);

function formatIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`).join('; ');
}

function serializeEntry(entry: EntryRecord): string {
  const { id, lemma, wordType, genders, isPluralOnly, cefr, categorySlugs, translations } = entry;
  const summary = { id, lemma, wordType, genders, isPluralOnly, cefr };
  return JSON.stringify({
    ...summary,
    categories: categorySlugs,
    translations,
    forms: inflectEntry(entry),
  });
}

/** Returns a function from a request line to its response line. docs/search.md has the format. */
export function createResponder(database: Database): (line: string) => Promise<string> {
  const serializedEntries = new Map<number, string>();

  async function serializeEntries(ids: number[]): Promise<string> {
    const missingIds = ids.filter((id) => !serializedEntries.has(id));
    for (const entry of await loadEntryRecords(database, missingIds)) {
      serializedEntries.set(entry.id, serializeEntry(entry));
    }
    return `[${ids.map((id) => serializedEntries.get(id)).join(',')}]`;
  }

  return async (line) => {
    const request = requestLineSchema.safeParse(line);
    if (!request.success) {
      return JSON.stringify({ error: formatIssues(request.error) });
    }
    const { query, language, limit, ...filters } = request.data;
    const response = await searchEntries(database, {
      query,
      language,
      translationLanguage: language,
      filters,
      limit,
    });
    const results = await serializeEntries(response.results.map(({ id }) => id));
    const suggestions = JSON.stringify([
      ...new Set(response.suggestions.map(({ lemma }) => lemma)),
    ]);
    const compoundHead = JSON.stringify(response.compound?.head?.lemma ?? null);
    return `{"results":${results},"suggestions":${suggestions},"compoundHead":${compoundHead}}`;
  };
}
