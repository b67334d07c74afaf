import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing, useTextScale, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { CARD_INSETS } from './useScaledText';

/** A button may be in a card or a dialog, and have an icon. */
const LABEL_RESERVED_WIDTH = CARD_INSETS + 2 * spacing.lg + sizes.icon + spacing.sm;

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'text',
  plain: 'text',
  destructive: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** An icon name, or a drawing. */
  icon?: IconName | ReactElement;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  // Large text needs the icon's width. Only a warning sign or a provider's logo stays.
  const hasIconRoom = !useTextScale().isStacked || variant === 'destructive';
  const iconElement =
    typeof icon === 'string' ? hasIconRoom && <Icon name={icon} color={color} /> : icon;
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : iconElement}
      <Text
        size={isCompact ? 'body' : 'large'}
        weight="bold"
        color={color}
        isCentered
        reservedWidth={LABEL_RESERVED_WIDTH}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surfaceVariant },
  plain: {},
  destructive: { backgroundColor: colors.surfaceVariant },
  label: { flexShrink: 1 },
}));
