import { countPendingChanges } from '../database/pendingChanges';
import { loadSyncState } from '../database/syncState';
import { useUserQuery } from '../hooks/useUserData';
import { useAppSelector } from '../store/hooks';
import { useIsOnline } from './connectivity';
import { useSyncQuery } from './useSyncQuery';

export interface SyncStatus {
  state: 'synced' | 'syncing' | 'notSynced';
  problem: 'offline' | 'failed' | 'rejected' | null;
  pendingCount: number;
  lastSyncAt: number | null;
  requestSync(): void;
}

export function useSyncStatus(): SyncStatus {
  const sync = useSyncQuery({
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const isOnline = useIsOnline();
  const isMergePending = useAppSelector(({ account }) => account.ownerId !== account.user?.id);
  const { data } = useUserQuery(['syncStatus'], async ({ scope }) => ({
    pendingCount: await countPendingChanges(scope),
    lastSyncAt: (await loadSyncState(scope)).lastSyncAt,
  }));
  const pendingCount = data?.pendingCount ?? 0;

  function getProblem(): SyncStatus['problem'] {
    if (!isOnline) {
      return 'offline';
    }
    if (sync.isError) {
      return 'failed';
    }
    return sync.data?.rejectedCount ? 'rejected' : null;
  }

  const isSynced = pendingCount === 0 && !isMergePending && !sync.isError;
  const restingState = isSynced ? 'synced' : 'notSynced';
  return {
    state: sync.isFetching ? 'syncing' : restingState,
    problem: getProblem(),
    pendingCount,
    lastSyncAt: isMergePending ? null : (data?.lastSyncAt ?? null),
    requestSync: () => void sync.refetch(),
  };
}
