import type { Database, SqlStatement } from '@wortfarbe/dictionary';
import { z } from 'zod';
import { buildAppStateStatement, loadAppState } from './appState';
import { GUEST_OWNER_ID } from './userScope';

const ACCOUNT_KEY = 'account';

const userSchema = z.object({
  id: z.string(),
  method: z.enum(['google', 'apple', 'email']),
  email: z.string().nullable(),
});

const accountSchema = z.object({
  /** Whose rows are shown and edited. It differs from `user.id` until they have been merged. */
  ownerId: z.string(),
  isOwnerDeleted: z.boolean(),
  /** Who is signed in. */
  user: userSchema.nullable(),
  /** Why the server ended the last session, until the next sign-in. */
  sessionEndReason: z.enum(['expired', 'deleted']).nullable(),
});

export type User = z.infer<typeof userSchema>;
export type SignInMethod = User['method'];
export type Account = z.infer<typeof accountSchema>;

export const GUEST_ACCOUNT: Account = {
  ownerId: GUEST_OWNER_ID,
  isOwnerDeleted: false,
  user: null,
  sessionEndReason: null,
};

/** Rejects if the stored value is invalid: falling back to the guest would hide the user's rows. */
export async function loadAccount(database: Database): Promise<Account> {
  return accountSchema.parse((await loadAppState(database, ACCOUNT_KEY)) ?? GUEST_ACCOUNT);
}

export function buildAccountStatement(account: Account): SqlStatement {
  return buildAppStateStatement(ACCOUNT_KEY, account);
}
