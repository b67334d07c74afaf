import type { FavouriteRecord, PullResult, QuizContent } from '@wortfarbe/api-client';
import type { SqlStatement } from '@wortfarbe/dictionary';
import { buildSyncStateStatements, type ClockReading } from './syncState';
import type { UserScope } from './userScope';

const SESSION_COLUMNS = `owner_id, id, source, source_value, length, correct_count, answered_count,
  status, started_at, ended_at, is_deleted, is_synced`;

/** The server's comparison: the later `updatedAt` wins, then the star, then the later `addedAt`. */
function buildFavouriteStatement(
  ownerId: string,
  { entryId, addedAt, updatedAt, deleted }: FavouriteRecord,
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO favourites (owner_id, entry_id, added_at, updated_at, is_deleted, is_synced)
          SELECT remote.*, 1
          FROM (SELECT ? AS owner_id, ? AS entry_id, ? AS added_at, ? AS updated_at, ? AS is_deleted) AS remote
          LEFT JOIN favourites AS local USING (owner_id, entry_id)
          WHERE CASE
            WHEN local.updated_at IS NULL THEN 1
            WHEN remote.updated_at != local.updated_at THEN remote.updated_at > local.updated_at
            WHEN remote.is_deleted != local.is_deleted THEN local.is_deleted
            ELSE remote.added_at >= local.added_at
          END`,
    parameters: [ownerId, entryId, addedAt, updatedAt, Number(deleted)],
  };
}

function buildTombstoneStatements(ownerId: string, id: string): SqlStatement[] {
  return [
    'DELETE FROM quiz_answers WHERE owner_id = ? AND session_id = ?',
    `INSERT OR REPLACE INTO quiz_sessions (${SESSION_COLUMNS}) VALUES (?, ?, 'all', NULL, 0, 0, 0, 'abandoned', 0, 0, 1, 1)`,
  ].map((sql) => ({ sql, parameters: [ownerId, id] }));
}

/** Does nothing if the session exists: it is immutable, and a local tombstone is final. */
function buildSessionStatements(ownerId: string, id: string, content: QuizContent): SqlStatement[] {
  const { source, sourceValue, length, status, startedAt, endedAt, answers } = content;
  const correctCount = answers.filter((answer) => answer.correct).length;
  const answersStatement = {
    sql: `INSERT INTO quiz_answers (owner_id, session_id, position, entry_id, chosen, is_correct, answered_at)
          SELECT ?, ?, * FROM (VALUES ${answers.map(() => '(?, ?, ?, ?, ?)').join(', ')})
          WHERE NOT EXISTS (SELECT 1 FROM quiz_sessions WHERE owner_id = ? AND id = ?)`,
    parameters: [
      ownerId,
      id,
      ...answers.flatMap(({ entryId, chosen, correct, at }, position) => [
        position,
        entryId,
        chosen,
        Number(correct),
        at,
      ]),
      ownerId,
      id,
    ],
  };
  const sessionStatement = {
    sql: `INSERT OR IGNORE INTO quiz_sessions (${SESSION_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0, 1)`,
    parameters: [
      ownerId,
      id,
      source,
      sourceValue,
      length,
      correctCount,
      answers.length,
      status,
      startedAt,
      endedAt,
    ],
  };
  return answers.length > 0 ? [answersStatement, sessionStatement] : [sessionStatement];
}

/** Stores a page and advances the cursor, in one transaction. */
export function savePulledPage(
  { database, ownerId }: UserScope,
  page: PullResult,
  clock: ClockReading,
): Promise<void> {
  return database.executeBatch([
    ...page.favourites.map((favourite) => buildFavouriteStatement(ownerId, favourite)),
    ...page.quizSessions.flatMap(({ id, content }) =>
      content
        ? buildSessionStatements(ownerId, id, content)
        : buildTombstoneStatements(ownerId, id),
    ),
    ...buildSyncStateStatements(ownerId, clock, page.nextSince),
  ]);
}
