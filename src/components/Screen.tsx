import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAboveTabBar } from '../navigation/useIsAboveTabBar';
import { createStyles, sizes, spacing } from '../theme';

export const SCROLL_EVENT_INTERVAL_MS = 100;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, under the thumb. */
  footer?: ReactNode;
}

/** The background, the safe area and the centred column of every screen. */
export function Screen({ header, footer, children }: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsAboveTabBar() ? 0 : insets.bottom;
  const paddingHorizontal = Math.max(insets.left, insets.right);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom, paddingHorizontal }]}>
      <View style={styles.column}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

/** The padded, scrolling body of a Screen. */
export function ScrollContent({
  ref,
  onScroll,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> } & Pick<ScrollViewProps, 'onScroll'>>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyles.scroll}
    >
      {children}
    </ScrollView>
  );
}

const contentPadding = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

export const contentStyles = StyleSheet.create({
  scroll: { ...contentPadding, gap: spacing.md },
  list: contentPadding,
});

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
