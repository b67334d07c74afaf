import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../components/ToastProvider';
import { useDescribeApiError } from '../../hooks/useDescribeApiError';
import { useRefreshUserData } from '../../hooks/useUserData';
import { useServices } from '../../services/ServicesContext';
import { useAccountServices } from '../../sync/AccountContext';
import { createExportLink } from '../../sync/createExportLink';
import { useTheme } from '../../theme';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openUrl } = useServices();
  const { accountManager, synchronize } = useAccountServices();
  const refreshUserData = useRefreshUserData();
  const showToast = useShowToast();
  const describeError = useDescribeApiError();
  const showError = (error: unknown) => showToast({ message: describeError(error) });
  const exportLink = useMutation({
    async mutationFn() {
      // The server builds the file, so it needs this device's pending changes first.
      await synchronize();
      return createExportLink(await accountManager.requireClient());
    },
    onError: showError,
    onSettled: () => void refreshUserData(),
  });

  function downloadFile(url: string): void {
    exportLink.reset();
    openUrl(url).catch(showError);
  }

  return (
    <>
      <ListRow
        icon="download"
        label={t('account.export.label')}
        description={t(
          exportLink.isPending ? 'account.export.preparing' : 'account.export.description',
        )}
        accessory={exportLink.isPending ? <ActivityIndicator color={colors.textMuted} /> : null}
        onPress={exportLink.isPending ? undefined : () => exportLink.mutate()}
      />
      {exportLink.isSuccess && (
        <ConfirmDialog
          title={t('account.export.readyTitle')}
          message={t('account.export.readyMessage')}
          confirm={{
            icon: 'download',
            label: t('account.export.download'),
            onPress: () => downloadFile(exportLink.data),
          }}
          cancelLabel={t('common.close')}
          onCancel={exportLink.reset}
        />
      )}
    </>
  );
}
