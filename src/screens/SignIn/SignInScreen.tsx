import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProviderLogo } from '../../components/ProviderLogo';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useDescribeApiError } from '../../hooks/useDescribeApiError';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { useIsOnline } from '../../sync/connectivity';
import { spacing } from '../../theme';
import { CopyDialog } from './CopyDialog';
import { SyncIllustration } from './SyncIllustration';
import { useSignIn } from './useSignIn';

type ProviderMethod = 'google' | 'apple';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeApiError();
  const isOnline = useIsOnline();
  const sessionEndReason = useAppSelector((state) => state.account.sessionEndReason);
  const { requestGoogleCredential, requestAppleCredential } = useServices().identityProvider;
  const { signIn, copyDialog } = useSignIn(async (authClient, method: ProviderMethod) => {
    if (method === 'google') {
      const credential = await requestGoogleCredential?.();
      return credential ? { ...(await authClient.signInWithGoogle(credential)), method } : null;
    }
    const credential = await requestAppleCredential?.();
    return credential ? { ...(await authClient.signInWithApple(credential)), method } : null;
  });

  function renderNotice(): ReactElement | null {
    if (!isOnline) {
      return <Notice isWarning icon="wifi-off" text={t('account.errors.offline')} />;
    }
    if (signIn.isError) {
      return <Notice isWarning text={describeError(signIn.error)} />;
    }
    if (signIn.data === 'cancelled') {
      return <Notice text={t('account.signIn.cancelled')} />;
    }
    return (
      sessionEndReason && (
        <Notice
          isWarning={sessionEndReason === 'expired'}
          text={t(`account.signIn.${sessionEndReason}`)}
        />
      )
    );
  }

  function renderProviderButton(method: ProviderMethod): ReactElement {
    const isBusy = signIn.isPending && signIn.variables === method;
    return (
      <Button
        icon={<ProviderLogo method={method} color="background" />}
        label={t(`account.signIn.${method}`)}
        isBusy={isBusy}
        isDisabled={signIn.isPending && !isBusy}
        onPress={() => signIn.mutate(method)}
      />
    );
  }

  return (
    <Screen header={<BackHeader title={t('account.row.signIn')} />}>
      <ScrollContent>
        <View style={styles.introduction}>
          <SyncIllustration />
          <Text role="heading" size="heading" typeface="serif" weight="medium" isCentered>
            {t('account.signIn.title')}
          </Text>
          <Text color="textMuted" isCentered>
            {t('account.signIn.message')}
          </Text>
        </View>
        {renderNotice()}
        <View style={styles.methods}>
          {requestGoogleCredential && renderProviderButton('google')}
          {requestAppleCredential && renderProviderButton('apple')}
          <Button
            variant="secondary"
            icon="mail"
            label={t('account.signIn.email')}
            isDisabled={signIn.isPending}
            onPress={() => navigation.navigate('EmailAddress')}
          />
        </View>
        <Text size="caption" color="textMuted" isCentered style={styles.hint}>
          {t('account.signIn.sameMethod')}
        </Text>
      </ScrollContent>
      {copyDialog && <CopyDialog {...copyDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  hint: { paddingHorizontal: spacing.lg },
  methods: { gap: spacing.sm },
});
