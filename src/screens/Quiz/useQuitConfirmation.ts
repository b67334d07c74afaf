import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { abandonActiveQuiz, saveQuizAnswers } from '../../database/quizSessions';
import { useLoadedQuiz } from '../../hooks/useLoadedQuiz';
import { useUserMutation } from '../../hooks/useUserData';

interface QuitConfirmation {
  isOpen: boolean;
  confirm: () => void;
  cancel: () => void;
}

/** Intercepts the close button and Android's back button while `hasOpenQuestions`. */
export function useQuitConfirmation(hasOpenQuestions: boolean): QuitConfirmation {
  const navigation = useNavigation();
  const { quiz } = useLoadedQuiz();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { mutate: abandonQuiz } = useUserMutation(async ({ scope, nowMs }) => {
    await saveQuizAnswers(scope, quiz);
    await abandonActiveQuiz(scope, nowMs);
  });
  usePreventRemove(hasOpenQuestions, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    if (blockedAction) {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  return {
    isOpen: blockedAction !== null,
    confirm: () => abandonQuiz(undefined, { onSettled: leaveScreen }),
    cancel: () => setBlockedAction(null),
  };
}
