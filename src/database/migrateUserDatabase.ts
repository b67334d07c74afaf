import type { Database } from '@wortfarbe/dictionary';
import { initialSchema } from './migrations/001-initialSchema';

/** Migration n is at index n - 1. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [initialSchema];

/** Applies each pending migration, with its version number, in one transaction. */
export async function migrateUserDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  await database.executeBatch([
    { sql: 'CREATE TABLE IF NOT EXISTS schema_migrations (version INTEGER PRIMARY KEY)' },
  ]);
  const [row] = await database.query<{ version: number | null }>(
    'SELECT max(version) AS version FROM schema_migrations',
  );
  const currentVersion = row?.version ?? 0;
  if (currentVersion > migrations.length) {
    throw new Error(
      `user database version ${currentVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index >= currentVersion) {
      await database.executeBatch([
        ...statements.map((sql) => ({ sql })),
        { sql: 'INSERT INTO schema_migrations (version) VALUES (?)', parameters: [index + 1] },
      ]);
    }
  }
}
