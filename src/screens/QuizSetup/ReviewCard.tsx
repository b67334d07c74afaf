import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { countDueNouns } from '../../database/nounProgress';
import { useSetting } from '../../hooks/useSettings';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useUserQuery } from '../../hooks/useUserData';
import { useFormatters } from '../../i18n/useFormatters';
import { PromptCard } from './PromptCard';

const RECOUNT_INTERVAL_MS = 15_000;

export function ReviewCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = useSetting('quizLength');
  const startQuiz = useStartQuiz();
  const { data: dueCount = 0, refetch } = useUserQuery(['dueCount'], ({ scope, nowMs }) =>
    countDueNouns(scope, nowMs),
  );

  // Nouns become due as time passes, without any change to the data.
  useFocusEffect(
    useCallback(() => {
      void refetch();
      const timer = setInterval(() => void refetch(), RECOUNT_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );

  const hasDueNouns = dueCount > 0;
  return (
    <PromptCard
      leading={
        <Text
          size="title"
          typeface="serif"
          weight="medium"
          color={hasDueNouns ? 'text' : 'textMuted'}
        >
          {formatNumber(dueCount)}
        </Text>
      }
      title={t('quiz.setup.dueTitle')}
      message={t(hasDueNouns ? 'quiz.setup.dueMessage' : 'quiz.setup.noneDueMessage')}
      action={
        hasDueNouns
          ? {
              label: t('quiz.setup.review'),
              onPress: () => startQuiz({ source: { kind: 'review' }, length }),
            }
          : undefined
      }
    />
  );
}
