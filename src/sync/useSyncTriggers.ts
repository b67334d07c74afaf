import { matchMutation, onlineManager, useQueryClient } from '@tanstack/react-query';
import { subscribeToChanges } from '@wortfarbe/api-client';
import { useEffect } from 'react';
import { countPendingChanges } from '../database/pendingChanges';
import { USER_DATA_KEY } from '../hooks/useUserData';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { useAccountServices } from './AccountContext';
import { useIsInForeground, useIsOnline } from './connectivity';
import { useSyncQuery } from './useSyncQuery';

const SYNC_DELAY_MS = 5_000;

/** Later changes join the scheduled sync instead of postponing it. */
function useSyncAfterChange(isSignedIn: boolean, requestSync: () => unknown): void {
  const { accountManager } = useAccountServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function syncIfPending(): Promise<void> {
      timer = undefined;
      // Lookups and the answers of an active quiz are writes that leave nothing to push.
      if (await accountManager.runAsOwner(countPendingChanges).catch(() => 0)) {
        requestSync();
      }
    }
    const unsubscribe = queryClient.getMutationCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        matchMutation({ mutationKey: USER_DATA_KEY }, event.mutation)
      ) {
        timer ??= setTimeout(() => void syncIfPending(), SYNC_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [accountManager, queryClient, isSignedIn, requestSync]);
}

function useSyncOnSignal(userId: string | undefined, requestSync: () => unknown): void {
  const { accountManager } = useAccountServices();
  const { server } = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (userId === undefined || !isOnline || !isInForeground) {
      return;
    }
    // Sync works without the socket, and reports an unreadable keychain itself.
    const subscription = accountManager.getClient().then(
      (client) => client && subscribeToChanges(server, client, requestSync),
      () => null,
    );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [accountManager, server, userId, isOnline, isInForeground, requestSync]);
}

/** Syncs at start, on sign-in, on foreground, on reconnect, after a change and on a signal. */
export function useSyncTriggers(): void {
  const { networkMonitor } = useServices();
  const userId = useAppSelector((state) => state.account.user?.id);
  const { refetch } = useSyncQuery({
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });

  useEffect(
    () => networkMonitor.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [networkMonitor],
  );
  useSyncAfterChange(userId !== undefined, refetch);
  useSyncOnSignal(userId, refetch);
}
