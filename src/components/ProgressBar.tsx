import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, durationsMs, radii, sizes, useTheme } from '../theme';
import { resolveColor, type TextColor } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percentage: number;
  color?: TextColor;
}

export function ProgressBar({ label, percentage, color = 'text' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = resolveColor(useTheme().colors, color);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: durationsMs.medium }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flex: 1,
    height: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: sizes.bar, borderRadius: radii.pill },
}));
