import type { UserScope } from './userScope';

const MAX_LOOKUP_COUNT = 20;

/** Most recent first. */
export async function listLookupIds({ database, ownerId }: UserScope): Promise<number[]> {
  const rows = await database.query<{ entryId: number }>(
    `SELECT entry_id AS entryId FROM lookups WHERE owner_id = ? ORDER BY id DESC LIMIT ${MAX_LOOKUP_COUNT}`,
    [ownerId],
  );
  return rows.map((row) => row.entryId);
}

export function recordLookup({ database, ownerId }: UserScope, entryId: number): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO lookups (owner_id, entry_id) VALUES (?, ?)',
      parameters: [ownerId, entryId],
    },
    {
      sql: `DELETE FROM lookups WHERE owner_id = ? AND id NOT IN
            (SELECT id FROM lookups WHERE owner_id = ? ORDER BY id DESC LIMIT ${MAX_LOOKUP_COUNT})`,
      parameters: [ownerId, ownerId],
    },
  ]);
}

export function clearLookups({ database, ownerId }: UserScope): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM lookups WHERE owner_id = ?', parameters: [ownerId] },
  ]);
}
