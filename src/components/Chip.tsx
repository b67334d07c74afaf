import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  endIcon?: IconName;
  isSelected?: boolean;
  /** Replaces the ink fill of a selected chip. */
  selectedFill?: string;
  textProps?: TextProps;
}

export function Chip({
  icon,
  endIcon,
  isSelected,
  selectedFill,
  textProps,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  const fillStyle = selectedFill !== undefined && {
    backgroundColor: selectedFill,
    borderColor: selectedFill,
  };
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, isSelected && [styles.selected, fillStyle]]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        <Text weight="medium" color={color} style={styles.label} {...textProps}>
          {textProps?.children ?? props.label}
        </Text>
        {endIcon && <Icon name={endIcon} size={sizes.iconSmall} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup(props: ViewProps): ReactElement {
  return <View {...props} style={useStyles().group} />;
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
