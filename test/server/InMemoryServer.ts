import type { ErrorCode, ServerConnection, Socket, SocketListener } from '@wortfarbe/api-client';
import { randomUUID } from 'node:crypto';
import { AccountStore, type StoredDevice } from './AccountStore';
import { ErrorResponse } from './ErrorResponse';
import { API_PAGE_LIMITS, type PageLimits } from './RecordStore';

export const BASE_URL = 'http://server.test';
const MAX_BODY_LENGTH = 2 * 1024 * 1024;

/** `lostResponse` fails after the server has processed the request; the others fail before. */
export type Fault =
  | 'timeout'
  | 'unreachable'
  | 'lostResponse'
  | 401
  | 500
  | { status: number; code: ErrorCode; retryAfterSeconds?: number };

/** A route is a method and a path, such as `POST /sync`. */
export type Interceptor = (route: string) => Fault | void | Promise<Fault | void>;

export interface InMemoryConnection extends ServerConnection {
  /** The routes requested so far. */
  routes: string[];
  /** Runs before each request, and may return a fault for it. */
  intercept: Interceptor;
  /** Runs after the server has processed a request, before the client gets the response. */
  beforeResponse(route: string): void | Promise<void>;
}

interface InMemoryServerOptions {
  pullLimits?: PageLimits;
  getNowMs?: () => number;
}

/** The API without a network or a database. An ID token is simply the provider's subject. */
export class InMemoryServer {
  readonly accounts = new AccountStore();
  private readonly devicesBySocket = new Map<SocketListener, StoredDevice>();
  private readonly pullLimits: PageLimits;
  private readonly getNowMs: () => number;

  constructor({
    pullLimits = API_PAGE_LIMITS,
    getNowMs = () => Date.now(),
  }: InMemoryServerOptions = {}) {
    this.pullLimits = pullLimits;
    this.getNowMs = getNowMs;
  }

  get openSocketCount(): number {
    return this.devicesBySocket.size;
  }

  /** Returns a new client's connection, which has its own faults. */
  connect(): InMemoryConnection {
    const connection: InMemoryConnection = {
      baseUrl: BASE_URL,
      routes: [],
      intercept: () => undefined,
      beforeResponse: () => undefined,
      fetch: (request) => this.fetch(connection, request),
      openSocket: (_url, listener) => this.openSocket(listener),
    };
    return connection;
  }

  private async fetch(connection: InMemoryConnection, request: Request): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    connection.routes.push(route);
    const fault = await connection.intercept(route);
    if (fault === 'timeout') {
      await new Promise((resolve) => request.signal.addEventListener('abort', resolve));
    }
    if (fault === 'timeout' || fault === 'unreachable') {
      throw new TypeError('Network request failed');
    }
    if (typeof fault === 'number') {
      return new ErrorResponse(
        fault,
        fault === 401 ? 'not_authenticated' : 'server_error',
      ).toResponse();
    }
    if (typeof fault === 'object') {
      return new ErrorResponse(fault.status, fault.code, fault.retryAfterSeconds).toResponse();
    }
    const response = await this.respond(route, request);
    await connection.beforeResponse(route);
    if (fault === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return response;
  }

  private async respond(route: string, request: Request): Promise<Response> {
    try {
      const result = this.dispatch(route, request, await request.text());
      return result ? Response.json(result) : new Response(null, { status: 204 });
    } catch (error) {
      if (error instanceof ErrorResponse) {
        return error.toResponse();
      }
      throw error;
    }
  }

  private dispatch(route: string, request: Request, bodyText: string): object | void {
    if (bodyText.length > MAX_BODY_LENGTH) {
      throw new ErrorResponse(413, 'payload_too_large');
    }
    const body = JSON.parse(bodyText || '{}');
    const address = body.email?.trim().toLowerCase();
    switch (route) {
      case 'POST /auth/google':
      case 'POST /auth/apple':
        return this.accounts.signIn(
          route.replace('POST /auth/', ''),
          body.idToken,
          `${body.idToken}@example.com`,
        );
      case 'POST /auth/email/request':
        return this.accounts.requestCode(address);
      case 'POST /auth/email/verify':
        return this.accounts.verifyCode(address, body.code);
      case 'POST /auth/refresh':
        return this.accounts.refresh(body.refreshToken);
      case 'POST /auth/sign-out':
        return this.accounts.signOut(body.refreshToken);
    }
    const device = this.accounts.authenticate(
      request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    );
    const { records, identity } = device.user;
    switch (route) {
      case 'GET /sync':
        return records.pull(
          Number(new URL(request.url).searchParams.get('since')),
          this.pullLimits,
          this.getNowMs(),
        );
      case 'POST /sync': {
        const previousChangeMs = records.lastChangeMs;
        const result = records.push(body, this.getNowMs());
        if (records.lastChangeMs !== previousChangeMs) {
          this.notifyOtherDevices(device);
        }
        return result;
      }
      case 'DELETE /account':
        this.accounts.usersByIdentity.delete(identity);
        return this.notifyOtherDevices(device);
      case 'POST /account/exports':
        return { id: randomUUID(), status: 'pending', url: null };
    }
    const exportId = /^GET \/account\/exports\/(.+)$/.exec(route)?.[1];
    if (exportId === undefined) {
      throw new ErrorResponse(404, 'not_found');
    }
    return { id: exportId, status: 'ready', url: `${BASE_URL}/export.json` };
  }

  private openSocket(listener: SocketListener): Socket {
    void Promise.resolve().then(listener.onOpen);
    let isClosed = false;
    return {
      send: (text) => {
        if (isClosed) {
          return;
        }
        try {
          this.devicesBySocket.set(
            listener,
            this.accounts.authenticate(JSON.parse(text).accessToken),
          );
        } catch {
          return listener.onClose(4401);
        }
        listener.onMessage('{"type": "ready"}');
      },
      close: () => {
        isClosed = true;
        this.devicesBySocket.delete(listener);
      },
    };
  }

  private notifyOtherDevices(origin: StoredDevice): void {
    for (const [listener, device] of this.devicesBySocket) {
      if (device.user === origin.user && device !== origin) {
        listener.onMessage('{"type": "changed"}');
      }
    }
  }
}
