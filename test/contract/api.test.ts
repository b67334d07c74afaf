import {
  createAuthClient,
  SessionClient,
  subscribeToChanges,
  type AuthClient,
  type Changes,
  type ServerConnection,
  type Session,
} from '@wortfarbe/api-client';
import { randomUUID } from 'node:crypto';
import { createExportLink } from '../../src/sync/createExportLink';
import { InMemoryServer } from '../server/InMemoryServer';
import { RealServer } from '../server/RealServer';
import { buildFavourite, buildQuizSession, buildSessionId, createRange } from '../server/records';
import { TestDevice } from '../server/TestDevice';

type ServerUnderTest = Pick<RealServer, 'connection' | 'createIdToken' | 'readCode' | 'stop'>;

async function startInMemoryServer(): Promise<ServerUnderTest> {
  const server = new InMemoryServer();
  return {
    connection: server.connect(),
    createIdToken: async (subject) => subject,
    readCode: async (address) => server.accounts.codesByAddress.get(address)?.code ?? '',
    stop: async () => undefined,
  };
}

function createClient(connection: ServerConnection, session: Session): SessionClient {
  return new SessionClient({
    connection,
    session,
    onRenewed: async () => undefined,
    onEnded: async () => undefined,
  });
}

describe.each([
  ['the in-memory server', startInMemoryServer],
  ['the Django server', () => RealServer.start()],
])('%s', (_name, startServer) => {
  let server: ServerUnderTest;
  let auth: AuthClient;
  let subject: string;
  let client: SessionClient;

  async function signIn(name: string): Promise<SessionClient> {
    return createClient(
      server.connection,
      await auth.signInWithGoogle({ idToken: await server.createIdToken(name) }),
    );
  }

  const push = (changes: Partial<Changes>) =>
    client.pushChanges({ favourites: [], quizSessions: [], ...changes });

  beforeAll(async () => {
    server = await startServer();
    auth = createAuthClient(server.connection);
  });
  afterAll(() => server?.stop());
  beforeEach(async () => {
    subject = randomUUID();
    client = await signIn(subject);
  });

  describe('sign-in', () => {
    const createAddress = () => `${subject}@example.com`;

    it('returns the same user for the same subject', async () => {
      expect((await signIn(subject)).session).toMatchObject({
        userId: client.session.userId,
        email: createAddress(),
      });
    });

    it('accepts a code once, for an account apart from the Google one', async () => {
      await auth.requestEmailCode(` ${createAddress().toUpperCase()}`, 'en');
      const code = await server.readCode(createAddress());

      expect((await auth.verifyEmailCode(createAddress(), code)).userId).not.toBe(
        client.session.userId,
      );
      await expect(auth.verifyEmailCode(createAddress(), code)).rejects.toThrow('code_expired');
    });

    it('allows five attempts', async () => {
      await auth.requestEmailCode(createAddress(), 'en');
      const code = await server.readCode(createAddress());
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
        await expect(
          auth.verifyEmailCode(createAddress(), code === '111111' ? '222222' : '111111'),
        ).rejects.toThrow('code_incorrect');
      }

      await expect(auth.verifyEmailCode(createAddress(), code)).rejects.toThrow(
        'too_many_attempts',
      );
    });

    it('rejects an invalid address', async () => {
      await expect(auth.requestEmailCode('anna', 'en')).rejects.toThrow('invalid_email');
    });
  });

  describe('a session', () => {
    it('can be refreshed twice with one token', async () => {
      await auth.refreshSession(client.session.refreshToken);
      const session = await auth.refreshSession(client.session.refreshToken);

      expect((await createClient(server.connection, session).pullChanges(0)).nextSince).toBe(0);
    });

    it('ends with sign-out', async () => {
      await auth.signOut(client.session.refreshToken);
      await expect(client.pullChanges(0)).rejects.toThrow('session_expired');
    });

    it('ends on every device with account deletion', async () => {
      await (await signIn(subject)).deleteAccount();
      await expect(client.pullChanges(0)).rejects.toThrow('account_deleted');
    });

    it('can export', async () => {
      expect(await createExportLink(client)).toMatch(/^http/);
    });
  });

  describe('sync', () => {
    it('returns pushed records once, and only to their user', async () => {
      const changes = { favourites: [buildFavourite(1)], quizSessions: [buildQuizSession(1)] };
      await push(changes);

      const page = await client.pullChanges(0);

      const noChanges = { favourites: [], quizSessions: [], hasMore: false };
      expect(page).toMatchObject({ ...changes, hasMore: false });
      expect(await client.pullChanges(page.nextSince)).toMatchObject({
        ...noChanges,
        nextSince: page.nextSince,
      });
      expect(await (await signIn(randomUUID())).pullChanges(0)).toMatchObject(noChanges);
    });

    it.each([
      [{ updatedAt: 99, deleted: true }, {}],
      [{ deleted: true }, {}],
      [{ addedAt: 101 }, { addedAt: 101 }],
      [
        { updatedAt: 101, deleted: true },
        { updatedAt: 101, deleted: true },
      ],
    ])('resolves a star followed by %j to %j', async (secondWrite, expectedOverrides) => {
      await push({ favourites: [buildFavourite(1)] });
      await push({ favourites: [buildFavourite(1, secondWrite)] });

      expect((await client.pullChanges(0)).favourites).toEqual([
        buildFavourite(1, expectedOverrides),
      ]);
    });

    it('keeps quiz sessions immutable and their tombstones final', async () => {
      const tombstone = { id: buildSessionId(2), content: null };
      await push({ quizSessions: [buildQuizSession(1), buildQuizSession(2), tombstone] });
      await push({ quizSessions: [buildQuizSession(1, { answers: [] }), buildQuizSession(2)] });

      expect((await client.pullChanges(0)).quizSessions).toEqual([buildQuizSession(1), tombstone]);
    });

    it('rejects invalid records by index and stores the others', async () => {
      const result = await push({
        favourites: [buildFavourite(1), buildFavourite(1_000_000)],
        quizSessions: [buildQuizSession(1, { length: 0 })],
      });

      expect(result).toMatchObject({
        rejectedFavourites: [{ index: 1 }],
        rejectedQuizSessions: [{ index: 0 }],
      });
      expect(await client.pullChanges(0)).toMatchObject({
        favourites: [buildFavourite(1)],
        quizSessions: [],
      });
    });

    it('pages both kinds as one sequence', async () => {
      await push({ favourites: createRange(1, 1000).map((entryId) => buildFavourite(entryId)) });
      await push({
        favourites: [buildFavourite(1001)],
        quizSessions: createRange(1, 100).map((index) => buildQuizSession(index)),
      });
      await push({ quizSessions: [buildQuizSession(101)] });

      const first = await client.pullChanges(0);
      const second = await client.pullChanges(first.nextSince);
      const third = await client.pullChanges(second.nextSince);

      expect(
        [first, second, third].map((page) => [
          page.favourites.length,
          page.quizSessions.length,
          page.hasMore,
        ]),
      ).toEqual([
        [1000, 0, true],
        [1, 100, true],
        [0, 1, false],
      ]);
    });

    it('refuses too many records', async () => {
      const favourites = createRange(1, 1001).map((entryId) => buildFavourite(entryId));
      await expect(push({ favourites })).rejects.toThrow('invalid_request');
    });

    it('refuses a body above 2 MB', async () => {
      const quizSessions = [buildQuizSession(1, { sourceValue: 'x'.repeat(2 ** 21) })];
      await expect(push({ quizSessions })).rejects.toThrow('payload_too_large');
    });

    it("signals a change to the user's other device", async () => {
      const otherClient = await signIn(subject);
      let onSignal = (): void => undefined;
      const waitForSignal = () => new Promise<void>((resolve) => (onSignal = resolve));
      const unsubscribe = subscribeToChanges(server.connection, otherClient, () => onSignal());
      await waitForSignal();

      await Promise.all([waitForSignal(), push({ favourites: [buildFavourite(1)] })]);
      unsubscribe();

      expect((await otherClient.pullChanges(0)).favourites).toEqual([buildFavourite(1)]);
    });

    it("accepts everything that the app's sync sends", async () => {
      const [phone, tablet] = [
        await TestDevice.create(server.connection),
        await TestDevice.create(server.connection),
      ];
      await phone.setStarred(1, true);
      await phone.playQuiz(1, 0);
      await phone.playQuiz(2);

      for (const device of [phone, tablet]) {
        await device.signIn(await server.createIdToken(subject));
        expect(await device.sync()).toEqual({ rejectedCount: 0 });
      }

      expect([await tablet.listStars(), await tablet.listQuizzes()]).toEqual([[1], [1, 2]]);
    });
  });
});
