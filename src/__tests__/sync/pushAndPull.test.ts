import { buildFavourite, buildSessionId, createRange } from '../../../test/server/records';
import {
  failOnce,
  runDuringNext,
  TestNetwork,
  type Device,
} from '../../../test/server/TestNetwork';
import { abandonActiveQuiz } from '../../database/quizSessions';
import { loadSyncState } from '../../database/syncState';

const HOUR_MS = 3_600_000;

let network: TestNetwork;
let phone: Device;
let tablet: Device;

async function syncInOrder(...devices: Device[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}

beforeEach(async () => {
  network = new TestNetwork({ favourites: 2, quizSessions: 1 });
  phone = await network.addDevice('anna');
  tablet = await network.addDevice('anna');
});

describe('the cursor', () => {
  it('pushes, then pulls', async () => {
    await phone.setStarred(1, true);
    await phone.sync();
    expect(phone.connection.routes).toEqual(['POST /sync', 'GET /sync']);
  });

  it('makes one request when nothing changed', async () => {
    await phone.sync();
    expect(phone.connection.routes).toEqual(['GET /sync']);
  });

  it('is not advanced by a push, which only sets lastSyncAt', async () => {
    await phone.setStarred(1, true);
    network.nowMs = 1_000_000_500;
    failOnce(phone.connection, 'GET /sync', 500);

    await expect(phone.sync()).rejects.toThrow('server_error');

    expect(await loadSyncState(phone.scope)).toEqual({ cursor: 0, lastSyncAt: 1_000_000_500 });
  });

  it("is not the server's clock", async () => {
    network.nowMs += HOUR_MS;
    await tablet.sync();
    network.nowMs -= HOUR_MS;
    await phone.setStarred(1, true);

    await syncInOrder(phone, tablet);

    expect(await tablet.listStars()).toEqual([1]);
  });

  it('is rolled back with a page that cannot be stored', async () => {
    await phone.setStarred(1, true);
    await phone.sync();
    await tablet.database.executeBatch([
      {
        sql: `CREATE TRIGGER disk_full BEFORE INSERT ON favourites BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
      },
    ]);

    await expect(tablet.sync()).rejects.toMatchObject({ message: 'disk full' });

    expect((await loadSyncState(tablet.scope)).cursor).toBe(0);
  });

  it('resumes an interrupted pull after the last stored page', async () => {
    await Promise.all(createRange(1, 5).map((entryId) => phone.setStarred(entryId, true)));
    await phone.sync();
    failOnce(tablet.connection, 'GET /sync', 'unreachable', 1);
    await expect(tablet.sync()).rejects.toThrow('unreachable');

    await tablet.sync();

    expect(await tablet.listStars()).toEqual([1, 2, 3, 4, 5]);
    expect(tablet.connection.routes).toHaveLength(4);
  });
});

describe('last write wins', () => {
  it('keeps the later edit, even if it is pushed first', async () => {
    await phone.setStarred(1, true);
    network.nowMs += 1;
    await tablet.setStarred(1, false);

    await syncInOrder(tablet, phone, tablet);

    expect([await phone.listStars(), await tablet.listStars()]).toEqual([[], []]);
  });

  it.each([true, false])('lets the star win a tie (star pushed first: %s)', async (isStarFirst) => {
    await phone.setStarred(1, isStarFirst);
    await tablet.setStarred(1, !isStarFirst);

    await syncInOrder(phone, tablet, phone);

    expect([await phone.listStars(), await tablet.listStars()]).toEqual([[1], [1]]);
  });

  it('keeps a local star against a pulled tombstone of the same time', async () => {
    await phone.setStarred(1, false);
    await phone.sync();
    runDuringNext(tablet.connection, 'GET /sync', () => tablet.setStarred(1, true));

    await tablet.sync();

    expect([await tablet.listStars(), await tablet.countPending()]).toEqual([[1], 1]);
  });

  it('lets an edit outrank a pulled record from the future', async () => {
    const client = await phone.accountManager.requireClient();
    await client.pushChanges({
      favourites: [buildFavourite(1, { updatedAt: network.nowMs + HOUR_MS })],
      quizSessions: [],
    });
    await tablet.sync();

    await tablet.setStarred(1, false);
    await syncInOrder(tablet, phone);

    expect(await phone.listStars()).toEqual([]);
  });

  it("corrects a device's clock by its offset from the server's", async () => {
    const fastDevice = await network.addDevice('anna', HOUR_MS);
    await fastDevice.setStarred(1, true);
    network.nowMs += 1;
    await phone.setStarred(1, false);

    await syncInOrder(fastDevice, phone, fastDevice);

    expect(await fastDevice.listStars()).toEqual([]);
  });
});

describe('the queue', () => {
  it('keeps a favourite pending that is edited during its push', async () => {
    await phone.setStarred(1, true);
    runDuringNext(phone.connection, 'POST /sync', () => phone.setStarred(1, false));

    await phone.sync();

    expect([await phone.listStars(), await phone.countPending()]).toEqual([[], 1]);
  });

  it('keeps a quiz session pending that is reset during its push', async () => {
    await phone.playQuiz(1);
    runDuringNext(phone.connection, 'POST /sync', () => phone.resetStatistics());

    await syncInOrder(phone, phone, tablet);

    expect([await phone.listQuizzes(), await tablet.listQuizzes()]).toEqual([[], []]);
  });

  it('keeps a tombstone after it has synced', async () => {
    await phone.setStarred(1, false);
    await phone.sync();

    const rows = await phone.database.query('SELECT is_deleted, is_synced FROM favourites');
    expect(rows).toEqual([{ is_deleted: 1, is_synced: 1 }]);
  });

  it.each(['unreachable', 'lostResponse', 500] as const)(
    'keeps changes after %s',
    async (fault) => {
      await phone.setStarred(1, true);
      failOnce(phone.connection, 'POST /sync', fault);

      await expect(phone.sync()).rejects.toMatchObject({ failure: { isRetryable: true } });

      expect(await phone.countPending()).toBe(1);
    },
  );

  it('pushes at most 1,000 favourites and 100 quiz sessions a request', async () => {
    const device = await new TestNetwork().addDevice('anna');
    await Promise.all(createRange(1, 1001).map((entryId) => device.setStarred(entryId, true)));
    await Promise.all(createRange(1, 201).map((index) => device.playQuiz(index)));

    await device.sync();

    expect(device.connection.routes.filter((route) => route === 'POST /sync')).toHaveLength(3);
    expect(await device.countPending()).toBe(0);
  });

  it('is not blocked by a full page of invalid records, which stay on the device', async () => {
    await Promise.all(createRange(-999, 1001).map((entryId) => phone.setStarred(entryId, true)));

    const result = await phone.sync();
    await tablet.sync();

    expect(result).toEqual({ rejectedCount: 1000 });
    expect([await tablet.listStars(), await phone.countPending()]).toEqual([[1], 1000]);
  });

  it('runs one sync at a time, and one more for all requests made meanwhile', async () => {
    let laterSyncs: Promise<unknown> = Promise.resolve();
    runDuringNext(phone.connection, 'GET /sync', async () => {
      await phone.setStarred(1, true);
      laterSyncs = Promise.all([phone.sync(), phone.sync(), phone.sync()]);
    });

    await phone.sync();
    await laterSyncs;

    expect(phone.connection.routes).toEqual(['GET /sync', 'POST /sync', 'GET /sync']);
  });
});

describe('quiz sessions', () => {
  it('arrive with every column and answer', async () => {
    await phone.playQuiz(1);

    await syncInOrder(phone, tablet);

    for (const sql of ['SELECT * FROM quiz_sessions', 'SELECT * FROM quiz_answers']) {
      expect(await tablet.database.query(sql)).toEqual(await phone.database.query(sql));
    }
    expect(await tablet.countAnswers()).toBe(2);
  });

  it('do not sync while active', async () => {
    await phone.playQuiz(1, 1);
    await phone.sync();
    expect(phone.connection.routes).toEqual(['GET /sync']);
  });

  it('sync when abandoned, even without an answer', async () => {
    await phone.playQuiz(1, 0);
    await abandonActiveQuiz(phone.scope, 3000);

    await syncInOrder(phone, tablet);

    const rows = await tablet.database.query('SELECT id, status FROM quiz_sessions');
    expect(rows).toEqual([{ id: buildSessionId(1), status: 'abandoned' }]);
  });

  it('are not duplicated by a retry after a lost response', async () => {
    await phone.playQuiz(1);
    failOnce(phone.connection, 'POST /sync', 'lostResponse');
    await expect(phone.sync()).rejects.toThrow('unreachable');

    await syncInOrder(phone, tablet);

    expect([await phone.countAnswers(), await tablet.countAnswers()]).toEqual([2, 2]);
  });

  it('are erased everywhere by a reset, except those that the device had not seen', async () => {
    await phone.playQuiz(1);
    await syncInOrder(phone, tablet);
    await tablet.playQuiz(2);
    await tablet.sync();

    await phone.resetStatistics();
    await syncInOrder(phone, tablet);

    expect([await phone.listQuizzes(), await tablet.listQuizzes()]).toEqual([[2], [2]]);
    expect(await tablet.countAnswers()).toBe(2);
  });
});
