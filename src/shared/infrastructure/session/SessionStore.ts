import type { QueryClient } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import type { DeviceServices } from '../../ports/DeviceServices';
import type { Tokens } from '../../ports/storage';
import type { Unsubscribe } from '../../ports/system';
import { ServerConnection } from '../api/ServerConnection';
import { createQueryClient } from '../query/createQueryClient';
import { QueryCacheStorage } from '../query/QueryCacheStorage';

const SERVER_URL_KEY = 'server-url';

export interface Session {
  serverUrl: string;
  connection: ServerConnection;
  queryClient: QueryClient;
  /** Deletes the tokens and cached records, and rejects if that fails. The sync queue stays on the phone. */
  signOut(): Promise<void>;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; serverUrl: string | null; hasExpired: boolean }
  | { status: 'signedIn'; session: Session };

export class SessionStore {
  private state: SessionState = { status: 'loading' };
  private restoration?: Promise<void>;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: DeviceServices) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session, if there is one, without using the network. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.loadSession().catch(error => {
      // The keychain is unreadable until the phone's first unlock, so allow another attempt.
      this.restoration = undefined;
      throw error;
    });
    return this.restoration;
  }

  async signIn(serverUrl: string, tokens: Tokens): Promise<void> {
    await this.services.keyValueStore.setItem(SERVER_URL_KEY, serverUrl);
    await this.services.tokenStore.writeTokens(serverUrl, tokens);
    await this.openSession(serverUrl, tokens);
  }

  private async loadSession(): Promise<void> {
    const { keyValueStore, tokenStore, presetServerUrl } = this.services;
    const serverUrl =
      (await keyValueStore.getItem(SERVER_URL_KEY)) ?? presetServerUrl;
    const tokens = serverUrl && (await tokenStore.readTokens(serverUrl));
    if (tokens) {
      await this.openSession(serverUrl, tokens);
    } else {
      this.setState({ status: 'signedOut', serverUrl, hasExpired: false });
    }
  }

  private async openSession(serverUrl: string, tokens: Tokens): Promise<void> {
    const closeSession = async (hasExpired: boolean) => {
      connection.close();
      // The connection is closed, so the session ends even if storage fails.
      await Promise.all([
        this.services.tokenStore.deleteTokens(serverUrl),
        cacheStorage.clear(),
      ]).finally(() =>
        this.setState({ status: 'signedOut', serverUrl, hasExpired }),
      );
    };
    const connection = new ServerConnection(
      this.services,
      serverUrl,
      tokens,
      // The server has revoked the tokens, so any that remain are harmless.
      () => closeSession(true).catch(() => undefined),
    );
    const queryClient = createQueryClient(connection.api);
    const cacheOwner = `${serverUrl}:${jwtDecode(tokens.accessToken).sub}`;
    const cacheStorage = new QueryCacheStorage(
      this.services.keyValueStore,
      queryClient,
      cacheOwner,
    );
    await cacheStorage.open();
    this.setState({
      status: 'signedIn',
      session: {
        serverUrl,
        connection,
        queryClient,
        signOut: () => closeSession(false),
      },
    });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}

const storesByServices = new WeakMap<DeviceServices, SessionStore>();

/** The app and its background task share one store, and so one token refresh. */
export function getSessionStore(services: DeviceServices): SessionStore {
  const store = storesByServices.get(services) ?? new SessionStore(services);
  storesByServices.set(services, store);
  return store;
}
