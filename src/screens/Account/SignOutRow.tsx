import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../components/ToastProvider';
import { useShowSaveError } from '../../hooks/useShowSaveError';
import { useAccountServices } from '../../sync/AccountContext';

export function SignOutRow({ hasPendingChanges }: { hasPendingChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { accountManager } = useAccountServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => accountManager.signOut(),
    onSuccess: () => showToast({ message: t('account.signOut.success') }),
    onError: useShowSaveError(),
    onSettled: () => setIsConfirming(false),
  });
  return (
    <>
      <ListRow
        icon="log-out"
        label={t('account.signOut.label')}
        description={t('account.signOut.description')}
        accessory={null}
        onPress={() => (hasPendingChanges ? setIsConfirming(true) : signOut.mutate())}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOut.pendingTitle')}
          message={t('account.signOut.pendingMessage')}
          confirm={{
            icon: 'log-out',
            label: t('account.signOut.label'),
            onPress: () => signOut.mutate(),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
