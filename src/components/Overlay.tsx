import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../theme';
import { DirectionView, useDirection } from './DirectionView';

interface OverlayProps {
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** The scrim behind a dialog or sheet. A tap on it, or Android's back button, calls `onClose`. */
export function Overlay({
  onClose,
  style,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  const styles = useStyles();
  const direction = useDirection();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <DirectionView
          direction={direction}
          style={[styles.content, style]}
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </DirectionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
}));
