import createClient, { type Client } from 'openapi-fetch';
import { ApiError, getErrorCode } from './ApiError';
import { createAuthClient } from './authClient';
import type { paths } from './schema';
import { sendRequest, type FetchResult } from './sendRequest';
import type { Changes, Export, PullResult, PushResult, ServerConnection, Session } from './types';

export type SessionEndReason = 'expired' | 'deleted';

interface SessionClientOptions {
  connection: ServerConnection;
  session: Session;
  onRenewed(session: Session): Promise<void>;
  /** Called when the server refuses the refresh token. */
  onEnded(reason: SessionEndReason): Promise<void>;
}

type RequestOptions = {
  signal: AbortSignal;
  headers: { Authorization: string };
};

/** The calls of one signed-in user. After `close`, no response reaches the caller. */
export class SessionClient {
  private readonly options: SessionClientOptions;
  private readonly client: Client<paths>;
  private currentSession: Session;
  private pendingRenewal: Promise<void> | null = null;
  private isClosed = false;

  constructor(options: SessionClientOptions) {
    const { baseUrl, fetch } = options.connection;
    this.options = options;
    this.client = createClient<paths>({ baseUrl, fetch });
    this.currentSession = options.session;
  }

  get session(): Session {
    return this.currentSession;
  }

  pullChanges(since: number): Promise<PullResult> {
    return this.send((options) =>
      this.client.GET('/sync', { ...options, params: { query: { since } } }),
    );
  }

  pushChanges(body: Changes): Promise<PushResult> {
    return this.send((options) => this.client.POST('/sync', { ...options, body }));
  }

  requestExport(): Promise<Export> {
    return this.send((options) => this.client.POST('/account/exports', options));
  }

  getExport(exportId: string): Promise<Export> {
    const params = { path: { export_id: exportId } };
    return this.send((options) =>
      this.client.GET('/account/exports/{export_id}', { ...options, params }),
    );
  }

  deleteAccount(): Promise<void> {
    return this.send((options) => this.client.DELETE('/account', options));
  }

  close(): void {
    this.isClosed = true;
  }

  assertOpen(): void {
    if (this.isClosed) {
      throw new ApiError({ kind: 'sessionClosed', isRetryable: false });
    }
  }

  /** Replaces `refusedAccessToken`. All callers that were refused with it share one request. */
  async renewSession(refusedAccessToken: string): Promise<void> {
    if (refusedAccessToken === this.currentSession.accessToken) {
      this.pendingRenewal ??= this.requestRenewal().finally(() => {
        this.pendingRenewal = null;
      });
      await this.pendingRenewal;
    }
  }

  private async requestRenewal(): Promise<void> {
    const { connection, onRenewed, onEnded } = this.options;
    try {
      this.currentSession = await this.runWhileOpen(() =>
        createAuthClient(connection).refreshSession(this.currentSession.refreshToken),
      );
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'session_expired' || code === 'account_deleted') {
        await onEnded(code === 'account_deleted' ? 'deleted' : 'expired');
      }
      throw error;
    }
    await onRenewed(this.currentSession);
  }

  private async send<Data>(
    request: (options: RequestOptions) => Promise<FetchResult<Data>>,
  ): Promise<Data> {
    const sendWithToken = (accessToken: string) =>
      this.runWhileOpen(() =>
        sendRequest((signal) =>
          request({ signal, headers: { Authorization: `Bearer ${accessToken}` } }),
        ),
      );
    const { accessToken } = this.currentSession;
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (getErrorCode(error) !== 'not_authenticated') {
        throw error;
      }
      await this.renewSession(accessToken);
      return sendWithToken(this.currentSession.accessToken);
    }
  }

  private runWhileOpen<Data>(request: () => Promise<Data>): Promise<Data> {
    this.assertOpen();
    return request().finally(() => this.assertOpen());
  }
}
