import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDirection } from '../../components/DirectionView';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useTextScale, useTheme } from '../../theme';
import { getPercentage, type Score } from '../../utils/score';

const DIAMETER = 168;
const STROKE_WIDTH = 12;

export function ScoreRing({ score }: { score: Score }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatPercentage } = useFormatters();
  const percentage = getPercentage(score);
  const { fontScale, columnWidth } = useTextScale();
  const diameter = Math.min(DIAMETER * fontScale, columnWidth - 2 * spacing.lg);
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const scoreLabel = t('quiz.scoreLabel', {
    correct: score.correctCount,
    answered: score.answerCount,
  });
  return (
    <View
      accessible
      aria-label={`${formatPercentage(percentage)}, ${scoreLabel}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          useDirection() === 'rtl' ? styles.counterclockwise : styles.clockwise,
        ]}
      >
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.border} />
          {percentage > 0 && (
            <Circle
              {...circle}
              stroke={colors.text}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percentage) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text size="headword" typeface="serif" weight="medium">
        {formatPercentage(percentage)}
      </Text>
      <Text color="textMuted">{`${formatNumber(score.correctCount)}/${formatNumber(score.answerCount)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  clockwise: { transform: [{ rotate: '-90deg' }] },
  counterclockwise: { transform: [{ scaleX: -1 }, { rotate: '-90deg' }] },
});
