import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileDictionary, openNodeDatabase } from '@wortfarbe/dictionary-builder';

import { searchEntries, type Database, type Language, type SearchRequest } from '..';

export const ENGLISH = { translationLanguage: 'en', interfaceLanguage: 'en' } as const;
export const FRENCH = { translationLanguage: 'fr', interfaceLanguage: 'fr' } as const;

/** Builds the dictionary in fixtureContent/, and deletes it after the calling file's tests. */
export function buildFixtureDictionary(): { database: Database; filePath: string } {
  const directory = mkdtempSync(path.join(tmpdir(), 'wortfarbe-fixture-'));
  const filePath = path.join(directory, 'dictionary.sqlite');
  compileDictionary(path.join(__dirname, 'fixtureContent'), filePath, 'fixture');
  const database = openNodeDatabase(filePath, { readOnly: true });
  afterAll(async () => {
    await database.close();
    rmSync(directory, { recursive: true });
  });
  return { database, filePath };
}

export function listLemmas(entries: readonly { lemma: string }[]): string[] {
  return entries.map(({ lemma }) => lemma);
}

export function createSearch(database: Database) {
  return (query: string, language: Language = 'de', options: Partial<SearchRequest> = {}) =>
    searchEntries(database, { query, language, translationLanguage: 'en', ...options });
}
