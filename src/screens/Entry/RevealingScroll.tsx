import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ScrollContent } from '../../components/Screen';
import { spacing } from '../../theme';
import { createRequiredContext } from '../../utils/createRequiredContext';

interface Reveal {
  formKey: string | undefined;
  scrollToView: (view: View) => void;
}

const [RevealContext, useReveal] = createRequiredContext<Reveal>('RevealContext');

interface RevealingScrollProps {
  formKey: string | undefined;
  onScroll: (offset: number) => void;
}

/** A screen body that scrolls once, on opening, to the RevealTarget that holds `formKey`. */
export function RevealingScroll({
  formKey,
  onScroll,
  children,
}: PropsWithChildren<RevealingScrollProps>): ReactElement {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToView(view: View): void {
    if (hasScrolledRef.current) {
      return;
    }
    hasScrolledRef.current = true;
    viewportRef.current?.measureInWindow(
      (_viewportX, viewportY, _viewportWidth, viewportHeight) => {
        view.measureInWindow((_x, y, _width, height) => {
          const top = y - viewportY;
          const hiddenHeight = top + height + spacing.lg - viewportHeight;
          scrollRef.current?.scrollTo({
            y: Math.max(0, Math.min(top, hiddenHeight)),
            animated: false,
          });
        });
      },
    );
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <RevealContext value={{ formKey, scrollToView }}>
        <ScrollContent
          ref={scrollRef}
          onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
        >
          {children}
        </ScrollContent>
      </RevealContext>
    </View>
  );
}

/** Wraps the table whose cells have the form keys that `hasFormKey` accepts. */
export function RevealTarget({
  hasFormKey,
  children,
}: PropsWithChildren<{ hasFormKey: (formKey: string) => boolean }>): ReactElement {
  const { formKey, scrollToView } = useReveal();
  const viewRef = useRef<View>(null);

  function revealIfSearched(): void {
    if (viewRef.current && formKey !== undefined && hasFormKey(formKey)) {
      scrollToView(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} onLayout={revealIfSearched} style={styles.target}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, target: { gap: spacing.sm } });
