import { useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { SCROLL_EVENT_INTERVAL_MS } from '../Screen';

interface SidewaysScrollProps {
  ref?: Ref<ScrollView>;
  /** The height of the first row, at whose end an arrow shows that more columns follow. */
  headerHeight: number;
}

/** The scrolling columns of a table. */
export function SidewaysScroll({
  ref,
  headerHeight,
  children,
}: PropsWithChildren<SidewaysScrollProps>): ReactElement {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const isScrollable = viewportWidth > 0 && contentWidth - viewportWidth > spacing.xs;
  const hasHiddenColumns = isScrollable && contentWidth - viewportWidth - offset > spacing.xs;
  return (
    <View style={[styles.container, isScrollable && styles.scrollable]}>
      <ScrollView
        ref={ref}
        horizontal
        bounces={false}
        persistentScrollbar
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasHiddenColumns && (
        <View style={[styles.arrow, { height: headerHeight }]}>
          <Icon name="chevrons-right" size={sizes.iconSmall} color="textMuted" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  scrollable: { borderStartWidth: sizes.border, borderColor: colors.border },
  content: { flexGrow: 1 },
  arrow: {
    position: 'absolute',
    top: 0,
    end: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
