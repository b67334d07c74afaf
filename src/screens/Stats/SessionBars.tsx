import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { SessionSummary } from '../../database/statistics';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, spacing, useTextScale } from '../../theme';
import { getPercentage } from '../../utils/score';

const BAR_HEIGHT = 96;

/** `sessions` is newest first. The list below repeats the figures, for screen readers and large text. */
export function SessionBars({ sessions }: { sessions: SessionSummary[] }): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const hasLabels = !useTextScale().isStacked;
  return (
    <View aria-hidden style={styles.chart}>
      {[...sessions].reverse().map((session) => (
        <View key={session.id} style={styles.column}>
          {hasLabels && (
            <Text size="micro" color="textMuted">
              {formatNumber(getPercentage(session))}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              session === sessions[0] && styles.latestBar,
              { height: (BAR_HEIGHT * getPercentage(session)) / 100 },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.md },
  column: { width: '10%', alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '78%',
    minHeight: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.outline,
  },
  latestBar: { backgroundColor: colors.text },
}));
