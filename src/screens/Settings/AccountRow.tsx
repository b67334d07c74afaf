import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { User } from '../../database/account';
import type { AppNavigation } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { useSyncStatus } from '../../sync/useSyncStatus';

function SignedInRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { state } = useSyncStatus();
  return (
    <ListRow
      icon="circle-user-round"
      label={t('account.title')}
      value={t(`account.sync.${state}`)}
      description={user.email ?? t(`account.methods.${user.method}`)}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

function SignedOutRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const reason = useAppSelector((state) => state.account.sessionEndReason);
  const descriptions = { expired: t('account.row.expired'), deleted: t('account.signIn.deleted') };
  return (
    <ListRow
      icon={reason === 'expired' ? 'circle-alert' : 'circle-user-round'}
      isDestructive={reason === 'expired'}
      label={t('account.row.signIn')}
      description={reason ? descriptions[reason] : t('account.row.guest')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

export function AccountRow(): ReactElement | null {
  const user = useAppSelector((state) => state.account.user);
  const hasServer = useServices().server.baseUrl !== '';
  return hasServer ? <Card>{user ? <SignedInRow user={user} /> : <SignedOutRow />}</Card> : null;
}
