import { findLocalPhotos } from '../../../media/photo';
import type { KeyValueStore } from '../../../ports/storage';
import type { Unsubscribe } from '../../../ports/system';
import {
  conflictCopySchema,
  draftSchema,
  entrySchema,
  FORMAT_VERSION,
  receiptSchema,
  type ConflictCopy,
  type Draft,
  type Entry,
  type Receipt,
  type StoredWrite,
} from './records';
import { getKeyPrefix, type SyncScope } from './storageKeys';
import { StoredCollection } from './StoredCollection';

const RECEIPT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export interface Activity {
  entryId: string;
  photoCount: number;
  /** Includes the fraction of the current upload. */
  uploadedPhotoCount: number;
}

export interface QueueSnapshot {
  isLoaded: boolean;
  entries: Entry[];
  conflictCopies: ConflictCopy[];
  receipts: Receipt[];
  unreadableIds: string[];
  /** Keys of the local photos in `entries`. */
  queuedPhotoKeys: ReadonlySet<string>;
  /** The entry that is being sent. */
  activity: Activity | null;
  /** Why the last pass ended early, or null if it sent every entry. */
  retryError: unknown;
}

/** One user's persisted queue, as an external store for React. */
export class QueueStore {
  readonly entries: StoredCollection<Entry>;
  readonly conflictCopies: StoredCollection<ConflictCopy>;
  readonly receipts: StoredCollection<Receipt>;
  private readonly drafts: StoredCollection<Draft>;
  private readonly listeners = new Set<() => void>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private snapshot: QueueSnapshot = {
    isLoaded: false,
    entries: [],
    conflictCopies: [],
    receipts: [],
    unreadableIds: [],
    queuedPhotoKeys: new Set(),
    activity: null,
    retryError: null,
  };

  constructor(private readonly keyValueStore: KeyValueStore, scope: SyncScope) {
    this.entries = new StoredCollection(
      keyValueStore,
      getKeyPrefix(scope, 'entry'),
      entrySchema,
    );
    this.conflictCopies = new StoredCollection(
      keyValueStore,
      getKeyPrefix(scope, 'conflict'),
      conflictCopySchema,
    );
    this.receipts = new StoredCollection(
      keyValueStore,
      getKeyPrefix(scope, 'receipt'),
      receiptSchema,
    );
    this.drafts = new StoredCollection(
      keyValueStore,
      getKeyPrefix(scope, 'draft'),
      draftSchema,
    );
  }

  getSnapshot = (): QueueSnapshot => this.snapshot;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Runs `mutation` on the loaded collections, after all earlier mutations, and publishes the result. */
  runMutation<Result>(mutation: () => Promise<Result>): Promise<Result> {
    return this.runExclusively(() =>
      mutation().finally(() => this.publishCollections()),
    );
  }

  ensureLoaded(): Promise<void> {
    return this.runExclusively(async () => undefined);
  }

  /** Saves the fields that `getChanges` returns, unless the entry no longer exists. */
  updateEntry(
    entryId: string,
    getChanges: (entry: Entry) => Partial<Entry>,
  ): Promise<Entry | undefined> {
    return this.runMutation(async () => {
      const entry = this.entries.getItem(entryId);
      if (entry) {
        await this.entries.saveItem({ ...entry, ...getChanges(entry) });
      }
      return this.entries.getItem(entryId);
    });
  }

  setActivity(activity: Activity): void {
    this.publishChanges({ activity });
  }

  finishPass(retryError: unknown): void {
    this.publishChanges({ activity: null, retryError });
  }

  getDraft(draftKey: string): unknown {
    return this.drafts.getItem(draftKey)?.value;
  }

  saveDraft(draftKey: string, value: unknown): Promise<void> {
    return this.runExclusively(() =>
      this.drafts.saveItem({
        formatVersion: FORMAT_VERSION,
        id: draftKey,
        value,
      }),
    );
  }

  deleteDraft(draftKey: string): Promise<void> {
    return this.runExclusively(() => this.drafts.deleteItem(draftKey));
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => {
      if (!this.snapshot.isLoaded) {
        await this.loadCollections();
      }
      return task();
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private async loadCollections(): Promise<void> {
    const storageKeys = await this.keyValueStore.getAllKeys();
    await Promise.all(
      [this.entries, this.conflictCopies, this.receipts, this.drafts].map(
        collection => collection.loadItems(storageKeys),
      ),
    );
    const cutoffMs = Date.now() - RECEIPT_LIFETIME_MS;
    await Promise.allSettled(
      this.receipts
        .listItems()
        .filter(receipt => receipt.acknowledgedAtMs < cutoffMs)
        .map(receipt => this.receipts.deleteItem(receipt.id)),
    );
    this.publishCollections();
  }

  private publishCollections(): void {
    const entries = sortByCaptureTime(this.entries.listItems());
    const photos = findLocalPhotos(entries.map(entry => entry.body));
    this.publishChanges({
      isLoaded: true,
      entries,
      queuedPhotoKeys: new Set(photos.map(photo => photo.key)),
      conflictCopies: sortByCaptureTime(this.conflictCopies.listItems()),
      receipts: this.receipts.listItems(),
      unreadableIds: [
        ...this.entries.unreadableIds,
        ...this.conflictCopies.unreadableIds,
      ],
    });
  }

  private publishChanges(changes: Partial<QueueSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach(listener => listener());
  }
}

function sortByCaptureTime<Write extends StoredWrite>(
  writes: Write[],
): Write[] {
  return writes.sort(
    (left, right) => Date.parse(left.capturedAt) - Date.parse(right.capturedAt),
  );
}
