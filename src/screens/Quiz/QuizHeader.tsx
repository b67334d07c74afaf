import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { Quiz } from '../../quiz/types';
import { sizes, spacing } from '../../theme';
import { countScore } from '../../utils/score';

/** Fits "10 of 10", so that the bar keeps its length. */
const SCORE_WIDTH = 96;

interface QuizHeaderProps {
  quiz: Quiz;
  questionIndex: number;
  onClose: () => void;
}

export function QuizHeader({ quiz, questionIndex, onClose }: QuizHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { correctCount: correct, answerCount: answered } = countScore(quiz.answers);
  const total = quiz.questionIds.length;
  return (
    <View style={styles.header}>
      <IconButton icon="x" label={t('quiz.quit.button')} onPress={onClose} />
      <ProgressBar
        label={t('quiz.progress', { position: questionIndex + 1, total })}
        percentage={Math.round((100 * answered) / total)}
      />
      <View
        accessible
        aria-label={t('quiz.scoreLabel', { correct, answered })}
        style={styles.score}
      >
        <Icon name="check" size={sizes.iconSmall} />
        <Text weight="bold">{t('quiz.score', { correct, answered })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xs,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.sm,
  },
  score: {
    minWidth: SCORE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
