import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text, type TextColor } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import { getPercentage, type Score } from '../../utils/score';

interface AccuracyRowProps {
  label: string;
  badge: ReactElement;
  score: Score;
  color?: TextColor;
}

export function AccuracyRow({ label, badge, score, color }: AccuracyRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  const percentage = getPercentage(score);
  const scoreLabel = t('quiz.scoreLabel', {
    correct: score.correctCount,
    answered: score.answerCount,
  });
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.badge}>
        {badge}
      </View>
      <ProgressBar label={`${label}, ${scoreLabel}`} percentage={percentage} color={color} />
      <View aria-hidden style={styles.value}>
        <Text weight="bold">{score.answerCount === 0 ? '–' : formatPercentage(percentage)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { minWidth: sizes.badgeWidth, alignItems: 'center' },
  value: { minWidth: sizes.badgeWidth, alignItems: 'flex-end' },
});
