import type { Database, SqlStatement } from '@wortfarbe/dictionary';

/** Returns the JSON value stored under `key`, or undefined. The caller validates it. */
export async function loadAppState(database: Database, key: string): Promise<unknown> {
  const [row] = await database.query<{ value: string }>(
    'SELECT value FROM app_state WHERE key = ?',
    [key],
  );
  return row && JSON.parse(row.value);
}

export function buildAppStateStatement(key: string, value: unknown): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO app_state (key, value) VALUES (?, ?)',
    parameters: [key, JSON.stringify(value)],
  };
}
