import { searchEntries, type Database, type SearchFilters } from '@wortfarbe/dictionary';
import { openBuiltDictionary, openNodeDatabase } from '@wortfarbe/dictionary-builder';
import { migrateUserDatabase } from '../src/database/migrateUserDatabase';
import { GUEST_OWNER_ID, type UserScope } from '../src/database/userScope';

let dictionary: Database | undefined;

/** Ignores `close`, so that the data outlives an app restart within a test. */
export function keepOpen(database: Database): Database {
  return {
    query: (sql, parameters) => database.query(sql, parameters),
    executeBatch: (statements) => database.executeBatch(statements),
    close: async () => undefined,
  };
}

/** The real dictionary, opened once for each test file. */
export async function getDictionary(): Promise<Database> {
  dictionary ??= keepOpen(openBuiltDictionary());
  return dictionary;
}

export async function createGuestScope(): Promise<UserScope> {
  const database = keepOpen(openNodeDatabase(':memory:'));
  await migrateUserDatabase(database);
  return { database, ownerId: GUEST_OWNER_ID };
}

export async function findEntryId(lemma: string, filters?: SearchFilters): Promise<number> {
  const { results } = await searchEntries(await getDictionary(), {
    query: lemma,
    language: 'de',
    translationLanguage: 'en',
    filters,
  });
  const entry = results.find((result) => result.lemma === lemma);
  if (!entry) {
    throw new Error(`the dictionary has no entry with lemma "${lemma}"`);
  }
  return entry.id;
}
