import { buildUpdatedAtSql } from './serverClock';
import type { UserScope } from './userScope';

interface Favourite {
  entryId: number;
  addedAt: number;
}

/** Most recently added first. */
export function listFavourites({ database, ownerId }: UserScope): Promise<Favourite[]> {
  return database.query<Favourite>(
    `SELECT entry_id AS entryId, added_at AS addedAt FROM favourites
     WHERE owner_id = ? AND is_deleted = 0 ORDER BY added_at DESC, entry_id`,
    [ownerId],
  );
}

/** In no particular order. The ids arrive as one value, since each row is costly on a phone. */
export async function listFavouriteIds({ database, ownerId }: UserScope): Promise<number[]> {
  const [row] = await database.query<{ ids: string | null }>(
    'SELECT group_concat(entry_id) AS ids FROM favourites WHERE owner_id = ? AND is_deleted = 0',
    [ownerId],
  );
  return row?.ids?.split(',').map(Number) ?? [];
}

export async function isFavourite(
  { database, ownerId }: UserScope,
  entryId: number,
): Promise<boolean> {
  const rows = await database.query(
    'SELECT 1 FROM favourites WHERE owner_id = ? AND entry_id = ? AND is_deleted = 0',
    [ownerId, entryId],
  );
  return rows.length > 0;
}

export interface FavouriteChange {
  entryId: number;
  isStarred: boolean;
  /** Restores the position of a favourite whose removal is undone. */
  addedAt?: number;
}

/** A removal leaves a tombstone. `updated_at` always grows, even if the clock went back. */
export function setFavourite(
  { database, ownerId }: UserScope,
  { entryId, isStarred, addedAt }: FavouriteChange,
  nowMs: number,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO favourites (owner_id, entry_id, added_at, is_deleted, updated_at, is_synced)
            SELECT ?, ?, ?, ?, ${buildUpdatedAtSql('max(updated_at)')}, 0
            FROM favourites WHERE owner_id = ? AND entry_id = ?`,
      parameters: [ownerId, entryId, addedAt ?? nowMs, isStarred ? 0 : 1, nowMs, ownerId, entryId],
    },
  ]);
}
