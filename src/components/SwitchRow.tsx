import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, durationsMs, radii, sizes } from '../theme';
import { useDirection } from './DirectionView';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch as a whole, for the thumb and for screen readers. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const onOffset = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: durationsMs.short }) }],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: sizes.iconLarge + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.text },
  thumb: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
