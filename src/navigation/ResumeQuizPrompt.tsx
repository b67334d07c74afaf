import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useStartQuiz } from '../hooks/useStartQuiz';
import { useStoredQuiz } from '../hooks/useStoredQuiz';
import { useAppSelector } from '../store/hooks';

/** Offers to resume a quiz that was running when the app last closed. */
export function ResumeQuizPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { data: storedQuiz } = useStoredQuiz();
  const hasOpenedQuiz = useAppSelector((state) => state.quiz !== null);
  const [isDismissed, setIsDismissed] = useState(false);
  const startQuiz = useStartQuiz();
  if (!storedQuiz || hasOpenedQuiz || isDismissed) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('quiz.resume.title')}
      message={t('quiz.resume.progress', {
        answered: storedQuiz.answers.length,
        total: storedQuiz.questionIds.length,
      })}
      confirm={{
        label: t('quiz.resume.confirm'),
        onPress: () => {
          setIsDismissed(true);
          startQuiz({ storedQuiz });
        },
      }}
      cancelLabel={t('quiz.resume.later')}
      onCancel={() => setIsDismissed(true)}
    />
  );
}
