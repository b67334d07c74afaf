import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../components/ToastProvider';
import { resetQuizHistory } from '../../database/quizSessions';
import { useUserMutation } from '../../hooks/useUserData';

export function ResetStatisticsRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: reset, isPending } = useUserMutation(({ scope }) => resetQuizHistory(scope));

  function confirmReset(): void {
    reset(undefined, {
      onSuccess: () => showToast({ message: t('settings.reset.done') }),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-2"
        label={t('settings.reset.button')}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.reset.title')}
          message={t('settings.reset.message')}
          confirm={{
            label: t('settings.reset.confirm'),
            icon: 'trash-2',
            variant: 'destructive',
            isBusy: isPending,
            onPress: confirmReset,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
