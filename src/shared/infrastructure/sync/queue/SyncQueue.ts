import { v4 as createUuid } from 'uuid';
import { findLocalPhotos, serializeWithMediaKeys } from '../../../media/photo';
import { deleteUnreferencedFiles, type QueueServices } from './photoFiles';
import { QueueConsumer } from './QueueConsumer';
import { QueueStore } from './QueueStore';
import { FORMAT_VERSION, type Entry, type NewWrite } from './records';
import type { SyncScope } from './storageKeys';

/** One user's queued writes and what the user can do with them. Each method rejects if storage fails. */
export class SyncQueue {
  readonly store: QueueStore;
  readonly consumer: QueueConsumer;

  constructor(private readonly services: QueueServices, scope: SyncScope) {
    this.store = new QueueStore(services.keyValueStore, scope);
    this.consumer = new QueueConsumer(this.store, services);
  }

  /** Resolves once `write` is on disk. It replaces any unsent body of the same record. */
  async enqueueWrite(write: NewWrite): Promise<void> {
    await this.store.runMutation(() => this.saveWrite(write));
    void this.consumer.drainQueue();
  }

  async retryEntry(entryId: string): Promise<void> {
    await this.store.updateEntry(entryId, () => ({ failure: null }));
    void this.consumer.drainQueue();
  }

  /** Sends a failed entry as a new record under the parent that `changes` describes. */
  async moveEntry(
    entryId: string,
    changes: Pick<Entry, 'body' | 'title' | 'subtitle' | 'editRoute'>,
  ): Promise<void> {
    await this.store.updateEntry(entryId, () => ({
      ...changes,
      idempotencyKey: createUuid(),
      baseUpdatedAt: null,
      sentWrite: null,
      failure: null,
    }));
    void this.consumer.drainQueue();
  }

  /** Queues a conflict copy as an edit of the server's record that the copy was compared with. */
  async applyConflictCopy(copyId: string): Promise<void> {
    await this.store.runMutation(async () => {
      const copy = this.store.conflictCopies.getItem(copyId);
      if (copy) {
        const { serverRecord, ...write } = copy;
        await this.saveWrite({
          ...write,
          baseUpdatedAt: serverRecord.updatedAt,
        });
        await this.store.conflictCopies.deleteItem(copyId);
      }
    });
    void this.consumer.drainQueue();
  }

  /** Deletes the entry, conflict copy or unreadable value with `id`, and its photos. */
  async discardItem(id: string): Promise<void> {
    const { entries, conflictCopies } = this.store;
    const photos = await this.store.runMutation(async () => {
      const item = entries.getItem(id) ?? conflictCopies.getItem(id);
      await entries.deleteItem(id);
      await conflictCopies.deleteItem(id);
      return findLocalPhotos(item);
    });
    await deleteUnreferencedFiles(
      this.services,
      photos.map(photo => photo.fileName),
    );
  }

  private async saveWrite(write: NewWrite): Promise<void> {
    const { entries, receipts } = this.store;
    const entry = entries
      .listItems()
      .find(({ recordId }) => recordId === write.recordId);
    if (entry) {
      return entries.saveItem(mergeWrite(entry, write));
    }
    // A form that stayed open across an acknowledgement still holds the version before it.
    const receipt = receipts.getItem(write.recordId);
    const isBehindOwnWrite =
      receipt?.supersededVersions.includes(write.baseUpdatedAt) ?? false;
    if (receipt && isBehindOwnWrite && hasSameBody(receipt, write)) {
      return;
    }
    return entries.saveItem({
      ...write,
      formatVersion: FORMAT_VERSION,
      id: createUuid(),
      idempotencyKey: createUuid(),
      baseUpdatedAt:
        receipt && isBehindOwnWrite && write.kind === 'measurement'
          ? receipt.updatedAt
          : write.baseUpdatedAt,
      sentWrite: null,
      uploadedKeys: [],
      failure: null,
    });
  }
}

function mergeWrite(entry: Entry, write: NewWrite): Entry {
  const { body, title, subtitle, editRoute } = write;
  const merged = { ...entry, body, title, subtitle, editRoute, failure: null };
  if (hasSameBody(entry, write)) {
    return merged;
  }
  // Correcting a refused write changes neither when the work was done nor needs a replay.
  return entry.failure
    ? { ...merged, idempotencyKey: createUuid(), sentWrite: null }
    : { ...merged, idempotencyKey: createUuid(), capturedAt: write.capturedAt };
}

function hasSameBody(
  left: Pick<Entry, 'body'>,
  right: Pick<Entry, 'body'>,
): boolean {
  return (
    serializeWithMediaKeys(left.body) === serializeWithMediaKeys(right.body)
  );
}

const queuesByServices = new WeakMap<QueueServices, Map<string, SyncQueue>>();

/** Returns the one queue of `scope` in this process, which the screens and the background task share. */
export function getSyncQueue(
  services: QueueServices,
  scope: SyncScope,
): SyncQueue {
  const queues = queuesByServices.get(services) ?? new Map<string, SyncQueue>();
  queuesByServices.set(services, queues);
  const scopeKey = [scope.serverUrl, scope.companyId, scope.userId].join(' ');
  const queue = queues.get(scopeKey) ?? new SyncQueue(services, scope);
  queues.set(scopeKey, queue);
  return queue;
}
