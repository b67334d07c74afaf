import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollContent } from './Screen';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content. The sheet then keeps its full height while it is filtered. */
  searchField?: ReactNode;
}

/** A bottom sheet, visible while it is mounted. */
export function Sheet({
  title,
  onClose,
  searchField,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}>
      <View
        style={[
          styles.sheet,
          searchField ? styles.fullHeight : null,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" size="heading" typeface="serif" weight="medium" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        {searchField ? <View style={styles.searchField}>{searchField}</View> : null}
        <ScrollContent>{children}</ScrollContent>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
