import type { UseQueryResult } from '@tanstack/react-query';
import { loadActiveQuiz } from '../database/quizSessions';
import type { Quiz } from '../quiz/types';
import { useUserQuery } from './useUserData';

/** Reads the stored quiz that was neither finished nor quit. */
export function useStoredQuiz(): UseQueryResult<Quiz | null> {
  return useUserQuery(['storedQuiz'], ({ scope }) => loadActiveQuiz(scope));
}
