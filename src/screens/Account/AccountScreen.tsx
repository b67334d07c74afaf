import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Screen, ScrollContent } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRow } from './ExportRow';
import { SignOutRow } from './SignOutRow';
import { SyncCard } from './SyncCard';
import { UserHeader } from './UserHeader';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector((state) => state.account.user);
  const syncStatus = useSyncStatus();
  const isFocused = useIsFocused();

  // Settings shows the signed-out state, whichever way the session ended.
  useEffect(() => {
    if (!user && isFocused) {
      navigation.goBack();
    }
  }, [user, isFocused, navigation]);

  return (
    <Screen header={<BackHeader title={t('account.title')} />}>
      {user && (
        <ScrollContent>
          <UserHeader user={user} />
          <Section title={t('account.sync.title')}>
            <SyncCard {...syncStatus} />
          </Section>
          <Section title={t('account.data')}>
            <RowGroup>
              <ExportRow />
              <SignOutRow hasPendingChanges={syncStatus.pendingCount > 0} />
              <DeleteAccountRow />
            </RowGroup>
          </Section>
        </ScrollContent>
      )}
    </Screen>
  );
}
