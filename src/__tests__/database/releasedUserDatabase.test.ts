import { loadEntrySummaries } from '@wortfarbe/dictionary';
import { openNodeDatabase } from '@wortfarbe/dictionary-builder';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDictionary } from '../../../test/testDatabases';
import { loadAccount } from '../../database/account';
import { listFavouriteIds, listFavourites } from '../../database/favourites';
import { listLookupIds } from '../../database/lookups';
import { migrateUserDatabase } from '../../database/migrateUserDatabase';
import { loadActiveQuiz } from '../../database/quizSessions';
import { loadSettings } from '../../database/settings';
import { loadSyncState } from '../../database/syncState';
import type { UserScope } from '../../database/userScope';
import { loadStatistics } from '../../quiz/loadStatistics';

const FIXTURE_PATH = path.join(__dirname, '../../../test/fixtures/userDatabase-1.sqlite');
const NOW_MS = Date.UTC(2027, 0, 11);

async function listLemmas(entryIds: number[]) {
  return (await loadEntrySummaries(await getDictionary(), entryIds, 'en')).map(
    (entry) => entry.lemma,
  );
}

describe('a user database of schema version 1', () => {
  let directory: string;
  let scope: UserScope;

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'wortfarbe-'));
    copyFileSync(FIXTURE_PATH, path.join(directory, 'user.sqlite'));
    const database = openNodeDatabase(path.join(directory, 'user.sqlite'));
    await migrateUserDatabase(database);
    scope = { database, ownerId: (await loadAccount(database)).ownerId };
  });

  afterAll(async () => {
    await scope.database.close();
    rmSync(directory, { recursive: true });
  });

  test('keeps its settings', async () => {
    expect(await loadSettings(scope.database, 'en')).toMatchObject({
      theme: 'dark',
      translationLanguage: 'uk',
      voiceRate: 0.75,
    });
  });

  test('keeps its account', async () => {
    expect((await loadAccount(scope.database)).user).toMatchObject({
      method: 'email',
      email: 'anna@example.com',
    });
  });

  test('keeps its sync cursor', async () => {
    expect((await loadSyncState(scope)).cursor).toBe(1_799_582_399_999);
  });

  test('keeps its favourites', async () => {
    expect(await listLemmas((await listFavourites(scope)).map(({ entryId }) => entryId))).toEqual([
      'Haus',
      'Apfel',
    ]);
  });

  test('keeps the hidden favourites of another owner', async () => {
    expect(await listLemmas(await listFavouriteIds({ ...scope, ownerId: 'other-user' }))).toEqual([
      'Gabel',
    ]);
  });

  test('keeps its recent lookups', async () => {
    expect(await listLemmas(await listLookupIds(scope))).toEqual(['Apfel', 'Gabel']);
  });

  test('keeps its unfinished quiz', async () => {
    expect(await listLemmas((await loadActiveQuiz(scope))?.questionIds ?? [])).toEqual([
      'Haus',
      'Apfel',
    ]);
  });

  test('keeps its statistics', async () => {
    expect(await loadStatistics(scope, await getDictionary(), 'en', NOW_MS)).toMatchObject({
      total: { correctCount: 2, answerCount: 3 },
      mostMissed: [{ lemma: 'Gabel', missCount: 1 }],
    });
  });
});
