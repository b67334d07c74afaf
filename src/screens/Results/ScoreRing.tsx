import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDirection } from '../../components/DirectionView';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { getPercentage, type Score } from '../../utils/score';

const DIAMETER = 168;
const STROKE_WIDTH = 12;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ScoreRing({ score }: { score: Score }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatPercentage } = useFormatters();
  const percentage = getPercentage(score);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const scoreLabel = t('quiz.scoreLabel', {
    correct: score.correctCount,
    answered: score.answerCount,
  });
  return (
    <View
      accessible
      aria-label={`${formatPercentage(percentage)}, ${scoreLabel}`}
      style={styles.ring}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          useDirection() === 'rtl' ? styles.counterclockwise : styles.clockwise,
        ]}
      >
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...circle} stroke={colors.border} />
          {percentage > 0 && (
            <Circle
              {...circle}
              stroke={colors.text}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text size="headword" typeface="serif" weight="medium" maxFontSizeMultiplier={1}>
        {formatPercentage(percentage)}
      </Text>
      <Text
        color="textMuted"
        maxFontSizeMultiplier={1.4}
      >{`${formatNumber(score.correctCount)}/${formatNumber(score.answerCount)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  clockwise: { transform: [{ rotate: '-90deg' }] },
  counterclockwise: { transform: [{ scaleX: -1 }, { rotate: '-90deg' }] },
});
