import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  action?: ReactNode;
}

/** The header of a tab's first screen. */
export function TitleHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <View style={styles.titleHeader}>
      <Text
        role="heading"
        size="title"
        typeface="serif"
        weight="medium"
        reservedWidth={2 * spacing.lg + (action ? sizes.touchTarget + spacing.sm : 0)}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

/** The header of a pushed screen. */
export function BackHeader({
  title,
  action,
  children,
}: PropsWithChildren<HeaderProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.backHeader}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" size="large" weight="bold">
            {title}
          </Text>
        )}
        {children}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  titleHeader: {
    minHeight: sizes.touchTarget + spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  backHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
