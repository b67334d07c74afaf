import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSetting } from '../../hooks/useSettings';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { MIN_SOURCE_NOUN_COUNT } from '../../quiz/types';
import { useSetupSource, useSourceCount } from './useSetupSource';

/** Says so if the chosen source has too few nouns for a quiz, or for the chosen length. */
export function SourceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const length = useSetting('quizLength');
  const available = useSourceCount(useSetupSource()) ?? length;
  if (available < MIN_SOURCE_NOUN_COUNT) {
    return (
      <Notice
        isWarning
        text={t('quiz.setup.tooFew', { minimum: MIN_SOURCE_NOUN_COUNT, available })}
      />
    );
  }
  return available < length ? <Notice text={t('quiz.setup.shorter', { available })} /> : null;
}

export function StartButton(): ReactElement {
  const { t } = useTranslation();
  const source = useSetupSource();
  const length = useSetting('quizLength');
  const nounCount = useSourceCount(source) ?? length;
  const startQuiz = useStartQuiz();
  return (
    <Button
      label={t('quiz.setup.start')}
      isDisabled={nounCount < MIN_SOURCE_NOUN_COUNT}
      onPress={() => startQuiz({ source, length })}
    />
  );
}
