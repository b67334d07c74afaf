import {
  MAX_FAVOURITES_PER_PAGE,
  MAX_QUIZ_SESSIONS_PER_PAGE,
  type Changes,
  type FavouriteRecord,
  type PullResult,
  type PushResult,
  type QuizSessionRecord,
} from '@wortfarbe/api-client';
import { ErrorResponse } from './ErrorResponse';

export interface PageLimits {
  favourites: number;
  quizSessions: number;
}

export const API_PAGE_LIMITS: PageLimits = {
  favourites: MAX_FAVOURITES_PER_PAGE,
  quizSessions: MAX_QUIZ_SESSIONS_PER_PAGE,
};

type Change = { changeMs: number } & (
  | { kind: 'favourites'; record: FavouriteRecord }
  | { kind: 'quizSessions'; record: QuizSessionRecord }
);

function isValidFavourite({ entryId, updatedAt }: FavouriteRecord): boolean {
  return entryId >= 1 && entryId <= 999_999 && updatedAt >= 0;
}

function isValidQuizSession({ content }: QuizSessionRecord): boolean {
  return (
    content === null ||
    (['completed', 'abandoned'].includes(content.status) &&
      content.answers.length <= Math.min(content.length, 50))
  );
}

function listRejections<Item>(
  records: Item[],
  isValid: (record: Item) => boolean,
): PushResult['rejectedFavourites'] {
  return records.flatMap((record, index) =>
    isValid(record) ? [] : [{ index, message: 'Invalid record' }],
  );
}

export function supersedesFavourite(incoming: FavouriteRecord, stored: FavouriteRecord): boolean {
  const difference =
    incoming.updatedAt - stored.updatedAt ||
    Number(stored.deleted) - Number(incoming.deleted) ||
    incoming.addedAt - stored.addedAt;
  return difference > 0;
}

/** One user's records. */
export class RecordStore {
  readonly favourites = new Map<number, Change & { kind: 'favourites' }>();
  readonly quizSessions = new Map<string, Change & { kind: 'quizSessions' }>();
  lastChangeMs = 0;

  push({ favourites, quizSessions }: Changes, nowMs: number): PushResult {
    if (
      favourites.length > API_PAGE_LIMITS.favourites ||
      quizSessions.length > API_PAGE_LIMITS.quizSessions
    ) {
      throw new ErrorResponse(400, 'invalid_request');
    }
    const issueChangeMs = () => (this.lastChangeMs = Math.max(nowMs, this.lastChangeMs + 1));
    for (const record of favourites.filter(isValidFavourite)) {
      const stored = this.favourites.get(record.entryId);
      if (!stored || supersedesFavourite(record, stored.record)) {
        this.favourites.set(record.entryId, {
          kind: 'favourites',
          record,
          changeMs: issueChangeMs(),
        });
      }
    }
    for (const record of quizSessions.filter(isValidQuizSession)) {
      const stored = this.quizSessions.get(record.id);
      if (!stored || (record.content === null && stored.record.content !== null)) {
        this.quizSessions.set(record.id, {
          kind: 'quizSessions',
          record,
          changeMs: issueChangeMs(),
        });
      }
    }
    return {
      serverTime: nowMs,
      rejectedFavourites: listRejections(favourites, isValidFavourite),
      rejectedQuizSessions: listRejections(quizSessions, isValidQuizSession),
    };
  }

  pull(since: number, limits: PageLimits, nowMs: number): PullResult {
    const changes = [...this.favourites.values(), ...this.quizSessions.values()]
      .filter((change) => change.changeMs > since)
      .sort((first, second) => first.changeMs - second.changeMs);
    const page: PullResult = {
      favourites: [],
      quizSessions: [],
      nextSince: since,
      hasMore: false,
      serverTime: nowMs,
    };
    for (const { kind, record, changeMs } of changes) {
      const records: unknown[] = page[kind];
      if (records.length === limits[kind]) {
        return { ...page, hasMore: true };
      }
      records.push(record);
      page.nextSince = changeMs;
    }
    return { ...page, nextSince: this.lastChangeMs };
  }
}
