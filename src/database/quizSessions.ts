import type { SqlStatement } from '@wortfarbe/dictionary';
import type { Quiz, QuizAnswer } from '../quiz/types';
import { countScore } from '../utils/score';
import type { UserScope } from './userScope';

const IS_ACTIVE_SESSION = `owner_id = ? AND id = ? AND status = 'active'`;

function buildAbandonStatement(ownerId: string, nowMs: number): SqlStatement {
  return {
    sql: `UPDATE quiz_sessions SET status = 'abandoned', ended_at = ?, question_ids = NULL
          WHERE owner_id = ? AND status = 'active'`,
    parameters: [nowMs, ownerId],
  };
}

export function abandonActiveQuiz({ database, ownerId }: UserScope, nowMs: number): Promise<void> {
  return database.executeBatch([buildAbandonStatement(ownerId, nowMs)]);
}

/** An owner has at most one active quiz, so an earlier one is abandoned. */
export function insertQuiz({ database, ownerId }: UserScope, quiz: Quiz): Promise<void> {
  return database.executeBatch([
    buildAbandonStatement(ownerId, quiz.startedAt),
    {
      sql: `INSERT INTO quiz_sessions
              (owner_id, id, source, source_value, length, started_at, question_ids, correct_count, answered_count, status)
            VALUES (?, ?, ?, ?, ?, ?, ?, 0, 0, 'active')`,
      parameters: [
        ownerId,
        quiz.id,
        quiz.source,
        quiz.sourceValue,
        quiz.questionIds.length,
        quiz.startedAt,
        JSON.stringify(quiz.questionIds),
      ],
    },
  ]);
}

/** Saves every answer that is not stored yet, so one call also repairs an earlier failed one. */
export function saveQuizAnswers({ database, ownerId }: UserScope, quiz: Quiz): Promise<void> {
  const { correctCount, answerCount } = countScore(quiz.answers);
  const isComplete = answerCount === quiz.questionIds.length;
  return database.executeBatch([
    ...quiz.answers.map((answer, position) => ({
      sql: `INSERT OR IGNORE INTO quiz_answers (owner_id, session_id, position, entry_id, chosen, is_correct, answered_at)
            SELECT owner_id, id, ?, ?, ?, ?, ? FROM quiz_sessions WHERE ${IS_ACTIVE_SESSION}`,
      parameters: [
        position,
        answer.entryId,
        answer.chosen,
        Number(answer.isCorrect),
        answer.answeredAt,
        ownerId,
        quiz.id,
      ],
    })),
    {
      sql: `UPDATE quiz_sessions SET correct_count = ?, answered_count = ?, length = ?, status = ?, ended_at = ?, question_ids = ?
            WHERE ${IS_ACTIVE_SESSION}`,
      parameters: [
        correctCount,
        answerCount,
        quiz.questionIds.length,
        ...(isComplete
          ? ['completed', quiz.answers.at(-1)?.answeredAt ?? quiz.startedAt, null]
          : ['active', null, JSON.stringify(quiz.questionIds)]),
        ownerId,
        quiz.id,
      ],
    },
  ]);
}

export async function loadActiveQuiz({ database, ownerId }: UserScope): Promise<Quiz | null> {
  const [session] = await database.query<
    Omit<Quiz, 'questionIds' | 'answers'> & { questionIds: string }
  >(
    `SELECT id, source, source_value AS sourceValue, started_at AS startedAt, question_ids AS questionIds
     FROM quiz_sessions WHERE owner_id = ? AND status = 'active'`,
    [ownerId],
  );
  if (!session) {
    return null;
  }
  const answers = await database.query<Omit<QuizAnswer, 'isCorrect'> & { isCorrect: number }>(
    `SELECT entry_id AS entryId, chosen, is_correct AS isCorrect, answered_at AS answeredAt
     FROM quiz_answers WHERE owner_id = ? AND session_id = ? ORDER BY position`,
    [ownerId, session.id],
  );
  return {
    ...session,
    questionIds: JSON.parse(session.questionIds) as number[],
    answers: answers.map((answer) => ({ ...answer, isCorrect: answer.isCorrect === 1 })),
  };
}

/** Finished sessions become tombstones, which sync. The active one never left this device. */
export function resetQuizHistory({ database, ownerId }: UserScope): Promise<void> {
  return database.executeBatch(
    [
      `DELETE FROM quiz_sessions WHERE owner_id = ? AND status = 'active'`,
      'UPDATE quiz_sessions SET is_deleted = 1, is_synced = 0 WHERE owner_id = ? AND is_deleted = 0',
      'DELETE FROM quiz_answers WHERE owner_id = ?',
      'DELETE FROM noun_progress WHERE owner_id = ?',
      'DELETE FROM stale_nouns WHERE owner_id = ?',
    ].map((sql) => ({ sql, parameters: [ownerId] })),
  );
}
