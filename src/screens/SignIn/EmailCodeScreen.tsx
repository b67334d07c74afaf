import { getErrorCode, type ErrorCode } from '@wortfarbe/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useDirection } from '../../components/DirectionView';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useDescribeApiError } from '../../hooks/useDescribeApiError';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { getIsolates } from '../../utils/bidi';
import { CODE_LENGTH, CodeField } from './CodeField';
import { CopyDialog } from './CopyDialog';
import { FormScreen } from './FormScreen';
import { useCountdown } from './useCountdown';
import { useRequestCode } from './useRequestCode';
import { useSignIn } from './useSignIn';

const RESEND_DELAY_SECONDS = 30;
const UNUSABLE_CODE_ERRORS: readonly (ErrorCode | undefined)[] = [
  'code_expired',
  'too_many_attempts',
];

function isCodeRefused(error: unknown): boolean {
  return (
    getErrorCode(error) === 'code_incorrect' || UNUSABLE_CODE_ERRORS.includes(getErrorCode(error))
  );
}

export function EmailCodeScreen({ navigation, route }: ScreenProps<'EmailCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const describeError = useDescribeApiError();
  const showToast = useShowToast();
  const [isolateStart, isolateEnd] = getIsolates('ltr', useDirection());
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestCode();
  const { signIn, copyDialog } = useSignIn(async (authClient, enteredCode: string) => ({
    ...(await authClient.verifyEmailCode(email, enteredCode)),
    method: 'email',
  }));
  const error = requestCode.error ?? signIn.error;
  const canResend =
    remainingSeconds === 0 || UNUSABLE_CODE_ERRORS.includes(getErrorCode(signIn.error));

  function submitCode(enteredCode: string): void {
    requestCode.reset();
    signIn.mutate(enteredCode, {
      onSuccess(outcome) {
        // The code has been used, so a cancelled sign-in cannot continue on this screen.
        if (outcome === 'cancelled') {
          navigation.popTo('SignIn');
          showToast({ message: t('account.signIn.cancelled') });
        }
      },
      onError: (failure) => isCodeRefused(failure) && setCode(''),
    });
  }

  function changeCode(changedCode: string): void {
    if (changedCode !== code && !signIn.isPending) {
      setCode(changedCode);
      if (changedCode.length === CODE_LENGTH) {
        submitCode(changedCode);
      }
    }
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        signIn.reset();
        setCode('');
        restartCountdown();
      },
    });
  }

  return (
    <FormScreen
      title={t('account.code.title')}
      message={t('account.code.message', { email: `${isolateStart}${email}${isolateEnd}` })}
      action={{
        label: t('account.code.submit'),
        isDisabled: code.length < CODE_LENGTH,
        isBusy: signIn.isPending,
        onPress: () => submitCode(code),
      }}
    >
      <Section title={t('account.code.label')}>
        <CodeField
          label={t('account.code.label')}
          value={code}
          isInvalid={code === '' && isCodeRefused(error)}
          onChange={changeCode}
        />
        {error && <Notice isInline isWarning text={describeError(error)} />}
        {requestCode.isSuccess && (
          <Notice isInline icon="mail-check" text={t('account.code.resent')} />
        )}
      </Section>
      {canResend ? (
        <Button
          isCompact
          variant="secondary"
          icon="rotate-cw"
          label={t('account.code.resend')}
          isDisabled={signIn.isPending}
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
      ) : (
        <Text role="timer" color="textMuted" isCentered style={styles.timer}>
          {t('account.code.resendIn', { seconds: remainingSeconds })}
        </Text>
      )}
      {copyDialog && <CopyDialog {...copyDialog} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  timer: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
