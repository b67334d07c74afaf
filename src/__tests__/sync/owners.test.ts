import {
  failOnce,
  runDuringNext,
  TestNetwork,
  type Device,
} from '../../../test/server/TestNetwork';
import { listLookupIds, recordLookup } from '../../database/lookups';
import { loadActiveQuiz } from '../../database/quizSessions';

let network: TestNetwork;

async function listAccountData(subject: string): Promise<{ stars: number[]; quizzes: number[] }> {
  const device = await network.addDevice(subject);
  return { stars: await device.listStars(), quizzes: await device.listQuizzes() };
}

/** Stars entry `index` and plays quiz `index`. */
async function addData(device: Device, index: number): Promise<void> {
  await device.setStarred(index, true);
  await device.playQuiz(index);
}

beforeEach(() => {
  network = new TestNetwork({ favourites: 1, quizSessions: 1 });
});

describe('a guest signing in', () => {
  let guest: Device;

  beforeEach(async () => {
    guest = await network.addGuestDevice();
    await addData(guest, 1);
    network.nowMs += 1000;
    const tablet = await network.addDevice('anna', 0);
    await addData(tablet, 2);
    await tablet.setStarred(3, true);
    await tablet.sync();
  });

  it('makes a union of both sides', async () => {
    await guest.signIn('anna');
    await guest.sync();

    expect(await listAccountData('anna')).toEqual({ stars: [1, 2, 3], quizzes: [1, 2] });
    expect(await guest.listStars()).toEqual([1, 2, 3]);
  });

  it("outranks the account's tombstone, even one from the future on the last page", async () => {
    network.nowMs += 60_000;
    const tablet = await network.addDevice('anna');
    await tablet.setStarred(1, false);
    await tablet.sync();
    network.nowMs -= 60_000;

    await guest.signIn('anna');
    await guest.sync();

    expect((await listAccountData('anna')).stars).toEqual([1, 2, 3]);
  });

  it("drops the guest's tombstones and reset", async () => {
    network.nowMs += 1000;
    await guest.setStarred(2, false);
    await guest.playQuiz(2);
    await guest.resetStatistics();

    await guest.signIn('anna');
    await guest.sync();

    expect(await listAccountData('anna')).toEqual({ stars: [1, 2, 3], quizzes: [2] });
  });

  it.each([
    ['GET /sync', 0],
    ['GET /sync', 1],
    ['POST /sync', 0],
    ['GET /sync', 2],
  ])('loses nothing if the app stops at %s number %i', async (route, skipCount) => {
    await guest.signIn('anna');
    failOnce(guest.connection, route, 'unreachable', skipCount);
    await expect(guest.sync()).rejects.toThrow('unreachable');

    await guest.restart();
    expect(await guest.listStars()).toContain(1);
    await guest.sync();

    expect(await listAccountData('anna')).toEqual({ stars: [1, 2, 3], quizzes: [1, 2] });
  });

  it("keeps the rows the guest's if the user signs out before the last page", async () => {
    await guest.signIn('anna');
    runDuringNext(guest.connection, 'GET /sync', () => guest.accountManager.signOut());

    await expect(guest.sync()).rejects.toThrow('sessionClosed');

    expect([guest.account.ownerId, await guest.listStars()]).toEqual(['guest', [1]]);
  });

  it('applies an edit made during the merge to the account', async () => {
    await guest.signIn('anna');
    const client = await guest.accountManager.requireClient();

    await Promise.all([
      guest.accountManager.mergeOwner(client, network.nowMs),
      guest.setStarred(1, false),
    ]);

    expect(await guest.listStars()).toEqual([]);
  });

  it('moves the lookups and the active quiz, and leaves no guest row', async () => {
    await recordLookup(guest.scope, 8);
    await recordLookup(guest.scope, 7);
    await guest.playQuiz(5, 1);

    await guest.signIn('anna');
    await guest.sync();

    expect(await listLookupIds(guest.scope)).toEqual([7, 8]);
    expect((await loadActiveQuiz(guest.scope))?.answers).toHaveLength(1);
    const tables = await guest.database.query<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND sql LIKE '%owner_id%'`,
    );
    for (const { name } of tables) {
      expect(await guest.database.query(`SELECT * FROM ${name} WHERE owner_id = 'guest'`)).toEqual(
        [],
      );
    }
  });
});

describe('after sign-out', () => {
  let phone: Device;

  beforeEach(async () => {
    phone = await network.addDevice('anna');
    await addData(phone, 1);
    await phone.sync();
    await phone.accountManager.signOut();
  });

  it('has no tokens and keeps the data visible', async () => {
    expect(await phone.tokenStorage.load()).toBeNull();
    expect([await phone.listStars(), await phone.listQuizzes()]).toEqual([[1], [1]]);
  });

  it('ends the session on the server', () => {
    expect(phone.connection.routes.at(-1)).toBe('POST /auth/sign-out');
  });

  it('syncs a removal when the same user returns, instead of merging', async () => {
    await phone.setStarred(1, false);

    await phone.signIn('anna');
    await phone.sync();

    expect((await listAccountData('anna')).stars).toEqual([]);
  });

  it('asks a different user, and not the same one, about the data', async () => {
    const { accountManager, account } = phone;
    expect(await accountManager.findForeignContents('other-user')).toEqual({
      favouriteCount: 1,
      quizCount: 1,
    });
    expect(await accountManager.findForeignContents(account.ownerId)).toBeNull();
  });

  it('hides everything from a different user and uploads nothing', async () => {
    await addData(phone, 2);
    await recordLookup(phone.scope, 7);
    await phone.playQuiz(3, 1);

    await phone.signIn('ben');
    await phone.sync();

    expect(await listAccountData('ben')).toEqual({ stars: [], quizzes: [] });
    expect([await phone.listStars(), await listLookupIds(phone.scope)]).toEqual([[], []]);
    expect(await loadActiveQuiz(phone.scope)).toBeNull();
  });

  it('gives a different user their own cursor', async () => {
    network.nowMs -= 60_000;
    const tablet = await network.addDevice('ben');
    await tablet.setStarred(9, true);
    await tablet.sync();

    await phone.signIn('ben');
    await phone.sync();

    expect(await phone.listStars()).toEqual([9]);
  });

  it.each([false, true])(
    'keeps unsynced data until its owner returns (copied: %s)',
    async (isCopyConfirmed) => {
      await addData(phone, 2);
      await phone.signIn('ben', isCopyConfirmed);
      await phone.sync();

      await phone.signIn('anna');
      await phone.sync();

      expect(await listAccountData('anna')).toEqual({ stars: [1, 2], quizzes: [1, 2] });
    },
  );

  it('copies the data to a different user who confirms', async () => {
    await phone.signIn('ben', true);
    await phone.sync();

    expect(await listAccountData('ben')).toEqual({ stars: [1], quizzes: [1] });
  });
});

describe('a response for the previous user', () => {
  it('is discarded', async () => {
    const phone = await network.addDevice('anna');
    const tablet = await network.addDevice('anna');
    await tablet.setStarred(1, true);
    await tablet.sync();
    runDuringNext(phone.connection, 'GET /sync', () => phone.signIn('ben'));

    await expect(phone.sync()).rejects.toThrow('sessionClosed');

    expect(await phone.database.query('SELECT * FROM favourites')).toEqual([]);
  });

  it.each(['expireAccessTokens', 'expireAllTokens'] as const)(
    'to a refresh leaves the new session alone (%s)',
    async (expireTokens) => {
      const phone = await network.addDevice('anna');
      network.server.accounts[expireTokens]();
      runDuringNext(phone.connection, 'POST /auth/refresh', () => phone.signIn('ben'));

      await expect(phone.sync()).rejects.toThrow('sessionClosed');

      expect(phone.account.user?.email).toBe('ben@example.com');
      expect((await phone.tokenStorage.load())?.userId).toBe(phone.account.user?.id);
    },
  );
});

describe('the end of a session', () => {
  let phone: Device;

  beforeEach(async () => {
    phone = await network.addDevice('anna');
    await addData(phone, 1);
  });

  it('keeps the data when the refresh token has expired', async () => {
    network.server.accounts.expireAllTokens();

    await expect(phone.sync()).rejects.toThrow('session_expired');

    expect(phone.account).toMatchObject({ user: null, sessionEndReason: 'expired' });
    expect(await phone.listStars()).toEqual([1]);
  });

  it('follows from tokens that are missing after a restore from backup', async () => {
    await phone.tokenStorage.clear();
    await phone.restart();

    await phone.sync();

    expect(phone.account).toMatchObject({ user: null, sessionEndReason: 'expired' });
  });

  it('does not follow from a keychain that cannot be read', async () => {
    await phone.restart();
    jest.spyOn(phone.tokenStorage, 'load').mockRejectedValueOnce(new Error('locked'));
    await expect(phone.sync()).rejects.toThrow('locked');

    await phone.sync();

    expect(await phone.countPending()).toBe(0);
  });

  it('works offline', async () => {
    phone.connection.intercept = () => 'unreachable';
    await phone.accountManager.signOut();
    expect(phone.account.user).toBeNull();
  });

  it.each([
    [false, { stars: [], quizzes: [] }],
    [true, { stars: [1], quizzes: [1] }],
  ])(
    'by deletion joins the rows to a later account only if confirmed: %s',
    async (isCopyConfirmed, expectedData) => {
      await phone.sync();
      await phone.accountManager.deleteAccount();
      expect(await phone.listStars()).toEqual([1]);

      await phone.signIn('anna', isCopyConfirmed);
      await phone.sync();

      expect(await listAccountData('anna')).toEqual(expectedData);
    },
  );

  it("by deletion reaches the user's other devices, which keep their rows", async () => {
    await (await network.addDevice('anna')).accountManager.deleteAccount();

    await expect(phone.sync()).rejects.toThrow('account_deleted');

    expect(phone.account).toMatchObject({
      user: null,
      isOwnerDeleted: true,
      sessionEndReason: 'deleted',
    });
    expect(await phone.listStars()).toEqual([1]);
  });

  it('by deletion succeeds when repeated after a lost response', async () => {
    failOnce(phone.connection, 'DELETE /account', 'lostResponse');
    await expect(phone.accountManager.deleteAccount()).rejects.toThrow('unreachable');

    await phone.accountManager.deleteAccount();

    expect(phone.account.sessionEndReason).toBe('deleted');
  });
});
