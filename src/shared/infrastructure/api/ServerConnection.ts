import createClient from 'openapi-fetch';
import { v4 as createUuid } from 'uuid';
import type { DeviceServices } from '../../ports/DeviceServices';
import type { Tokens } from '../../ports/storage';
import { hasErrorCode, unwrapResult } from './ApiError';
import { createPublicApi, sendRequest } from './createPublicApi';
import type { paths } from './schema.generated';
import type { Api } from './types';

/** Longer than any request's timeout. After it, an identical write is a new action and not a retry. */
export const RETRY_WINDOW_MS = 10 * 60_000;

interface UnsettledWrite {
  /** The method, URL and body. */
  signature: string;
  idempotencyKey: string;
  sentAtMs: number;
}

/** Authenticated HTTP to one server, with one token refresh shared by all requests. */
export class ServerConnection {
  readonly api: Api;
  private readonly publicApi: Api;
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;
  /** The latest write, while its outcome is unknown. */
  private unsettledWrite: UnsettledWrite | null = null;

  constructor(
    private readonly services: DeviceServices,
    readonly serverUrl: string,
    private tokens: Tokens,
    private readonly onSessionEnd: () => void,
  ) {
    this.publicApi = createPublicApi(services, serverUrl);
    this.api = createClient<paths>({
      baseUrl: serverUrl,
      fetch: request =>
        request.method === 'GET'
          ? this.fetch(request)
          : this.fetchIdempotently(request),
    });
  }

  /** Calls `send` with the access token, and once more with a new token after a 401. */
  async sendAuthorized<Result extends { status: number }>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken } = this.tokens;
    const result = await send(accessToken);
    if (result.status !== 401) {
      return result;
    }
    if (accessToken === this.tokens.accessToken) {
      await this.refreshTokens();
    }
    return accessToken === this.tokens.accessToken
      ? result
      : send(this.tokens.accessToken);
  }

  fetch(request: Request): Promise<Response> {
    return this.sendAuthorized(accessToken => {
      const authorizedRequest = request.clone();
      authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
      return sendRequest(this.services, authorizedRequest);
    });
  }

  /** Stops refreshing, and asks the server to revoke the session. Offline, it expires there. */
  close(): void {
    this.isClosed = true;
    this.publicApi
      .POST('/auth/sign-out', this.getRefreshOptions())
      .catch(() => undefined);
  }

  /**
   * A retry of a write whose response was lost reuses its key, so it has no second effect.
   * Only the latest write can be retried: after "on, off", a replay of "on" would change nothing.
   */
  private async fetchIdempotently(request: Request): Promise<Response> {
    const body = await request.clone().text();
    const signature = `${request.method} ${request.url} ${body}`;
    const previous = this.unsettledWrite;
    const isRetry =
      previous?.signature === signature &&
      Date.now() - previous.sentAtMs < RETRY_WINDOW_MS;
    const idempotencyKey = isRetry ? previous.idempotencyKey : createUuid();
    this.unsettledWrite = { signature, idempotencyKey, sentAtMs: Date.now() };
    request.headers.set('Idempotency-Key', idempotencyKey);
    const response = await this.fetch(request);
    if (
      response.status < 500 &&
      this.unsettledWrite?.idempotencyKey === idempotencyKey
    ) {
      this.unsettledWrite = null;
    }
    return response;
  }

  private refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestNewTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requestNewTokens(): Promise<void> {
    try {
      const tokens = await unwrapResult(
        this.publicApi.POST('/auth/refresh', this.getRefreshOptions()),
      );
      if (!this.isClosed) {
        await this.services.tokenStore.writeTokens(this.serverUrl, tokens);
        this.tokens = tokens;
      }
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      if (!this.isClosed) {
        this.onSessionEnd();
      }
    }
  }

  private getRefreshOptions() {
    return { headers: { Authorization: `Bearer ${this.tokens.refreshToken}` } };
  }
}
