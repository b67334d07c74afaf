import type { FavouriteRecord, QuizContent, QuizSessionRecord } from '@wortfarbe/api-client';

export function buildFavourite(
  entryId: number,
  overrides: Partial<FavouriteRecord> = {},
): FavouriteRecord {
  return { entryId, addedAt: 100, updatedAt: 100, deleted: false, ...overrides };
}

export function buildSessionId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildQuizSession(
  index: number,
  overrides: Partial<QuizContent> = {},
): QuizSessionRecord {
  return {
    id: buildSessionId(index),
    content: {
      source: 'cefr',
      sourceValue: 'A1',
      length: 10,
      status: 'abandoned',
      startedAt: 100,
      endedAt: 200,
      answers: [{ entryId: 7, chosen: 'm', correct: true, at: 150 }],
      ...overrides,
    },
  };
}

export function createRange(start: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index);
}
