import type { SessionClient } from '@wortfarbe/api-client';
import type { UserScope } from '../database/userScope';

export interface SyncContext {
  client: SessionClient;
  /** The rows of the user whom `client` is signed in as. */
  scope: UserScope;
  getNowMs(): number;
}

export interface SyncResult {
  /** The number of records that the server refused as invalid. They stay pending. */
  rejectedCount: number;
}
