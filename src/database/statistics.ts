import type { CefrLevel } from '@wortfarbe/dictionary';
import type { Gender } from '@wortfarbe/german-grammar';
import type { QuizOrigin } from '../quiz/types';
import type { Score } from '../utils/score';
import type { UserScope } from './userScope';

const RECENT_SESSION_COUNT = 10;

interface GroupScore extends Score {
  gender: Gender;
  level: CefrLevel;
}

export interface DayScore extends Score {
  /** Days since 1970-01-01 in the local calendar. */
  dayNumber: number;
}

export interface SessionSummary extends Score, QuizOrigin {
  id: string;
  status: 'completed' | 'abandoned';
  startedAt: number;
}

export function listGroupScores({ database, ownerId }: UserScope): Promise<GroupScore[]> {
  return database.query<GroupScore>(
    `SELECT gender, level, sum(answer_count) AS answerCount, sum(answer_count - miss_count) AS correctCount
     FROM noun_progress WHERE owner_id = ? GROUP BY gender, level`,
    [ownerId],
  );
}

/** Oldest first. */
export function listDayScores({ database, ownerId }: UserScope): Promise<DayScore[]> {
  return database.query<DayScore>(
    `SELECT strftime('%s', period_start / 1000, 'unixepoch', 'localtime') / 86400 AS dayNumber,
            sum(answer_count) AS answerCount, sum(correct_count) AS correctCount
     FROM answer_periods WHERE owner_id = ? GROUP BY dayNumber ORDER BY dayNumber`,
    [ownerId],
  );
}

/** Newest first. A session that was quit before its first answer has no score and is left out. */
export function listRecentSessions({ database, ownerId }: UserScope): Promise<SessionSummary[]> {
  return database.query<SessionSummary>(
    `SELECT id, source, source_value AS sourceValue, status, started_at AS startedAt,
            answered_count AS answerCount, correct_count AS correctCount
     FROM quiz_sessions WHERE owner_id = ? AND is_deleted = 0 AND status != 'active' AND answered_count > 0
     ORDER BY started_at DESC LIMIT ${RECENT_SESSION_COUNT}`,
    [ownerId],
  );
}
