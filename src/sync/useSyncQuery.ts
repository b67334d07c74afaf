import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { isRetryableError } from '@wortfarbe/api-client';
import { useRefreshUserData } from '../hooks/useUserData';
import { useAppSelector } from '../store/hooks';
import { useAccountServices } from './AccountContext';
import type { SyncResult } from './types';

const MAX_RETRY_COUNT = 1;

type TriggerOptions = Pick<
  UseQueryOptions<SyncResult>,
  'refetchOnMount' | 'refetchOnWindowFocus' | 'refetchOnReconnect'
>;

/** Observes the signed-in user's sync. `refetch` starts one; while offline, it waits. */
export function useSyncQuery(triggers: TriggerOptions): UseQueryResult<SyncResult> {
  const { synchronize } = useAccountServices();
  const refreshUserData = useRefreshUserData();
  const userId = useAppSelector((state) => state.account.user?.id);
  return useQuery({
    ...triggers,
    queryKey: ['sync', userId],
    // A failed sync may have stored some pages.
    queryFn: () => synchronize().finally(() => void refreshUserData()),
    // Without data, `refetch` would join a running sync instead of queueing another.
    initialData: { rejectedCount: 0 },
    enabled: userId !== undefined,
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
  });
}
