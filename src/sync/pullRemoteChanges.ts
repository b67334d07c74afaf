import { savePulledPage } from '../database/pulledChanges';
import { loadSyncState } from '../database/syncState';
import type { SyncContext } from './types';

export async function pullRemoteChanges({ client, scope, getNowMs }: SyncContext): Promise<void> {
  let { cursor } = await loadSyncState(scope);
  for (let hasMore = true; hasMore;) {
    const page = await client.pullChanges(cursor);
    await savePulledPage(scope, page, { serverTimeMs: page.serverTime, deviceTimeMs: getNowMs() });
    cursor = page.nextSince;
    hasMore = page.hasMore;
  }
}
