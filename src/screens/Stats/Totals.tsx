import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useTextScale } from '../../theme';
import { getPercentage, type Score } from '../../utils/score';

function Total({ value, label }: { value: string; label: string }): ReactElement {
  const { isNarrow } = useTextScale();
  return (
    <Card
      accessible
      aria-label={`${value} ${label}`}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <Text size="heading" typeface="serif" weight="medium">
        {value}
      </Text>
      <Text size="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

export function Totals({
  total,
  streakDayCount,
}: {
  total: Score;
  streakDayCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercentage } = useFormatters();
  return (
    <View style={styles.row}>
      <Total
        value={formatNumber(total.answerCount)}
        label={t('stats.answers', { count: total.answerCount })}
      />
      <Total value={formatPercentage(getPercentage(total))} label={t('stats.correct')} />
      <Total
        value={formatNumber(streakDayCount)}
        label={t('stats.streak', { count: streakDayCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '28%', padding: spacing.md },
  narrowCard: { paddingHorizontal: spacing.sm },
});
