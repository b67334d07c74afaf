import type { Database } from '@wortfarbe/dictionary';

export const GUEST_OWNER_ID = 'guest';

/** The rows of one owner in the user database. */
export interface UserScope {
  database: Database;
  ownerId: string;
}
