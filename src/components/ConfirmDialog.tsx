import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing, useTextScale } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  /** A second choice besides cancelling. */
  alternative?: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/** Visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirm,
  details,
  alternative,
  cancelLabel,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useTextScale().isStacked ? spacing.lg : spacing.xl;
  const overlayPadding = {
    paddingHorizontal,
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <Overlay onClose={onCancel} style={[styles.overlay, overlayPadding]}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        style={styles.dialog}
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      >
        <Text role="heading" size="heading" typeface="serif" weight="medium">
          {title}
        </Text>
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
        {details}
        <Button {...confirm} />
        {alternative && <Button variant="secondary" {...alternative} />}
        <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
