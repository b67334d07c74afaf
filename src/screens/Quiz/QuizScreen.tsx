import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { useLoadedQuiz } from '../../hooks/useLoadedQuiz';
import type { ScreenProps } from '../../navigation/types';
import { Question } from './Question';
import { QuizHeader } from './QuizHeader';
import { useQuitConfirmation } from './useQuitConfirmation';

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { t } = useTranslation();
  const { quiz, nouns, questionIndex } = useLoadedQuiz();
  const questionCount = quiz.questionIds.length;
  const isOver = questionIndex >= questionCount;
  const quitConfirmation = useQuitConfirmation(quiz.answers.length < questionCount);

  useEffect(() => {
    if (isOver) {
      navigation.replace('Results');
    }
  }, [isOver, navigation]);

  // The last question stays on screen during the transition to Results.
  const visibleIndex = Math.min(questionIndex, questionCount - 1);
  const noun = nouns.find(({ id }) => id === quiz.questionIds[visibleIndex]);
  return (
    <Screen
      header={
        <QuizHeader quiz={quiz} questionIndex={visibleIndex} onClose={() => navigation.goBack()} />
      }
    >
      {noun && (
        <Question
          noun={noun}
          answer={quiz.answers[visibleIndex]}
          isPaused={quitConfirmation.isOpen}
        />
      )}
      {quitConfirmation.isOpen && (
        <ConfirmDialog
          title={t('quiz.quit.title')}
          message={t('quiz.quit.message')}
          confirm={{
            label: t('quiz.quit.confirm'),
            icon: 'log-out',
            variant: 'destructive',
            onPress: quitConfirmation.confirm,
          }}
          cancelLabel={t('quiz.quit.cancel')}
          onCancel={quitConfirmation.cancel}
        />
      )}
    </Screen>
  );
}
