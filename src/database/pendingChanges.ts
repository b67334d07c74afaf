import type {
  Changes,
  FavouriteRecord,
  QuizContent,
  QuizSessionRecord,
} from '@wortfarbe/api-client';
import { buildSyncStateStatements, type ClockReading } from './syncState';
import type { UserScope } from './userScope';

const IS_PENDING_FAVOURITE = 'owner_id = ? AND is_synced = 0';
const IS_PENDING_SESSION = `owner_id = ? AND is_synced = 0 AND status != 'active'`;

type Answer = QuizContent['answers'][number];
type FavouriteRow = Omit<FavouriteRecord, 'deleted'> & { isDeleted: number };
type SessionAnswerRow = Omit<QuizContent, 'answers'> &
  Omit<Answer, 'correct'> & { id: string; isDeleted: number; isCorrect: number | null };

export async function countPendingChanges({ database, ownerId }: UserScope): Promise<number> {
  const [row] = await database.query<{ changeCount: number }>(
    `SELECT (SELECT count(*) FROM favourites WHERE ${IS_PENDING_FAVOURITE}) +
            (SELECT count(*) FROM quiz_sessions WHERE ${IS_PENDING_SESSION}) AS changeCount`,
    [ownerId, ownerId],
  );
  return row?.changeCount ?? 0;
}

export async function listPendingFavourites(
  { database, ownerId }: UserScope,
  afterEntryId: number,
  limit: number,
): Promise<FavouriteRecord[]> {
  const rows = await database.query<FavouriteRow>(
    `SELECT entry_id AS entryId, added_at AS addedAt, updated_at AS updatedAt, is_deleted AS isDeleted
     FROM favourites WHERE ${IS_PENDING_FAVOURITE} AND entry_id > ? ORDER BY entry_id LIMIT ${limit}`,
    [ownerId, afterEntryId],
  );
  return rows.map(({ isDeleted, ...favourite }) => ({ ...favourite, deleted: isDeleted === 1 }));
}

/** One statement, so that a concurrent reset cannot separate a session from its answers. */
export async function listPendingQuizSessions(
  { database, ownerId }: UserScope,
  afterId: string,
  limit: number,
): Promise<QuizSessionRecord[]> {
  const rows = await database.query<SessionAnswerRow>(
    `SELECT id, is_deleted AS isDeleted, source, source_value AS sourceValue, length, status,
            started_at AS startedAt, ended_at AS endedAt,
            entry_id AS entryId, chosen, is_correct AS isCorrect, answered_at AS at
     FROM (SELECT * FROM quiz_sessions WHERE ${IS_PENDING_SESSION} AND id > ? ORDER BY id LIMIT ${limit}) AS session
     LEFT JOIN quiz_answers AS answer ON answer.owner_id = session.owner_id AND answer.session_id = session.id
     ORDER BY id, position`,
    [ownerId, afterId],
  );
  const sessionsById = new Map<string, QuizSessionRecord>();
  for (const { id, isDeleted, entryId, chosen, isCorrect, at, ...content } of rows) {
    const session: QuizSessionRecord = sessionsById.get(id) ?? {
      id,
      content: isDeleted ? null : { ...content, answers: [] },
    };
    sessionsById.set(id, session);
    if (isCorrect !== null) {
      session.content?.answers.push({ entryId, chosen, correct: isCorrect === 1, at });
    }
  }
  return [...sessionsById.values()];
}

/** A row that was edited after it was sent stays pending. */
export function markChangesSynced(
  { database, ownerId }: UserScope,
  { favourites, quizSessions }: Changes,
  clock: ClockReading,
): Promise<void> {
  return database.executeBatch([
    ...favourites.map(({ entryId, addedAt, updatedAt, deleted }) => ({
      sql: `UPDATE favourites SET is_synced = 1
            WHERE owner_id = ? AND entry_id = ? AND added_at = ? AND updated_at = ? AND is_deleted = ?`,
      parameters: [ownerId, entryId, addedAt, updatedAt, Number(deleted)],
    })),
    ...quizSessions.map(({ id, content }) => ({
      sql: 'UPDATE quiz_sessions SET is_synced = 1 WHERE owner_id = ? AND id = ? AND is_deleted = ?',
      parameters: [ownerId, id, Number(content === null)],
    })),
    ...buildSyncStateStatements(ownerId, clock),
  ]);
}
