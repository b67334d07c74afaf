import { createAuthClient, type ServerConnection } from '@wortfarbe/api-client';
import type { Database } from '@wortfarbe/dictionary';
import { openNodeDatabase } from '@wortfarbe/dictionary-builder';
import { loadAccount, type Account } from '../../src/database/account';
import { listFavouriteIds, setFavourite } from '../../src/database/favourites';
import { migrateUserDatabase } from '../../src/database/migrateUserDatabase';
import { countPendingChanges } from '../../src/database/pendingChanges';
import { insertQuiz, resetQuizHistory, saveQuizAnswers } from '../../src/database/quizSessions';
import type { UserScope } from '../../src/database/userScope';
import type { Quiz } from '../../src/quiz/types';
import { AccountManager } from '../../src/sync/AccountManager';
import { createSynchronizer, type Synchronize } from '../../src/sync/createSynchronizer';
import { FakeTokenStorage } from '../FakeTokenStorage';
import { buildSessionId } from './records';

interface TestDeviceOptions {
  getNowMs?: () => number;
  databasePath?: string;
}

/** The app's real account, sync and database code, without its screens. */
export class TestDevice<Connection extends ServerConnection = ServerConnection> {
  readonly tokenStorage = new FakeTokenStorage();
  accountManager!: AccountManager;
  sync!: Synchronize;

  private constructor(
    readonly connection: Connection,
    readonly database: Database,
    readonly getNowMs: () => number,
  ) {}

  static async create<Connection extends ServerConnection>(
    connection: Connection,
    { getNowMs = Date.now, databasePath = ':memory:' }: TestDeviceOptions = {},
  ): Promise<TestDevice<Connection>> {
    const device = new TestDevice(connection, openNodeDatabase(databasePath), getNowMs);
    await migrateUserDatabase(device.database);
    await device.restart();
    return device;
  }

  get account(): Account {
    return this.accountManager.account;
  }

  get scope(): UserScope {
    return { database: this.database, ownerId: this.account.ownerId };
  }

  /** Keeps only what is in the database and the token storage. */
  async restart(): Promise<void> {
    const { connection, database, tokenStorage } = this;
    const account = await loadAccount(database);
    this.accountManager = new AccountManager({
      account,
      connection,
      database,
      tokenStorage,
      onAccountChanged: () => undefined,
    });
    this.sync = createSynchronizer(this.accountManager, database, this.getNowMs);
  }

  async signIn(idToken: string, isCopyConfirmed = false): Promise<void> {
    const result = await createAuthClient(this.connection).signInWithGoogle({ idToken });
    await this.accountManager.signIn({ ...result, method: 'google' }, isCopyConfirmed);
  }

  setStarred(entryId: number, isStarred: boolean): Promise<void> {
    return this.accountManager.runAsOwner((scope) =>
      setFavourite(scope, { entryId, isStarred }, this.getNowMs()),
    );
  }

  /** Plays a quiz of two questions. With one answer it stays active. */
  playQuiz(index: number, answerCount = 2): Promise<void> {
    const questionIds = [index + 1, index + 2];
    const quiz: Quiz = {
      id: buildSessionId(index),
      source: 'all',
      sourceValue: null,
      startedAt: 1000,
      questionIds,
      answers: questionIds.slice(0, answerCount).map((entryId, position) => ({
        entryId,
        chosen: 'f',
        isCorrect: position === 0,
        answeredAt: 2000,
      })),
    };
    return this.accountManager.runAsOwner(async (scope) => {
      await insertQuiz(scope, quiz);
      await saveQuizAnswers(scope, quiz);
    });
  }

  resetStatistics(): Promise<void> {
    return this.accountManager.runAsOwner(resetQuizHistory);
  }

  async listStars(): Promise<number[]> {
    return (await listFavouriteIds(this.scope)).sort((first, second) => first - second);
  }

  /** The indexes that `playQuiz` was given. */
  async listQuizzes(): Promise<number[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM quiz_sessions WHERE owner_id = ? AND is_deleted = 0 ORDER BY id',
      [this.account.ownerId],
    );
    return rows.map(({ id }) => Number(id.slice(-12)));
  }

  async countAnswers(): Promise<number> {
    const rows = await this.database.query('SELECT 1 FROM quiz_answers WHERE owner_id = ?', [
      this.account.ownerId,
    ]);
    return rows.length;
  }

  countPending(): Promise<number> {
    return countPendingChanges(this.scope);
  }
}
