import type { Database } from '@wortfarbe/dictionary';
import { createSerialQueue } from '../utils/createSerialQueue';
import type { AccountManager } from './AccountManager';
import { pullRemoteChanges } from './pullRemoteChanges';
import { pushPendingChanges } from './pushPendingChanges';
import type { SyncResult } from './types';

export type Synchronize = () => Promise<SyncResult>;

/**
 * Returns a function that syncs the signed-in user's rows, one sync at a time. Calls made during
 * a sync share one further sync, which starts after it.
 */
export function createSynchronizer(
  accountManager: AccountManager,
  database: Database,
  getNowMs: () => number = () => Date.now(),
): Synchronize {
  const enqueue = createSerialQueue();
  let waitingSync: Promise<SyncResult> | null = null;

  async function runSync(): Promise<SyncResult> {
    waitingSync = null;
    const client = await accountManager.getClient();
    if (!client) {
      return { rejectedCount: 0 };
    }
    const { userId } = client.session;
    const context = { client, scope: { database, ownerId: userId }, getNowMs };
    if (accountManager.account.ownerId !== userId) {
      // The merged stars must outrank every tombstone of the account, so those are pulled first.
      await pullRemoteChanges(context);
      await accountManager.mergeOwner(client, getNowMs());
    }
    const result = await pushPendingChanges(context);
    await pullRemoteChanges(context);
    return result;
  }

  return () => (waitingSync ??= enqueue(runSync));
}
