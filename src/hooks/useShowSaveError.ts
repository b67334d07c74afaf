import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';

export function useShowSaveError(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => showToast({ message: t('common.errors.save') });
}
