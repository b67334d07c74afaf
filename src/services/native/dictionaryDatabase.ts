import { validateDictionary, type Database } from '@wortfarbe/dictionary';
import { Platform } from 'react-native';
import { deleteDatabase, openDatabase } from './sqlite';

/** Lists the dictionary copies on Android, since the library cannot list a directory. */
const COPY_REGISTRY_NAME = 'dictionary-copies.sqlite';

async function deleteDatabaseIfPresent(name: string): Promise<void> {
  await deleteDatabase(name).catch(() => undefined);
}

/** Deletes the copies of other dictionary versions and records `currentFileName`. */
async function deleteOutdatedCopies(currentFileName: string): Promise<void> {
  const registry = await openDatabase({ name: COPY_REGISTRY_NAME, location: 'default' });
  try {
    await registry.executeBatch([
      { sql: 'CREATE TABLE IF NOT EXISTS copies (name TEXT PRIMARY KEY)' },
      { sql: 'INSERT OR IGNORE INTO copies (name) VALUES (?)', parameters: [currentFileName] },
    ]);
    const outdatedCopies = await registry.query<{ name: string }>(
      'SELECT name FROM copies WHERE name <> ?',
      [currentFileName],
    );
    for (const { name } of outdatedCopies) {
      await deleteDatabaseIfPresent(name);
      await registry.executeBatch([
        { sql: 'DELETE FROM copies WHERE name = ?', parameters: [name] },
      ]);
    }
  } finally {
    await registry.close();
  }
}

/** iOS opens the bundled file in place. Android first copies it, if no copy exists. */
async function openAndValidate(fileName: string): Promise<Database> {
  const database = await openDatabase({
    name: fileName,
    location: 'default',
    createFromLocation: `~dictionary/${fileName}`,
    readOnly: true,
  });
  try {
    await validateDictionary(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Android's copy is not atomic: a killed app or a full disk leaves a truncated file. */
async function openCopyOrDeleteIt(fileName: string): Promise<Database> {
  try {
    return await openAndValidate(fileName);
  } catch (error) {
    await deleteDatabaseIfPresent(fileName);
    throw error;
  }
}

/** Opens the bundled dictionary. `fileName` contains the content version. */
export async function openDictionary(fileName: string): Promise<Database> {
  if (Platform.OS !== 'android') {
    return openAndValidate(fileName);
  }
  // Deleting first frees space for the new copy. A failure here must not block the dictionary.
  await deleteOutdatedCopies(fileName).catch(() => deleteDatabaseIfPresent(COPY_REGISTRY_NAME));
  return openCopyOrDeleteIt(fileName).catch(() => openCopyOrDeleteIt(fileName));
}
