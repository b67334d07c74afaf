import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { RichText } from './RichText';

interface SectionProps {
  /** May hold German in square brackets. */
  title: string;
  action?: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <RichText
          text={title}
          role="heading"
          size="caption"
          weight="bold"
          color="textMuted"
          style={styles.title}
        />
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
