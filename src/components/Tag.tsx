import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '../theme';
import { Text } from './Text';

/** A small grey label, such as a level. */
export function Tag({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <Text size="caption" weight="bold" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceVariant,
  },
}));
