import { getErrorCode } from '@wortfarbe/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useDescribeApiError } from '../../hooks/useDescribeApiError';
import type { ScreenProps } from '../../navigation/types';
import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { useRequestCode } from './useRequestCode';

export function EmailAddressScreen({ navigation }: ScreenProps<'EmailAddress'>): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeApiError();
  const requestCode = useRequestCode();
  const [text, setText] = useState('');
  const email = text.trim();

  function submitAddress(): void {
    if (email !== '' && !requestCode.isPending) {
      requestCode.mutate(email, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
    }
  }

  function changeText(changedText: string): void {
    setText(changedText);
    if (requestCode.isError) {
      requestCode.reset();
    }
  }

  return (
    <FormScreen
      title={t('account.email.title')}
      message={t('account.email.message')}
      action={{
        label: t('account.email.send'),
        isDisabled: email === '',
        isBusy: requestCode.isPending,
        onPress: submitAddress,
      }}
    >
      <Section title={t('account.email.label')}>
        <EmailField
          label={t('account.email.label')}
          value={text}
          isInvalid={getErrorCode(requestCode.error) === 'invalid_email'}
          onChange={changeText}
          onSubmit={submitAddress}
        />
        {requestCode.isError && (
          <Notice isInline isWarning text={describeError(requestCode.error)} />
        )}
      </Section>
    </FormScreen>
  );
}
