import type { SqlStatement } from '@wortfarbe/dictionary';
import { buildClockOffsetStatement } from './serverClock';
import type { UserScope } from './userScope';

interface SyncState {
  /** The `since` of the next pull. */
  cursor: number;
  /** The server's clock at the last successful call. */
  lastSyncAt: number | null;
}

export interface ClockReading {
  serverTimeMs: number;
  deviceTimeMs: number;
}

export async function loadSyncState({ database, ownerId }: UserScope): Promise<SyncState> {
  const [state] = await database.query<SyncState>(
    'SELECT cursor, last_sync_at AS lastSyncAt FROM sync_states WHERE owner_id = ?',
    [ownerId],
  );
  return state ?? { cursor: 0, lastSyncAt: null };
}

/** Records a successful call. Without `cursor`, the stored one stays. */
export function buildSyncStateStatements(
  ownerId: string,
  { serverTimeMs, deviceTimeMs }: ClockReading,
  cursor: number | null = null,
): SqlStatement[] {
  return [
    {
      sql: `INSERT OR REPLACE INTO sync_states (owner_id, cursor, last_sync_at)
            SELECT ?, coalesce(?, max(cursor), 0), ? FROM sync_states WHERE owner_id = ?`,
      parameters: [ownerId, cursor, serverTimeMs, ownerId],
    },
    buildClockOffsetStatement(serverTimeMs - deviceTimeMs),
  ];
}
