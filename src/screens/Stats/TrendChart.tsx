import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Card } from '../../components/Card';
import { useDirection } from '../../components/DirectionView';
import { Text } from '../../components/Text';
import type { DayScore } from '../../database/statistics';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing, useTheme } from '../../theme';
import { getLocalNoon } from '../../utils/calendarDays';
import { getPercentage } from '../../utils/score';

const HEIGHT = 120;
const INSET = 8;
const DOT_RADIUS = 3;
const GRID_PERCENTAGES = [100, 50, 0];

function getY(percentage: number): number {
  return INSET + (HEIGHT - 2 * INSET) * (1 - percentage / 100);
}

/** One point for each day with answers. Time runs in the reading direction. */
export function TrendChart({ days }: { days: DayScore[] }): ReactElement {
  const { colors } = useTheme();
  const isRtl = useDirection() === 'rtl';
  const { formatDate, formatPercentage } = useFormatters();
  const [width, setWidth] = useState(0);
  const points = days.map((day, index) => {
    const position = days.length === 1 ? 0.5 : index / (days.length - 1);
    return {
      date: formatDate(getLocalNoon(day.dayNumber)),
      percentage: getPercentage(day),
      x: INSET + (width - 2 * INSET) * (isRtl ? 1 - position : position),
    };
  });
  const edgePoints = points.filter((_point, index) => index === 0 || index === points.length - 1);
  return (
    <Card
      accessible
      role="img"
      aria-label={points
        .map(({ date, percentage }) => `${date}: ${formatPercentage(percentage)}`)
        .join(', ')}
      style={styles.card}
    >
      <View style={styles.axis}>
        {GRID_PERCENTAGES.map((percentage) => (
          <Text key={percentage} size="micro" color="textMuted">
            {formatPercentage(percentage)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {GRID_PERCENTAGES.map((percentage) => (
            <Line
              key={percentage}
              x1={0}
              x2={width}
              y1={getY(percentage)}
              y2={getY(percentage)}
              stroke={colors.border}
            />
          ))}
          <Polyline
            points={points.map(({ x, percentage }) => `${x},${getY(percentage)}`).join(' ')}
            fill="none"
            stroke={colors.text}
            strokeWidth={sizes.strongBorder}
            strokeLinejoin="round"
          />
          {points.map(({ x, percentage }, index) => (
            <Circle key={index} cx={x} cy={getY(percentage)} r={DOT_RADIUS} fill={colors.text} />
          ))}
        </Svg>
        <View style={[styles.dates, points.length === 1 && styles.singleDate]}>
          {edgePoints.map(({ date }, index) => (
            <Text key={index} size="micro" color="textMuted">
              {date}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  axis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  singleDate: { justifyContent: 'center' },
});
