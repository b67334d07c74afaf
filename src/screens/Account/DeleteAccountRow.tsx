import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useShowToast } from '../../components/ToastProvider';
import { useDescribeApiError } from '../../hooks/useDescribeApiError';
import { useAccountServices } from '../../sync/AccountContext';

function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const describeError = useDescribeApiError();
  const { accountManager } = useAccountServices();
  const deletion = useMutation({
    mutationFn: () => accountManager.deleteAccount(),
    onSuccess: () => showToast({ message: t('account.delete.success') }),
  });
  return (
    <ConfirmDialog
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      details={
        deletion.isError && <Notice isInline isWarning text={describeError(deletion.error)} />
      }
      confirm={{
        variant: 'destructive',
        icon: 'trash-2',
        label: t('account.delete.label'),
        isBusy: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      // A request that has been sent cannot be cancelled.
      onCancel={() => deletion.isPending || onCancel()}
    />
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-2"
        label={t('account.delete.label')}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
