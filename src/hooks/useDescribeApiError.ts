import { ApiError, type ErrorCode } from '@wortfarbe/api-client';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { useIsOnline } from '../sync/connectivity';

const MESSAGE_KEYS = {
  invalid_email: 'account.errors.invalidEmail',
  code_incorrect: 'account.errors.codeIncorrect',
  code_expired: 'account.errors.codeExpired',
  too_many_attempts: 'account.errors.tooManyAttempts',
  rate_limited: 'account.errors.rateLimited',
  invalid_id_token: 'account.errors.providerFailed',
  provider_unavailable: 'account.errors.providerFailed',
  provider_disabled: 'account.errors.providerDisabled',
  not_authenticated: 'account.signIn.expired',
  session_expired: 'account.signIn.expired',
  account_deleted: 'account.signIn.deleted',
  service_unavailable: 'account.errors.unreachable',
  server_error: 'account.errors.unexpected',
  invalid_request: 'account.errors.unexpected',
  not_found: 'account.errors.unexpected',
  payload_too_large: 'account.errors.unexpected',
} as const satisfies Record<ErrorCode, string>;

/** Returns a function that says what a failed account action means, in the interface language. */
export function useDescribeApiError(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  return (error) => {
    const failure = error instanceof ApiError ? error.failure : undefined;
    if (failure?.kind === 'response' && failure.code) {
      const time = formatDateTime(failure.retryAtMs ?? 0);
      // A newer server may send a code that this version does not know.
      return t(MESSAGE_KEYS[failure.code] ?? 'account.errors.unexpected', { time });
    }
    if (!isOnline) {
      return t('account.errors.offline');
    }
    return t(failure?.isRetryable ? 'account.errors.unreachable' : 'account.errors.unexpected');
  };
}
