import {
  createAuthClient,
  SessionClient,
  type ServerConnection,
  type Session,
  type SessionEndReason,
  type SignInResult,
} from '@wortfarbe/api-client';
import type { Database, SqlStatement } from '@wortfarbe/dictionary';
import { buildAccountStatement, type Account, type SignInMethod } from '../database/account';
import {
  buildCopyStatements,
  buildDeleteOwnerStatements,
  countOwnerContents,
  type OwnerContents,
} from '../database/ownerMerge';
import { GUEST_OWNER_ID, type UserScope } from '../database/userScope';
import type { TokenStorage } from '../services/types';
import { createSerialQueue } from '../utils/createSerialQueue';

interface AccountManagerOptions {
  account: Account;
  database: Database;
  connection: ServerConnection;
  tokenStorage: TokenStorage;
  onAccountChanged(account: Account): void;
}

export interface VerifiedSignIn extends SignInResult {
  method: SignInMethod;
}

/**
 * Holds who is signed in and who owns the visible rows. Changes of either share one queue with
 * the local writes, so no write lands under an owner whose rows have just moved.
 */
export class AccountManager {
  private readonly options: AccountManagerOptions;
  private readonly enqueue = createSerialQueue();
  private currentAccount: Account;
  private client: SessionClient | null = null;

  constructor(options: AccountManagerOptions) {
    this.options = options;
    this.currentAccount = options.account;
  }

  get account(): Account {
    return this.currentAccount;
  }

  runAsOwner<Result>(write: (scope: UserScope) => Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      write({ database: this.options.database, ownerId: this.account.ownerId }),
    );
  }

  /** Returns the signed-in user's client, or null. Reads the keychain on first use. */
  getClient(): Promise<SessionClient | null> {
    return this.enqueue(async () => {
      const { user } = this.account;
      if (user && !this.client) {
        const session = await this.options.tokenStorage.load();
        if (session?.userId === user.id) {
          this.client = this.createClient(session);
        } else {
          await this.clearSession('expired');
        }
      }
      return this.client;
    });
  }

  async requireClient(): Promise<SessionClient> {
    const client = await this.getClient();
    if (!client) {
      throw new Error('No user is signed in');
    }
    return client;
  }

  /** Returns what another user has on this device, if `userId` must be asked about copying it. */
  findForeignContents(userId: string): Promise<OwnerContents | null> {
    return this.runAsOwner(async (scope) => {
      if (scope.ownerId === GUEST_OWNER_ID || scope.ownerId === userId) {
        return null;
      }
      const contents = await countOwnerContents(scope);
      return contents.favouriteCount + contents.quizCount > 0 ? contents : null;
    });
  }

  /** The guest's rows are always merged, by the next sync. Another user's need `isCopyConfirmed`. */
  signIn({ method, email, ...session }: VerifiedSignIn, isCopyConfirmed = false): Promise<void> {
    return this.enqueue(async () => {
      const { ownerId, isOwnerDeleted } = this.account;
      const isMerging = ownerId === GUEST_OWNER_ID || isCopyConfirmed;
      await this.options.tokenStorage.save(session);
      await this.saveAccount({
        ...(isMerging
          ? { ownerId, isOwnerDeleted }
          : { ownerId: session.userId, isOwnerDeleted: false }),
        user: { id: session.userId, method, email },
        sessionEndReason: null,
      });
      this.client?.close();
      this.client = this.createClient(session);
    });
  }

  /** Joins the visible rows to the account of `client` and shows that, in one transaction. */
  mergeOwner(client: SessionClient, nowMs: number): Promise<void> {
    return this.enqueue(() => {
      client.assertOpen();
      const { ownerId, isOwnerDeleted } = this.account;
      const { userId } = client.session;
      const canOwnerReturn = ownerId !== GUEST_OWNER_ID && !isOwnerDeleted;
      return this.saveAccount({ ...this.account, ownerId: userId, isOwnerDeleted: false }, [
        ...buildCopyStatements(ownerId, userId, nowMs),
        ...(canOwnerReturn ? [] : buildDeleteOwnerStatements(ownerId)),
      ]);
    });
  }

  /** Works offline. If the server is not reached, its device row expires unused. */
  async signOut(): Promise<void> {
    const client = await this.getClient().catch(() => null);
    await this.enqueue(() => this.clearSession(null));
    if (client) {
      createAuthClient(this.options.connection)
        .signOut(client.session.refreshToken)
        .catch(() => undefined);
    }
  }

  async deleteAccount(): Promise<void> {
    const client = await this.requireClient();
    try {
      await client.deleteAccount();
      await this.runIfCurrent(client, () => this.clearSession('deleted'));
    } catch (error) {
      // The refresh reports an account that an earlier, unanswered request deleted.
      if (this.account.sessionEndReason !== 'deleted') {
        throw error;
      }
    }
  }

  private createClient(session: Session): SessionClient {
    const { connection, tokenStorage } = this.options;
    const client: SessionClient = new SessionClient({
      connection,
      session,
      onRenewed: (renewedSession) =>
        this.runIfCurrent(client, () => tokenStorage.save(renewedSession)),
      onEnded: (reason) => this.runIfCurrent(client, () => this.clearSession(reason)),
    });
    return client;
  }

  private runIfCurrent(client: SessionClient, task: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (client === this.client) {
        await task();
      }
    });
  }

  private async clearSession(reason: SessionEndReason | null): Promise<void> {
    const { ownerId, isOwnerDeleted, user } = this.account;
    await this.saveAccount({
      ownerId,
      isOwnerDeleted: isOwnerDeleted || (reason === 'deleted' && ownerId === user?.id),
      user: null,
      sessionEndReason: reason,
    });
    this.client?.close();
    this.client = null;
    await clearTokens(this.options.tokenStorage);
  }

  private async saveAccount(account: Account, statements: SqlStatement[] = []): Promise<void> {
    await this.options.database.executeBatch([...statements, buildAccountStatement(account)]);
    this.currentAccount = account;
    this.options.onAccountChanged(account);
  }
}

/** A failure is not an error: the tokens are unused without a user, and each start tries again. */
export function clearTokens(tokenStorage: TokenStorage): Promise<void> {
  return tokenStorage.clear().catch(() => undefined);
}
