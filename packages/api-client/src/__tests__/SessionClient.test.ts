import { InMemoryServer, type InMemoryConnection } from '../../../../test/server/InMemoryServer';
import { failOnce } from '../../../../test/server/TestNetwork';
import { SessionClient } from '../SessionClient';
import { subscribeToChanges } from '../subscribeToChanges';

let server: InMemoryServer;
let connection: InMemoryConnection;
let client: SessionClient;
const onRenewed = jest.fn(async () => undefined);
const onEnded = jest.fn(async () => undefined);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  server = new InMemoryServer();
  connection = server.connect();
  const session = server.accounts.signIn('google', 'anna', 'anna@example.com');
  client = new SessionClient({ connection, session, onRenewed, onEnded });
});

afterEach(() => jest.useRealTimers());

describe('a request', () => {
  it('times out after 10 seconds', async () => {
    connection.intercept = () => 'timeout';
    const onError = jest.fn();
    client.pullChanges(0).catch(onError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError.mock.calls[0][0].failure).toEqual({ kind: 'timeout', isRetryable: true });
  });

  it.each([
    [200, { kind: 'unreachable', isRetryable: true }],
    [401, { kind: 'response', isRetryable: false }],
    [502, { kind: 'response', isRetryable: true }],
  ])("fails without ending the session on a proxy's %i page", async (status, expectedFailure) => {
    const proxy = { ...connection, fetch: async () => new Response('<html>', { status }) };
    const proxiedClient = new SessionClient({
      connection: proxy,
      session: client.session,
      onRenewed,
      onEnded,
    });

    await expect(proxiedClient.pullChanges(0)).rejects.toMatchObject({ failure: expectedFailure });

    expect(onEnded).not.toHaveBeenCalled();
  });

  it('reports when a rate limit ends', async () => {
    jest.setSystemTime(1000);
    connection.intercept = () => ({ status: 429, code: 'rate_limited', retryAfterSeconds: 60 });

    await expect(client.requestExport()).rejects.toMatchObject({ failure: { retryAtMs: 61_000 } });
  });
});

describe('a 401', () => {
  it('shares one refresh among concurrent requests', async () => {
    server.accounts.expireAccessTokens();

    await Promise.all([client.pullChanges(0), client.pullChanges(0), client.requestExport()]);

    expect(connection.routes.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
    expect(onRenewed.mock.calls).toEqual([[client.session]]);
  });

  it('is retried once, and a second one does not end the session', async () => {
    connection.intercept = (route) => (route === 'GET /sync' ? 401 : undefined);

    await expect(client.pullChanges(0)).rejects.toThrow('not_authenticated');

    expect(connection.routes).toEqual(['GET /sync', 'POST /auth/refresh', 'GET /sync']);
    expect(onEnded).not.toHaveBeenCalled();
  });

  it.each([500, 'unreachable', 'lostResponse'] as const)(
    'keeps the session if the refresh fails with %s',
    async (fault) => {
      server.accounts.expireAccessTokens();
      failOnce(connection, 'POST /auth/refresh', fault);
      await expect(client.pullChanges(0)).rejects.toMatchObject({ failure: { isRetryable: true } });

      await client.pullChanges(0);

      expect(onEnded).not.toHaveBeenCalled();
    },
  );

  it('from the refresh ends the session', async () => {
    server.accounts.expireAllTokens();

    await expect(client.pullChanges(0)).rejects.toThrow('session_expired');

    expect(onEnded.mock.calls).toEqual([['expired']]);
  });
});

describe('subscribeToChanges', () => {
  it('renews a refused token and connects again', async () => {
    server.accounts.expireAccessTokens();
    const onSignal = jest.fn();

    subscribeToChanges(connection, client, onSignal);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(onSignal).toHaveBeenCalledTimes(1);
  });

  it('closes a socket that opens after it was unsubscribed, without sending the token', async () => {
    let isOpen = false;
    const send = jest.fn();
    connection.openSocket = (_url, listener) => {
      setTimeout(() => {
        isOpen = true;
        listener.onOpen();
      }, 100);
      return { send, close: () => (isOpen = false) };
    };

    subscribeToChanges(connection, client, jest.fn())();
    await jest.advanceTimersByTimeAsync(100);

    expect(isOpen).toBe(false);
    expect(send).not.toHaveBeenCalled();
  });

  it('backs off while the server is down, and stops when unsubscribed', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    jest.setSystemTime(0);
    const connectTimesMs: number[] = [];
    connection.openSocket = (_url, listener) => {
      connectTimesMs.push(Date.now());
      void Promise.resolve().then(() => listener.onClose(1006));
      return { send: jest.fn(), close: jest.fn() };
    };

    const unsubscribe = subscribeToChanges(connection, client, jest.fn());
    await jest.advanceTimersByTimeAsync(8_000);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(connectTimesMs).toEqual([0, 1_000, 3_000, 7_000]);
  });
});
