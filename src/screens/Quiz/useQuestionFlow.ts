import { useQuery } from '@tanstack/react-query';
import type { Gender } from '@wortfarbe/german-grammar';
import { useEffect } from 'react';
import { saveQuizAnswers } from '../../database/quizSessions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSetting } from '../../hooks/useSettings';
import { useUserMutation } from '../../hooks/useUserData';
import type { Quiz, QuizAnswer } from '../../quiz/types';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { questionAdvanced, questionAnswered } from '../../store/quizSlice';

const ADVANCE_DELAY_MS = 1200;
/** Taps are ignored for this long after a question or its answer appears, which absorbs a double tap. */
const INPUT_LOCK_MS = 300;

interface QuestionFlow {
  isInputLocked: boolean;
  chooseGender: (gender: Gender) => void;
  advance: () => void;
}

export function useQuestionFlow(
  nounId: number,
  answer: QuizAnswer | undefined,
  isPaused: boolean,
): QuestionFlow {
  const store = useAppStore();
  const services = useServices();
  const waitsAfterMistake = useSetting('waitsAfterMistake');
  const { mutate: saveAnswers } = useUserMutation(({ scope }, quiz: Quiz) =>
    saveQuizAnswers(scope, quiz),
  );
  const { data: hasScreenReader } = useQuery({
    queryKey: ['hasScreenReader', nounId],
    queryFn: () => services.isScreenReaderEnabled(),
  });

  const step = `${nounId}:${answer ? 'answered' : 'asked'}`;
  const isInputLocked = useDebouncedValue(step, INPUT_LOCK_MS, '') !== step;

  const advancesByItself =
    answer !== undefined &&
    !isPaused &&
    !hasScreenReader &&
    (answer.isCorrect || !waitsAfterMistake);
  useEffect(() => {
    if (advancesByItself) {
      const timer = setTimeout(() => store.dispatch(questionAdvanced()), ADVANCE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [advancesByItself, store]);

  function chooseGender(chosen: Gender): void {
    store.dispatch(questionAnswered({ chosen, answeredAt: Date.now() }));
    const quiz = store.getState().quiz?.quiz;
    if (quiz) {
      services.haptics.trigger(quiz.answers.at(-1)?.isCorrect ? 'success' : 'error');
      saveAnswers(quiz);
    }
  }

  return { isInputLocked, chooseGender, advance: () => store.dispatch(questionAdvanced()) };
}
