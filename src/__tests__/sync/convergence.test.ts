import { ApiError, type FavouriteRecord } from '@wortfarbe/api-client';
import fc from 'fast-check';
import type { Fault } from '../../../test/server/InMemoryServer';
import { SyncModel } from '../../../test/server/SyncModel';
import { TestNetwork, type Device } from '../../../test/server/TestNetwork';
import { GUEST_OWNER_ID } from '../../database/userScope';
import { AccountManager } from '../../sync/AccountManager';

// Small pages, so that a few records span several of them in both directions.
jest.mock('@wortfarbe/api-client', () => ({
  ...jest.requireActual('@wortfarbe/api-client'),
  MAX_FAVOURITES_PER_PAGE: 2,
  MAX_QUIZ_SESSIONS_PER_PAGE: 1,
}));

const SUBJECTS = ['anna', 'ben'];
const DAY_MS = 86_400_000;

const createStep = <Kind extends string>(kind: Kind) => fc.record({ kind: fc.constant(kind) });

const localStep = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({
      kind: fc.constant('edit'),
      entryId: fc.integer({ min: 1, max: 6 }),
      isStarred: fc.boolean(),
    }),
  },
  { weight: 5, arbitrary: createStep('playQuiz') },
  { weight: 2, arbitrary: createStep('reset') },
  { weight: 1, arbitrary: createStep('signOut') },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('signIn'),
      subject: fc.constantFrom(...SUBJECTS),
      isCopyConfirmed: fc.boolean(),
    }),
  },
);

/** What happens to one request of a sync, and what the user does while it is in flight. */
const requestPlan = fc.record({
  fault: fc.option(fc.constantFrom<Fault>('lostResponse', 'unreachable', 401, 500), {
    nil: undefined,
    freq: 2,
  }),
  concurrentStep: fc.option(localStep, { nil: undefined, freq: 2 }),
});

const step = fc.oneof(
  { weight: 24, arbitrary: localStep },
  {
    weight: 14,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      requestPlans: fc.array(requestPlan, { maxLength: 4 }),
    }),
  },
  { weight: 1, arbitrary: createStep('restart') },
  { weight: 1, arbitrary: fc.oneof(createStep('deleteAccount'), createStep('expireAllTokens')) },
);

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function loadFavourite(
  { database, account }: Device,
  entryId: number,
): Promise<FavouriteRecord | undefined> {
  const [row] = await database.query<FavouriteRecord>(
    `SELECT entry_id AS entryId, added_at AS addedAt, updated_at AS updatedAt, is_deleted AS deleted
     FROM favourites WHERE owner_id = ? AND entry_id = ?`,
    [account.ownerId, entryId],
  );
  return row && { ...row, deleted: Boolean(row.deleted) };
}

function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

class Simulation {
  readonly network = new TestNetwork();
  private readonly modelsByOwner = new Map<string, SyncModel>();
  private readonly copyConfirmations = new Map<Device, boolean>();
  private quizCount = 0;

  getModel({ account }: Device): SyncModel {
    const model = this.modelsByOwner.get(account.ownerId) ?? new SyncModel();
    this.modelsByOwner.set(account.ownerId, model);
    return model;
  }

  async addDevice(clockSkewMs: number): Promise<Device> {
    const device = await this.network.addGuestDevice(clockSkewMs);
    this.observeMerges(device);
    return device;
  }

  async run(device: Device, action: Step): Promise<void> {
    switch (action.kind) {
      case 'edit': {
        const previousUpdatedAt = (await loadFavourite(device, action.entryId))?.updatedAt ?? 0;
        await device.setStarred(action.entryId, action.isStarred);
        const favourite = await this.recordFavourite(device, action.entryId, action.isStarred);
        return expect(favourite.updatedAt).toBeGreaterThan(previousUpdatedAt);
      }
      case 'playQuiz':
        this.getModel(device).recordQuizzes([++this.quizCount]);
        return device.playQuiz(this.quizCount);
      case 'reset':
        this.getModel(device).recordReset(await device.listQuizzes());
        return device.resetStatistics();
      case 'signIn': {
        this.copyConfirmations.set(device, action.isCopyConfirmed);
        const result = this.network.server.accounts.signIn('google', action.subject, '');
        return device.accountManager.signIn(
          { ...result, method: 'google' },
          action.isCopyConfirmed,
        );
      }
      case 'signOut':
        return device.accountManager.signOut();
      case 'deleteAccount':
        return device.account.user
          ? device.accountManager.deleteAccount().catch(ignoreApiError)
          : undefined;
      case 'expireAllTokens':
        return this.network.server.accounts.expireAllTokens();
      case 'restart':
        await device.restart();
        return this.observeMerges(device);
      case 'sync':
        return this.sync(device, [...action.requestPlans]);
    }
  }

