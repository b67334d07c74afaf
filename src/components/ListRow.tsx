import type { Language } from '@wortfarbe/dictionary';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing, useTextScale } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { CARD_INSETS } from './useScaledText';

/** Leaves room for a switch, or for an icon and a chevron. */
const TEXT_RESERVED_WIDTH = CARD_INSETS + 2 * (sizes.icon + spacing.md);

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  labelLanguage?: Language;
  description?: string;
  value?: string;
  /** Defaults to a chevron when the row can be pressed. Pass null for nothing. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  label,
  labelLanguage,
  description,
  value,
  accessory,
  isDestructive,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isStacked } = useTextScale();
  const fullLabel = [label, value, description].filter(Boolean).join(', ');
  const defaultAccessory = props.onPress && <Icon name="chevron-right" color="textMuted" />;
  const content = (
    <>
      {icon && (!isStacked || isDestructive) && (
        <Icon name={icon} color={isDestructive ? 'accent' : 'textMuted'} />
      )}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text
            size="large"
            language={labelLanguage}
            reservedWidth={TEXT_RESERVED_WIDTH}
            color={isDestructive ? 'accent' : 'text'}
            style={styles.label}
          >
            {label}
          </Text>
          {value !== undefined && (
            <Text color="textMuted" reservedWidth={TEXT_RESERVED_WIDTH} style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text size="caption" color="textMuted" reservedWidth={TEXT_RESERVED_WIDTH}>
            {description}
          </Text>
        )}
      </View>
      {accessory === undefined ? defaultAccessory : accessory}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} label={fullLabel} style={styles.row} pressedStyle={styles.pressed}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={fullLabel} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
}));
