import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, durationsMs, radii, sizes, spacing, useTextScale } from '../theme';
import { createRequiredContext } from '../utils/createRequiredContext';
import { RichText } from './RichText';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { removeGermanMarkup } from '../utils/germanMarkup';

const DURATIONS_MS = { notice: 2500, withAction: 6000, perCharacter: 80 };
/** Keeps the toast above the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 148;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

function getDurationMs({ message, action }: Toast): number {
  const minDurationMs = action ? DURATIONS_MS.withAction : DURATIONS_MS.notice;
  return Math.max(minDurationMs, message.length * DURATIONS_MS.perCharacter);
}

const [ToastContext, useSetToast] =
  createRequiredContext<Dispatch<SetStateAction<Toast | null>>>('ToastContext');

export function useShowToast(): (toast: Toast) => void {
  return useSetToast();
}

/** Returns a function that hides a toast with an action, which belongs to the screen that showed it. */
export function useDismissActionToast(): () => void {
  const setToast = useSetToast();
  return () => setToast((toast) => (toast?.action ? null : toast));
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale, isStacked } = useTextScale();
  const bottom = insets.bottom + BOTTOM_OFFSET + spacing.xl * (fontScale - 1);
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(removeGermanMarkup(toast.message));
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          pointerEvents={toast.action ? 'box-none' : 'none'}
          style={[styles.anchor, { bottom }]}
        >
          <Animated.View
            role="alert"
            entering={FadeIn.duration(durationsMs.short)}
            style={[styles.toast, !isStacked && styles.row]}
          >
            <RichText
              text={toast.message}
              color="background"
              style={[styles.message, !isStacked && styles.messageInRow]}
            />
            {toast.action && (
              <Touchable label={toast.action.label} onPress={runAction} style={styles.action}>
                <Text weight="bold" color="background">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: { position: 'absolute', start: spacing.lg, end: spacing.lg, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { paddingVertical: spacing.lg },
  messageInRow: { flex: 1 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
