import { MAX_FAVOURITES_PER_PAGE, MAX_QUIZ_SESSIONS_PER_PAGE } from '@wortfarbe/api-client';
import {
  listPendingFavourites,
  listPendingQuizSessions,
  markChangesSynced,
} from '../database/pendingChanges';
import type { SyncContext, SyncResult } from './types';

function omitRejected<Item>(records: Item[], rejections: { index: number }[]): Item[] {
  const rejectedIndexes = new Set(rejections.map((rejection) => rejection.index));
  return records.filter((_record, index) => !rejectedIndexes.has(index));
}

/** Pages by key, so that a rejected record is sent once and never blocks those behind it. */
export async function pushPendingChanges({
  client,
  scope,
  getNowMs,
}: SyncContext): Promise<SyncResult> {
  let lastEntryId = Number.MIN_SAFE_INTEGER;
  let lastSessionId = '';
  let rejectedCount = 0;
  for (;;) {
    const favourites = await listPendingFavourites(scope, lastEntryId, MAX_FAVOURITES_PER_PAGE);
    const quizSessions = await listPendingQuizSessions(
      scope,
      lastSessionId,
      MAX_QUIZ_SESSIONS_PER_PAGE,
    );
    if (favourites.length === 0 && quizSessions.length === 0) {
      return { rejectedCount };
    }
    const { serverTime, rejectedFavourites, rejectedQuizSessions } = await client.pushChanges({
      favourites,
      quizSessions,
    });
    const acceptedChanges = {
      favourites: omitRejected(favourites, rejectedFavourites),
      quizSessions: omitRejected(quizSessions, rejectedQuizSessions),
    };
    await markChangesSynced(scope, acceptedChanges, {
      serverTimeMs: serverTime,
      deviceTimeMs: getNowMs(),
    });
    rejectedCount += rejectedFavourites.length + rejectedQuizSessions.length;
    lastEntryId = favourites.at(-1)?.entryId ?? lastEntryId;
    lastSessionId = quizSessions.at(-1)?.id ?? lastSessionId;
  }
}
