import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/fakes/createFakeServices';
import { getSessionStore } from '../../../src/shared/infrastructure/session/SessionStore';
import { connectQueue } from '../../../src/shared/infrastructure/sync/memberQueue';
import { deleteOrphanedPhotoFiles } from '../../../src/shared/infrastructure/sync/queue/photoFiles';
import { SyncQueue } from '../../../src/shared/infrastructure/sync/queue/SyncQueue';
import type { SyncScope } from '../../../src/shared/infrastructure/sync/queue/storageKeys';
import type { DeviceServices } from '../../../src/shared/ports/DeviceServices';
import { getServerUrl } from '../startServer';

const FAULT_PROBABILITY = 0.03;
const KILL_PROBABILITY = 0.005;

type Fault =
  | 'droppedRequest'
  | 'lostResponse'
  | 'serverError'
  | 'errorAfterCommit'
  | 'captivePortal'
  | 'expiredToken'
  | 'killInRequest'
  | 'killAfterStorageWrite';

/** The app's real session and sync queue on a phone whose network fails and whose app is killed. */
export class FaultyPhone {
  readonly faultCounts: Partial<Record<Fault, number>> = {};
  /** Keys that the server returned for uploads, whether or not the app received them. */
  readonly uploadedKeys = new Set<string>();
  services: FakeServices = createFakeServices({ serverUrl: getServerUrl() });
  queue!: SyncQueue;
  isOnline = false;
  private readonly expiredAuthorizations = new Set<string | null>();
  private killApp = () => {};
  private appExit = Promise.resolve('killed');

  constructor(
    private readonly scope: SyncScope,
    private readonly getRandom: () => number,
  ) {}

  /** Starts the app offline, with nothing but what is on disk. */
  async launchApp(): Promise<void> {
    this.isOnline = false;
    this.killApp();
    this.services = createFakeServices({ previousServices: this.services });
    const services = this.createKillableServices();
    const sessionStore = getSessionStore(services);
    await sessionStore.restoreSession();
    const state = sessionStore.getState();
    if (state.status !== 'signedIn') {
      throw new Error(
        `The session has status=${state.status} after a restart.`,
      );
    }
    await deleteOrphanedPhotoFiles(services);
    this.queue = new SyncQueue(services, this.scope);
    await this.queue.store.ensureLoaded();
    connectQueue(this.queue, { services, session: state.session });
  }

  /** Resolves with whether the app is still running after one drain. */
  async drainQueue(): Promise<boolean> {
    return (
      (await Promise.race([this.queue.consumer.drainQueue(), this.appExit])) !==
      'killed'
    );
  }

  /** After `killApp`, these services never answer again, as if the process had ended. */
  private createKillableServices(): DeviceServices {
    const { keyValueStore } = this.services;
    let isKilled = false;
    this.appExit = new Promise(resolve => {
      this.killApp = () => {
        isKilled = true;
        resolve('killed');
      };
    });
    const runWhileAlive = async <Result>(
      operation: () => Promise<Result>,
      killFault: Fault,
    ) => {
      const result = isKilled ? undefined : await operation();
      if (
        !isKilled &&
        this.isOnline &&
        this.rollFault(killFault, KILL_PROBABILITY)
      ) {
        this.killApp();
      }
      return isKilled ? new Promise<never>(() => {}) : (result as Result);
    };
    this.services.fetch = request =>
      runWhileAlive(() => this.sendRequest(request), 'killInRequest');
    return {
      ...this.services,
      keyValueStore: {
        getItem: key => keyValueStore.getItem(key),
        getAllKeys: () => keyValueStore.getAllKeys(),
        setItem: (key, value) =>
          runWhileAlive(
            () => keyValueStore.setItem(key, value),
            'killAfterStorageWrite',
          ),
        removeItem: key =>
          runWhileAlive(
            () => keyValueStore.removeItem(key),
            'killAfterStorageWrite',
          ),
      },
    };
  }

  private async sendRequest(request: Request): Promise<Response> {
    if (!this.isOnline || this.rollFault('droppedRequest')) {
      throw new TypeError('Network request failed');
    }
    if (this.rollFault('serverError')) {
      return new Response('{"code":"unavailable"}', { status: 503 });
    }
    if (this.rollFault('captivePortal')) {
      return new Response('<html>Sign in to Wi-Fi</html>');
    }
    this.expireAccessToken(request);
    const response = await fetch(request);
    const body = await response.text();
    if (request.url.endsWith('/media') && response.ok) {
      this.uploadedKeys.add(JSON.parse(body).key);
    }
    if (this.rollFault('lostResponse')) {
      throw new TypeError('Network request timed out');
    }
    return this.rollFault('errorAfterCommit')
      ? new Response('<html>Gateway Timeout</html>', { status: 504 })
      : new Response(body, response);
  }

  /** Makes the server refuse the request's access token from now on. */
  private expireAccessToken({ headers, url }: Request): void {
    const authorization = headers.get('Authorization');
    if (!url.endsWith('/auth/refresh') && this.rollFault('expiredToken')) {
      this.expiredAuthorizations.add(authorization);
    }
    if (this.expiredAuthorizations.has(authorization)) {
      headers.set('Authorization', 'Bearer expired');
    }
  }

  private rollFault(fault: Fault, probability = FAULT_PROBABILITY): boolean {
    const isInjected = this.getRandom() < probability;
    if (isInjected) {
      this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
    }
    return isInjected;
  }
}
