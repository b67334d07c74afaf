import type { UserScope } from './userScope';

const MOST_MISSED_COUNT = 20;

const IS_ASKABLE = `(needs_star = 0 OR EXISTS (
  SELECT 1 FROM favourites
  WHERE favourites.owner_id = noun_progress.owner_id AND favourites.entry_id = noun_progress.entry_id AND is_deleted = 0))`;

const FROM_DUE_NOUNS = `FROM noun_progress WHERE owner_id = ? AND due_at <= ? AND ${IS_ASKABLE}`;

export async function countDueNouns(
  { database, ownerId }: UserScope,
  nowMs: number,
): Promise<number> {
  const [row] = await database.query<{ dueCount: number }>(
    `SELECT count(*) AS dueCount ${FROM_DUE_NOUNS}`,
    [ownerId, nowMs],
  );
  return row?.dueCount ?? 0;
}

/** Most overdue first. */
export async function listDueNounIds(
  { database, ownerId }: UserScope,
  nowMs: number,
  limit: number,
): Promise<number[]> {
  const rows = await database.query<{ entryId: number }>(
    `SELECT entry_id AS entryId ${FROM_DUE_NOUNS} ORDER BY due_at LIMIT ?`,
    [ownerId, nowMs, limit],
  );
  return rows.map((row) => row.entryId);
}

interface MissedNoun {
  entryId: number;
  missCount: number;
}

export function listMostMissedNouns({ database, ownerId }: UserScope): Promise<MissedNoun[]> {
  return database.query<MissedNoun>(
    `SELECT entry_id AS entryId, miss_count AS missCount FROM noun_progress
     WHERE owner_id = ? AND miss_count > 0 AND ${IS_ASKABLE}
     ORDER BY miss_count DESC, answer_count LIMIT ${MOST_MISSED_COUNT}`,
    [ownerId],
  );
}
