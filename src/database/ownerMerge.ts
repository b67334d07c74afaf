import type { SqlStatement } from '@wortfarbe/dictionary';
import { buildUpdatedAtSql } from './serverClock';
import type { UserScope } from './userScope';

/** quiz_answers comes before the tables that its triggers write. */
const OWNED_TABLES = [
  'favourites',
  'lookups',
  'quiz_sessions',
  'quiz_answers',
  'noun_progress',
  'stale_nouns',
  'sync_states',
];

export interface OwnerContents {
  favouriteCount: number;
  quizCount: number;
}

export async function countOwnerContents({ database, ownerId }: UserScope): Promise<OwnerContents> {
  const [contents] = await database.query<OwnerContents>(
    `SELECT (SELECT count(*) FROM favourites WHERE owner_id = ? AND is_deleted = 0) AS favouriteCount,
            (SELECT count(*) FROM quiz_sessions WHERE owner_id = ? AND is_deleted = 0) AS quizCount`,
    [ownerId, ownerId],
  );
  return contents ?? { favouriteCount: 0, quizCount: 0 };
}

/** Copies stars, lookups and quiz sessions, but no tombstone, so that the result is a union. */
export function buildCopyStatements(
  sourceId: string,
  targetId: string,
  nowMs: number,
): SqlStatement[] {
  const activeSourceSession = `SELECT id FROM quiz_sessions WHERE owner_id = ? AND status = 'active'`;
  return [
    {
      sql: `INSERT OR REPLACE INTO favourites (owner_id, entry_id, added_at, updated_at, is_deleted, is_synced)
            SELECT ?, source.entry_id, CASE target.is_deleted WHEN 0 THEN target.added_at ELSE source.added_at END,
                   ${buildUpdatedAtSql('target.updated_at')}, 0, 0
            FROM favourites AS source
            LEFT JOIN favourites AS target ON target.owner_id = ? AND target.entry_id = source.entry_id
            WHERE source.owner_id = ? AND source.is_deleted = 0`,
      parameters: [targetId, nowMs, targetId, sourceId],
    },
    {
      sql: 'INSERT OR REPLACE INTO lookups (owner_id, entry_id) SELECT ?, entry_id FROM lookups WHERE owner_id = ? ORDER BY id',
      parameters: [targetId, sourceId],
    },
    // An owner has at most one active quiz, and the source's may be on screen.
    {
      sql: `UPDATE quiz_sessions SET status = 'abandoned', ended_at = ?, question_ids = NULL
            WHERE owner_id = ? AND status = 'active' AND EXISTS (${activeSourceSession})`,
      parameters: [nowMs, targetId, sourceId],
    },
    {
      sql: `INSERT INTO quiz_answers (owner_id, session_id, position, entry_id, chosen, is_correct, answered_at)
            SELECT ?, session_id, position, entry_id, chosen, is_correct, answered_at FROM quiz_answers
            WHERE owner_id = ? AND session_id NOT IN (SELECT id FROM quiz_sessions WHERE owner_id = ?)`,
      parameters: [targetId, sourceId, targetId],
    },
    {
      sql: `INSERT OR IGNORE INTO quiz_sessions (owner_id, id, source, source_value, length, correct_count,
              answered_count, status, started_at, ended_at, question_ids)
            SELECT ?, id, source, source_value, length, correct_count,
              answered_count, status, started_at, ended_at, question_ids
            FROM quiz_sessions WHERE owner_id = ? AND is_deleted = 0`,
      parameters: [targetId, sourceId],
    },
    // The active quiz moves: two copies could end with different answers under one id.
    {
      sql: `DELETE FROM quiz_answers WHERE owner_id = ? AND session_id IN (${activeSourceSession})`,
      parameters: [sourceId, sourceId],
    },
    {
      sql: `DELETE FROM quiz_sessions WHERE owner_id = ? AND status = 'active'`,
      parameters: [sourceId],
    },
  ];
}

export function buildDeleteOwnerStatements(ownerId: string): SqlStatement[] {
  return OWNED_TABLES.map((table) => ({
    sql: `DELETE FROM ${table} WHERE owner_id = ?`,
    parameters: [ownerId],
  }));
}
