import {
  CEFR_LEVELS,
  loadEntrySummaries,
  type CefrLevel,
  type Database,
  type EntrySummary,
  type Language,
} from '@wortfarbe/dictionary';
import { GENDERS, type Gender } from '@wortfarbe/german-grammar';
import { listMostMissedNouns } from '../database/nounProgress';
import {
  listDayScores,
  listGroupScores,
  listRecentSessions,
  type DayScore,
  type SessionSummary,
} from '../database/statistics';
import type { UserScope } from '../database/userScope';
import { countStreakDays, getLocalDayNumber } from '../utils/calendarDays';
import { sumScores, type Score } from '../utils/score';

const TREND_DAY_COUNT = 30;

export interface Statistics {
  total: Score;
  streakDayCount: number;
  byGender: (Score & { gender: Gender })[];
  /** Only the levels that have answers. */
  byLevel: (Score & { level: CefrLevel })[];
  /** The latest days with answers, oldest first. */
  byDay: DayScore[];
  recentSessions: SessionSummary[];
  mostMissed: (EntrySummary & { missCount: number })[];
}

export async function loadStatistics(
  scope: UserScope,
  dictionary: Database,
  language: Language,
  nowMs: number,
): Promise<Statistics> {
  const [groups, days, recentSessions, missedNouns] = await Promise.all([
    listGroupScores(scope),
    listDayScores(scope),
    listRecentSessions(scope),
    listMostMissedNouns(scope),
  ]);
  const missCounts = new Map(missedNouns.map((noun) => [noun.entryId, noun.missCount]));
  const missedEntries = await loadEntrySummaries(dictionary, [...missCounts.keys()], language);
  return {
    total: sumScores(days),
    streakDayCount: countStreakDays(
      days.map((day) => day.dayNumber),
      getLocalDayNumber(nowMs),
    ),
    byGender: GENDERS.map((gender) => ({
      gender,
      ...sumScores(groups.filter((group) => group.gender === gender)),
    })),
    byLevel: CEFR_LEVELS.map((level) => ({
      level,
      ...sumScores(groups.filter((group) => group.level === level)),
    })).filter((score) => score.answerCount > 0),
    byDay: days.slice(-TREND_DAY_COUNT),
    recentSessions,
    mostMissed: missedEntries.map((entry) => ({
      ...entry,
      missCount: missCounts.get(entry.id) ?? 0,
    })),
  };
}
