import type { QueueStore } from './QueueStore';
import { pickWrite, type Entry, type SentWrite } from './records';
import type { Outcome } from './transport';

/**
 * Stores the server's decision about `write`. The entry is changed last, so that
 * after an interruption the replay produces the same receipt or conflict copy.
 */
export function settleEntry(
  store: QueueStore,
  entryId: string,
  write: SentWrite,
  outcome: Outcome,
): Promise<void> {
  return store.runMutation(async () => {
    const entry = store.entries.getItem(entryId);
    if (!entry) {
      return;
    }
    const hasNewerBody = entry.idempotencyKey !== write.idempotencyKey;
    switch (outcome.type) {
      case 'accepted':
        await saveReceipt(store, entry, write, outcome.updatedAt);
        return hasNewerBody
          ? store.entries.saveItem({
              ...entry,
              sentWrite: null,
              baseUpdatedAt:
                entry.kind === 'measurement' ? outcome.updatedAt : null,
            })
          : store.entries.deleteItem(entryId);
      case 'conflict':
        await store.conflictCopies.saveItem({
          ...pickWrite(entry),
          serverRecord: outcome.serverRecord,
        });
        return store.entries.deleteItem(entryId);
      case 'rejected':
        return store.entries.saveItem(
          hasNewerBody
            ? { ...entry, sentWrite: null }
            : { ...entry, failure: outcome.failure },
        );
    }
  });
}

function saveReceipt(
  store: QueueStore,
  entry: Entry,
  write: SentWrite,
  updatedAt: string | null,
): Promise<void> {
  const previous = store.receipts.getItem(entry.recordId);
  const isConsecutive =
    previous && [entry.baseUpdatedAt, updatedAt].includes(previous.updatedAt);
  const earlierVersions = isConsecutive ? previous.supersededVersions : [];
  return store.receipts.saveItem({
    ...pickWrite(entry),
    id: entry.recordId,
    body: write.body,
    capturedAt: write.capturedAt,
    updatedAt,
    supersededVersions: [...new Set([...earlierVersions, entry.baseUpdatedAt])],
    acknowledgedAtMs: Date.now(),
  });
}
