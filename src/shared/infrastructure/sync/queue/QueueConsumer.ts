import { findLocalPhotos } from '../../../media/photo';
import type { Unsubscribe } from '../../../ports/system';
import { EntrySender } from './EntrySender';
import { deleteUnreferencedFiles, type QueueServices } from './photoFiles';
import type { QueueStore } from './QueueStore';
import type { Entry, QueuedKind } from './records';
import type { SyncTransport } from './transport';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns a random delay between half of and the whole capped exponential delay. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (delayMs * (1 + Math.random())) / 2;
}

/** Sends entries one at a time while it is connected, and retries without limit. */
export class QueueConsumer {
  private readonly sender: EntrySender;
  private readonly transports = new Set<SyncTransport>();
  /** The entries whose last attempt failed, least recent failure first. */
  private readonly retryEntryIds = new Set<string>();
  private readonly outcomeListeners = new Set<(kind: QueuedKind) => void>();
  private consecutiveFailureCount = 0;
  private activeDrain: Promise<void> | null = null;
  private isDrainRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: QueueStore,
    private readonly services: QueueServices,
  ) {
    this.sender = new EntrySender(store, services.fileStore, () =>
      this.getTransport(),
    );
  }

  /** The screens and the background task each connect their own `transport`. */
  connectTransport(transport: SyncTransport): void {
    this.transports.add(transport);
  }

  disconnectTransport(transport: SyncTransport): void {
    this.transports.delete(transport);
    if (this.transports.size === 0) {
      clearTimeout(this.retryTimer);
    }
  }

  /** Calls `listener` after the server's decision about a write is stored. */
  subscribeToOutcomes(listener: (kind: QueuedKind) => void): Unsubscribe {
    this.outcomeListeners.add(listener);
    return () => this.outcomeListeners.delete(listener);
  }

  /** Resolves when nothing is left to send or an attempt has failed. Concurrent callers share one run. */
  drainQueue(): Promise<void> {
    this.isDrainRequested = true;
    this.activeDrain ??= this.runRequestedPasses();
    return this.activeDrain;
  }

  private async runRequestedPasses(): Promise<void> {
    do {
      this.isDrainRequested = false;
      clearTimeout(this.retryTimer);
      await this.runPass();
    } while (this.isDrainRequested);
    this.activeDrain = null;
  }

  private async runPass(): Promise<void> {
    const sentFileNames: string[] = [];
    try {
      await this.store.ensureLoaded();
      let entry = this.findNextEntry();
      while (entry) {
        await this.sendEntry(entry);
        const photos = findLocalPhotos([entry.body, entry.sentWrite]);
        sentFileNames.push(...photos.map(photo => photo.fileName));
        entry = this.findNextEntry();
      }
      this.store.finishPass(null);
    } catch (error) {
      this.scheduleRetry();
      this.store.finishPass(error);
    }
    await deleteUnreferencedFiles(this.services, sentFileNames);
  }

  private async sendEntry(entry: Entry): Promise<void> {
    this.retryEntryIds.delete(entry.id);
    try {
      await this.sender.sendEntry(entry);
    } catch (error) {
      this.retryEntryIds.add(entry.id);
      throw error;
    }
    this.consecutiveFailureCount = 0;
    this.outcomeListeners.forEach(listener => listener(entry.kind));
  }

  /** Entries take turns after a failure, so that one that always fails blocks no other. */
  private findNextEntry(): Entry | undefined {
    if (this.transports.size === 0) {
      return undefined;
    }
    const { entries } = this.store.getSnapshot();
    const pendingEntries = entries.filter(({ failure }) => failure === null);
    return (
      pendingEntries.find(({ id }) => !this.retryEntryIds.has(id)) ??
      [...this.retryEntryIds]
        .map(entryId => pendingEntries.find(({ id }) => id === entryId))
        .find(entry => entry !== undefined)
    );
  }

  private getTransport(): SyncTransport {
    const [transport] = this.transports;
    if (!transport) {
      throw new Error('The sync queue has no connected transport.');
    }
    return transport;
  }

  private scheduleRetry(): void {
    this.consecutiveFailureCount += 1;
    if (this.transports.size > 0) {
      this.retryTimer = setTimeout(
        () => this.drainQueue(),
        getRetryDelayMs(this.consecutiveFailureCount),
      );
    }
  }
}
