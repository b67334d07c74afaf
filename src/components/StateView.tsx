import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyles, durationsMs, radii, sizes, spacing, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { RichText } from './RichText';
import { ScrollContent } from './Screen';
import { Text } from './Text';

interface StateViewProps {
  /** An icon name, or a drawing. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  action?: ButtonProps;
  isError?: boolean;
}

/** An empty or error state: a picture, what happened, and the next action. */
export function StateView({
  icon,
  title,
  message,
  action,
  isError,
  children,
}: PropsWithChildren<StateViewProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? (
        <View style={styles.circle}>
          <Icon name={icon} size={sizes.iconHuge} color={isError ? 'accent' : 'textMuted'} />
        </View>
      ) : (
        icon
      )}
      <Text
        role="heading"
        size="heading"
        typeface="serif"
        weight="medium"
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <RichText text={message} color="textMuted" isCentered style={styles.message} />
      {children}
      {action && <Button isCompact {...action} style={styles.action} />}
    </View>
  );
}

/** Appears only after a delay, so that a fast load does not flash it. */
export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(durationsMs.medium)} style={useStyles().container}>
      <ActivityIndicator color={colors.textMuted} />
      <Text color="textMuted">{t('common.loading')}</Text>
    </Animated.View>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <ScrollContent>
        <StateView
          isError
          icon="circle-alert"
          title={t('common.errors.loadTitle')}
          message={t('common.errors.loadMessage')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      </ScrollContent>
    );
  }
  return query.isPending ? <LoadingView /> : children(query.data);
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  title: { marginTop: spacing.sm, maxWidth: '100%' },
  message: { width: '100%', maxWidth: sizes.dialogWidth },
  action: { marginTop: spacing.md },
}));
