import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing, useTextScale } from '../../theme';

const MIN_TEXT_WIDTH = 120;

interface PromptCardProps {
  leading: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function PromptCard({ leading, title, message, action }: PromptCardProps): ReactElement {
  const { fontScale } = useTextScale();
  return (
    <Card style={styles.card}>
      {leading}
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text weight="bold">{title}</Text>
        <Text size="caption" color="textMuted">
          {message}
        </Text>
      </View>
      {action && <Button isCompact {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 100 },
  action: { flexGrow: 1 },
});
