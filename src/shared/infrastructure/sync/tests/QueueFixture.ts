import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import type { JsonObject, NewWrite } from '../queue/records';
import { SyncQueue } from '../queue/SyncQueue';
import { FakeSyncServer } from './FakeSyncServer';

export const SCOPE = {
  serverUrl: 'http://127.0.0.1',
  companyId: 'company-1',
  userId: 'user-1',
};

export function createWrite(overrides: Partial<NewWrite> = {}): NewWrite {
  return {
    kind: 'siteLog',
    recordId: 'log-1',
    body: { text: 'Grouted' },
    baseUpdatedAt: null,
    capturedAt: '2027-01-11T01:00:00.000Z',
    title: 'Riverside 12-1803',
    subtitle: 'Tiling',
    editRoute: { name: 'SiteLogForm', params: {} },
    ...overrides,
  };
}

/** A phone with one connected queue, and its server. */
export class QueueFixture {
  readonly services = createFakeServices();
  readonly server = new FakeSyncServer();
  queue = this.openQueue();

  get snapshot() {
    return this.queue.store.getSnapshot();
  }

  /** Replaces the queue with one that knows only what is on disk. */
  async restartApp(scope = SCOPE) {
    this.queue.consumer.disconnectTransport(this.server);
    this.queue = this.openQueue(scope);
    await this.queue.store.ensureLoaded();
  }

  drainQueue() {
    return this.queue.consumer.drainQueue();
  }

  /** Enqueues a write and waits for one attempt to send it. */
  async saveWrite(overrides: Partial<NewWrite> = {}) {
    await this.queue.enqueueWrite(createWrite(overrides));
    await jest.advanceTimersByTimeAsync(0);
  }

  saveMeasurement(body: JsonObject, baseUpdatedAt: string | null = null) {
    const recordId = 'measurement-1';
    return this.saveWrite({
      kind: 'measurement',
      recordId,
      body,
      baseUpdatedAt,
    });
  }

  createPhoto(key = 'key-1') {
    const fileName = `photo-${key}.jpg`;
    this.services.fileSystem.documents.set(fileName, new Uint8Array(1));
    return { key, fileName, mimeType: 'image/jpeg' };
  }

  private openQueue(scope = SCOPE) {
    const queue = new SyncQueue(this.services, scope);
    queue.consumer.connectTransport(this.server);
    return queue;
  }
}
