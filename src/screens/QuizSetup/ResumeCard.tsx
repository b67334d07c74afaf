import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useStoredQuiz } from '../../hooks/useStoredQuiz';
import { sizes } from '../../theme';
import { PromptCard } from './PromptCard';

export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: storedQuiz } = useStoredQuiz();
  const startQuiz = useStartQuiz();
  // A quiz that runs above this screen is stored as active too.
  const isFocused = useIsFocused();
  if (!storedQuiz || !isFocused) {
    return null;
  }
  return (
    <PromptCard
      leading={<Icon name="history" size={sizes.iconLarge} color="accent" />}
      title={t('quiz.resume.unfinished')}
      message={t('quiz.resume.progress', {
        answered: storedQuiz.answers.length,
        total: storedQuiz.questionIds.length,
      })}
      action={{ label: t('quiz.resume.confirm'), onPress: () => startQuiz({ storedQuiz }) }}
    />
  );
}
