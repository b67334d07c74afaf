import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../theme';
import { removeGermanMarkup } from '../utils/germanMarkup';
import { Icon, type IconName } from './Icon';
import { RichText } from './RichText';
import { CARD_INSETS } from './useScaledText';

/** A notice may be inside a card. */
const TEXT_RESERVED_WIDTH = CARD_INSETS + 2 * spacing.md + sizes.icon + spacing.sm;

interface NoticeProps {
  text: string;
  icon?: IconName;
  isWarning?: boolean;
  /** Without the box, for the message under a field or in a dialog. */
  isInline?: boolean;
}

export function Notice({
  text,
  isWarning,
  isInline,
  icon = isWarning ? 'circle-alert' : 'info',
}: NoticeProps): ReactElement {
  const styles = useStyles();
  // iOS has no live regions.
  useEffect(() => {
    if (isWarning && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(removeGermanMarkup(text));
    }
  }, [isWarning, text]);
  return (
    <View
      role={isWarning ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, isInline && styles.inline]}
    >
      <Icon name={icon} color={isWarning ? 'accent' : 'textMuted'} />
      <RichText
        text={text}
        size="caption"
        color={isWarning ? 'accent' : 'textMuted'}
        reservedWidth={TEXT_RESERVED_WIDTH}
        style={styles.text}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
  inline: { padding: spacing.xs, backgroundColor: 'transparent' },
  text: { flex: 1, minWidth: 0 },
}));
