import { createNetworkConnection, type ServerConnection } from '@wortfarbe/api-client';
import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { getServiceUrls, spawnDevServer } from '../../dev/server/python';

const WAIT_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

// Node.js 20 has no global WebSocket.
globalThis.WebSocket ??= WebSocket as unknown as typeof globalThis.WebSocket;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

interface RealServerOptions {
  port?: number;
  /** Makes this a further process of `primary`, on its database. Stop it before `primary`. */
  primary?: RealServer;
}

/** The Django server on a loopback port, with Redis and a MySQL database that `stop` drops. */
export class RealServer {
  readonly connection: ServerConnection;
  readonly databaseUrl: string;
  private readonly process: ChildProcess;
  private output = '';

  private constructor(port: number, primary?: RealServer) {
    const { DATABASE_URL, REDIS_URL } = getServiceUrls();
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname += `_test_${randomBytes(4).toString('hex')}`;
    this.databaseUrl = primary?.databaseUrl ?? databaseUrl.href;
    this.connection = createNetworkConnection(`http://127.0.0.1:${port}`);
    this.process = spawnDevServer({
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        DATABASE_URL: this.databaseUrl,
        TEMPORARY_DATABASE: primary ? undefined : '1',
        CHANNEL_REDIS_URL: REDIS_URL,
        SERVER_HOST: '127.0.0.1',
        SERVER_PORT: String(port),
      },
    });
    for (const stream of [this.process.stdout, this.process.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
  }

  static async start({ port, primary }: RealServerOptions = {}): Promise<RealServer> {
    const server = new RealServer(port ?? (await findFreePort()), primary);
    await server.waitUntil(() => server.output.includes('Serving the API'));
    const healthUrl = `${server.connection.baseUrl}/health`;
    await server.waitUntil(() =>
      fetch(healthUrl).then(
        (response) => response.ok,
        () => false,
      ),
    );
    return server;
  }

  async stop(): Promise<void> {
    if (this.process.exitCode === null) {
      this.process.kill('SIGINT');
      await once(this.process, 'exit');
    }
  }

  /** Returns a Google-shaped token from the local identity provider. */
  async createIdToken(subject: string): Promise<string> {
    const response = await fetch(
      `${this.connection.baseUrl}/dev/google/credential?subject=${subject}`,
    );
    return ((await response.json()) as { idToken: string }).idToken;
  }

  /** Returns the latest code that the server printed for `address`. */
  readCode(address: string): Promise<string> {
    return this.waitUntil(() => {
      const mailLines = this.output
        .split('\n')
        .filter((line) => line.startsWith(`Mail to ${address}:`));
      return mailLines.at(-1)?.match(/\d{6}$/)?.[0];
    });
  }

  private async waitUntil<Value>(
    getValue: () => Value | Promise<Value>,
  ): Promise<NonNullable<Value>> {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (this.process.exitCode === null && Date.now() < deadlineMs) {
      const value = await getValue();
      if (value) {
        return value;
      }
      await delay(POLL_INTERVAL_MS);
    }
    await this.stop();
    throw new Error(`The server exited or exceeded ${WAIT_TIMEOUT_MS} ms:\n${this.output}`);
  }
}
