import { useAppSelector } from '../store/hooks';
import type { ActiveQuiz } from '../store/quizSlice';

/** For the screens that `useStartQuiz` opens after it has loaded a quiz. */
export function useLoadedQuiz(): ActiveQuiz {
  const activeQuiz = useAppSelector((state) => state.quiz);
  if (activeQuiz === null) {
    throw new Error('state.quiz is null; expected quizLoaded before the screen opened');
  }
  return activeQuiz;
}