  private async sync(
    device: Device,
    plans: (Step & { kind: 'sync' })['requestPlans'],
  ): Promise<void> {
    let plan: (typeof plans)[number] | undefined;
    const isSyncRoute = (route: string) => route.endsWith(' /sync');
    device.connection.intercept = (route) =>
      isSyncRoute(route) ? (plan = plans.shift())?.fault : undefined;
    device.connection.beforeResponse = (route) =>
      isSyncRoute(route) && plan?.concurrentStep
        ? this.run(device, plan.concurrentStep)
        : undefined;
    await device.sync().catch(ignoreApiError);
    plans.length = 0;
  }

  private async recordFavourite(
    device: Device,
    entryId: number,
    isStarred: boolean,
  ): Promise<FavouriteRecord> {
    const favourite = (await loadFavourite(device, entryId)) as FavouriteRecord;
    expect(favourite.deleted).toBe(!isStarred);
    this.getModel(device).recordFavourite(favourite);
    return favourite;
  }

  /** A merge must be allowed, add every visible quiz, and outrank the server with every star. */
  private observeMerges(device: Device): void {
    device.accountManager.mergeOwner = async (...parameters) => {
      const [stars, quizzes] = [await device.listStars(), await device.listQuizzes()];
      const isAllowed =
        device.account.ownerId === GUEST_OWNER_ID || this.copyConfirmations.get(device);
      await AccountManager.prototype.mergeOwner.apply(device.accountManager, parameters);
      expect(isAllowed).toBe(true);
      this.getModel(device).recordQuizzes(quizzes);
      const user = [...this.network.server.accounts.usersByIdentity.values()].find(
        ({ id }) => id === device.account.ownerId,
      );
      for (const entryId of stars) {
        const { updatedAt } = await this.recordFavourite(device, entryId, true);
        expect(updatedAt).toBeGreaterThan(
          user?.records.favourites.get(entryId)?.record.updatedAt ?? 0,
        );
      }
    };
  }
}

it('converges on three devices with nothing lost and nothing leaked', async () => {
  const clockSkew = fc.integer({ min: -DAY_MS, max: DAY_MS });
  const timedStep = fc.record({
    deviceIndex: fc.nat(2),
    elapsedMs: fc.constantFrom(0, 1, 5000, -2000),
    action: step,
  });

  const property = fc.asyncProperty(
    fc.tuple(clockSkew, clockSkew, clockSkew),
    fc.array(timedStep, { maxLength: 120, size: 'max' }),
    async (clockSkewsMs, steps) => {
      const simulation = new Simulation();
      const devices = await Promise.all(clockSkewsMs.map((skewMs) => simulation.addDevice(skewMs)));
      for (const { deviceIndex, elapsedMs, action } of steps) {
        simulation.network.nowMs += elapsedMs;
        await simulation.run(devices[deviceIndex] as Device, action);
      }

      for (const subject of SUBJECTS) {
        for (const device of devices) {
          await simulation.run(device, { kind: 'signIn', subject, isCopyConfirmed: false });
          await device.sync();
        }
        for (const device of devices) {
          await device.sync();
          const { stars, quizzes } = simulation.getModel(device).getExpectedData();
          expect(await device.listStars()).toEqual(stars);
          expect(await device.listQuizzes()).toEqual(quizzes);
          expect(await device.countAnswers()).toBe(quizzes.length * 2);
          expect(await device.countPending()).toBe(0);
        }
      }
      await Promise.all(devices.map((device) => device.database.close()));
    },
  );

  await fc.assert(property, { seed: 20_270_110, numRuns: 150 });
}, 180_000);
