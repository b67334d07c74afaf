import { DICTIONARY_FORMAT, DICTIONARY_SCHEMA, TRAILER_SCHEMA } from '@wortfarbe/dictionary';
import BetterSqlite from 'better-sqlite3';
import { copyFileSync, mkdirSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openDictionary } from '../../../services/native/dictionaryDatabase';
import { openUserDatabase } from '../../../services/native/userDatabase';
import { installSqliteModule } from './installSqliteModule';

const FILE_NAME = 'dictionary-1.sqlite';
const REGISTRY_NAME = 'dictionary-copies.sqlite';

/** Adds a dictionary whose only entry is `lemma` to the app bundle, and returns its path. */
function bundleDictionary(rootDirectory: string, fileName: string, lemma: string): string {
  const assetPath = path.join(rootDirectory, 'dictionary', fileName);
  mkdirSync(path.dirname(assetPath), { recursive: true });
  const database = new BetterSqlite(assetPath);
  database.exec(DICTIONARY_SCHEMA);
  database.exec(`CREATE TABLE samples AS SELECT '${lemma}' AS lemma`);
  database.exec(TRAILER_SCHEMA);
  database.prepare('INSERT INTO trailer VALUES (?, ?)').run(DICTIONARY_FORMAT, fileName);
  database.close();
  return assetPath;
}

function installApp(platform: 'android' | 'ios') {
  const { sqliteModule, rootDirectory } = installSqliteModule(platform);
  const assetPath = bundleDictionary(rootDirectory, FILE_NAME, 'Apfel');
  const copyPath = path.join(sqliteModule.databaseDirectory, FILE_NAME);
  return { sqliteModule, rootDirectory, assetPath, copyPath };
}

async function readLemma(fileName = FILE_NAME) {
  const database = await openDictionary(fileName);
  const [row] = await database.query<{ lemma: string }>('SELECT lemma FROM samples');
  await database.close();
  return row?.lemma;
}

it('opens the bundled file in place on iOS', async () => {
  const { sqliteModule } = installApp('ios');

  expect(await readLemma()).toBe('Apfel');
  expect(sqliteModule.listDatabaseFiles()).toEqual([]);
});

describe('on Android', () => {
  it('copies the bundled file at the first start', async () => {
    const { sqliteModule } = installApp('android');

    expect(await readLemma()).toBe('Apfel');
    expect(sqliteModule.listDatabaseFiles()).toEqual([FILE_NAME, REGISTRY_NAME]);
  });

  it('reuses a valid copy', async () => {
    const { assetPath } = installApp('android');
    await readLemma();
    truncateSync(assetPath, 0);

    expect(await readLemma()).toBe('Apfel');
  });

  it('opens again while it is open, as after Android recreates the activity', async () => {
    installApp('android');
    await openDictionary(FILE_NAME);

    expect(await readLemma()).toBe('Apfel');
  });

  it.each([0, 1024, 20_480])('replaces a copy interrupted after %d bytes', async (sizeBytes) => {
    const { assetPath, copyPath } = installApp('android');
    copyFileSync(assetPath, copyPath);
    truncateSync(copyPath, sizeBytes);

    expect(await readLemma()).toBe('Apfel');
  });

  it('rejects and leaves no partial copy when every copy is truncated', async () => {
    const { sqliteModule, assetPath } = installApp('android');
    truncateSync(assetPath, 20_480);

    await expect(openDictionary(FILE_NAME)).rejects.toThrow('Could not open database');
    expect(sqliteModule.listDatabaseFiles()).toEqual([REGISTRY_NAME]);
  });

  it('opens on a retry after a failed start', async () => {
    const { rootDirectory, assetPath } = installApp('android');
    truncateSync(assetPath, 0);
    await expect(openDictionary(FILE_NAME)).rejects.toThrow('no such table');
    bundleDictionary(rootDirectory, FILE_NAME, 'Apfel');

    expect(await readLemma()).toBe('Apfel');
  });

  it('deletes only the older copy after an update', async () => {
    const { sqliteModule, rootDirectory } = installApp('android');
    await readLemma();
    await (await openUserDatabase()).close();
    bundleDictionary(rootDirectory, 'dictionary-2.sqlite', 'Birne');

    expect(await readLemma('dictionary-2.sqlite')).toBe('Birne');
    expect(sqliteModule.listDatabaseFiles()).toEqual([
      'dictionary-2.sqlite',
      REGISTRY_NAME,
      'user-data.sqlite',
    ]);
  });

  it('opens the dictionary when the copy registry is corrupt', async () => {
    const { sqliteModule } = installApp('android');
    writeFileSync(path.join(sqliteModule.databaseDirectory, REGISTRY_NAME), 'not a SQLite file');

    expect(await readLemma()).toBe('Apfel');
  });
});
