import type { NounSource } from '@wortfarbe/dictionary';
import type { Gender } from '@wortfarbe/german-grammar';

export const QUIZ_LENGTHS = [10, 20, 50] as const;

/** The sources that Quiz Setup offers as a choice. */
export const SETUP_SOURCE_KINDS = ['all', 'cefr', 'category', 'favourites', 'recent'] as const;
export type SetupSourceKind = (typeof SETUP_SOURCE_KINDS)[number];

/** A source from Quiz Setup needs this many nouns. Review, most missed and retry need one. */
export const MIN_SOURCE_NOUN_COUNT = 4;

export type QuizSource =
  | NounSource
  | { kind: 'favourites' | 'recent' | 'review' | 'mostMissed' }
  | { kind: 'retry'; entryIds: number[] };

export interface QuizAnswer {
  entryId: number;
  chosen: Gender;
  isCorrect: boolean;
  answeredAt: number;
}

export interface QuizOrigin {
  source: QuizSource['kind'];
  /** The level or the category slug. */
  sourceValue: string | null;
}

export interface Quiz extends QuizOrigin {
  id: string;
  startedAt: number;
  questionIds: number[];
  /** `answers[n]` answers `questionIds[n]`. */
  answers: QuizAnswer[];
}
