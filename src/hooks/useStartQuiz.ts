import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';
import type { AppNavigation } from '../navigation/types';
import { createQuiz, resumeQuiz, type LoadedQuiz } from '../quiz/quizLifecycle';
import type { Quiz, QuizSource } from '../quiz/types';
import { useAppDispatch } from '../store/hooks';
import { quizLoaded } from '../store/quizSlice';
import { useUserMutation } from './useUserData';

type QuizRequest = { source: QuizSource; length: number } | { storedQuiz: Quiz };

/** Returns a function that creates or resumes a quiz and opens it. */
export function useStartQuiz(): (request: QuizRequest) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  const route = useRoute();
  const showToast = useShowToast();

  function openQuiz(loadedQuiz: LoadedQuiz | null): void {
    if (loadedQuiz === null) {
      showToast({ message: t('quiz.setup.nothingToAsk') });
      return;
    }
    dispatch(quizLoaded(loadedQuiz));
    if (route.name === 'Results') {
      navigation.replace('Quiz');
    } else {
      navigation.navigate('Quiz');
    }
  }

  const { mutate, isPending } = useUserMutation(async (context, request: QuizRequest) =>
    openQuiz(
      'storedQuiz' in request
        ? await resumeQuiz(context, request.storedQuiz)
        : await createQuiz(context, request.source, request.length),
    ),
  );

  return (request) => {
    if (!isPending) {
      mutate(request);
    }
  };
}
