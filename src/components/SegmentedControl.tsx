import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useTextScale } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** This share of the track is divided evenly; the rest goes to the longer labels. */
const EVEN_WIDTH_PERCENTAGE = 84;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments wrap to a second line when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const size = useTextScale().isNarrow ? 'caption' : 'body';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth: `${EVEN_WIDTH_PERCENTAGE / options.length}%` }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                size={size}
                weight="medium"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.surface },
}));
