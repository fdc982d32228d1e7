import type { Entry, QueuedKind, Receipt, StoredWrite } from './queue/records';
import type { QueuedBody } from './queuedBodies';

/** `synced` lasts from the acknowledgement until the server's data includes the write. */
export type SyncStatus = 'pending' | 'failed' | 'synced';

/** This phone's latest write of one record. */
export interface LocalWrite<Kind extends QueuedKind> {
  id: string;
  body: QueuedBody<Kind>;
  capturedAt: string;
  /** The server version for a further edit; null while the record is not on the server. */
  updatedAt: string | null;
  syncStatus: SyncStatus;
}

export interface ServerData {
  /** The `updatedAt` of each fetched record, by id. */
  versionsById: Map<string, string | undefined>;
  fetchedAtMs: number;
}

/** Returns the writes of `kind` that `serverData` does not show yet, newest first. */
export function selectLocalWrites<Kind extends QueuedKind>(
  kind: Kind,
  { entries, receipts }: { entries: Entry[]; receipts: Receipt[] },
  serverData: ServerData,
): LocalWrite<Kind>[] {
  const writesById = new Map<string, LocalWrite<Kind>>();
  const addWrite = (
    write: StoredWrite,
    updatedAt: string | null,
    syncStatus: SyncStatus,
  ) => {
    if (write.kind === kind) {
      const { recordId: id, capturedAt } = write;
      // `useEnqueueWrite` accepted this body for `kind`.
      const body = write.body as QueuedBody<Kind>;
      writesById.set(id, { id, body, capturedAt, updatedAt, syncStatus });
    }
  };
  receipts
    .filter(receipt => isAheadOfServerData(receipt, serverData))
    .forEach(receipt => addWrite(receipt, receipt.updatedAt, 'synced'));
  entries.forEach(entry =>
    addWrite(entry, entry.baseUpdatedAt, entry.failure ? 'failed' : 'pending'),
  );
  return [...writesById.values()].sort(
    (left, right) => Date.parse(right.capturedAt) - Date.parse(left.capturedAt),
  );
}

function isAheadOfServerData(
  receipt: Receipt,
  { versionsById, fetchedAtMs }: ServerData,
): boolean {
  if (!versionsById.has(receipt.recordId)) {
    return fetchedAtMs <= receipt.acknowledgedAtMs;
  }
  const version = versionsById.get(receipt.recordId);
  return version !== undefined && receipt.supersededVersions.includes(version);
}
