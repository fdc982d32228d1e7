import {
  selectLocalWrites,
  type LocalWrite,
  type SyncStatus,
} from './localWrites';
import type { QueuedKind } from './queue/records';
import type { QueuedBody } from './queuedBodies';
import { useQueueState } from './SyncContext';

interface ServerItem {
  id: string;
  updatedAt?: string;
}

/** Returns the writes of `kind` that `items`, fetched at `dataUpdatedAt`, do not show yet, newest first. */
function useLocalWrites<Kind extends QueuedKind>(
  kind: Kind,
  items: readonly ServerItem[],
  dataUpdatedAt: number,
): LocalWrite<Kind>[] {
  const entries = useQueueState('entries');
  const receipts = useQueueState('receipts');
  const versionsById = new Map(items.map(item => [item.id, item.updatedAt]));
  return selectLocalWrites(
    kind,
    { entries, receipts },
    { versionsById, fetchedAtMs: dataUpdatedAt },
  );
}

/** Returns the write of record `id` that the query's data does not show yet, if any. */
export function useLocalWrite<Kind extends QueuedKind>(
  kind: Kind,
  id: string | undefined,
  query: { data: ServerItem | undefined; dataUpdatedAt: number },
): LocalWrite<Kind> | undefined {
  const items = query.data ? [query.data] : [];
  return useLocalWrites(kind, items, query.dataUpdatedAt).find(
    write => write.id === id,
  );
}

/** Returns the write of record `id` that is waiting in the queue or was refused, if any. */
export function useQueuedWrite<Kind extends QueuedKind>(
  kind: Kind,
  id: string | undefined,
): LocalWrite<Kind> | undefined {
  return useLocalWrites(kind, [], Infinity).find(write => write.id === id);
}

interface OverlayOptions<Kind extends QueuedKind, Item> {
  /** The server's items, already mapped to what a row needs. */
  items: readonly Item[];
  dataUpdatedAt: number;
  isInList: (body: QueuedBody<Kind>) => boolean;
  /** `serverItem` is the item that `write` replaces, if any. */
  createItem: (write: LocalWrite<Kind>, serverItem: Item | undefined) => Item;
}

/** Returns `items` with local edits applied, after the local records that the server's list lacks. */
export function useOverlaidList<
  Kind extends QueuedKind,
  Item extends ServerItem,
>(
  kind: Kind,
  { items, dataUpdatedAt, isInList, createItem }: OverlayOptions<Kind, Item>,
): (Item & { syncStatus: SyncStatus })[] {
  const writes = useLocalWrites(kind, items, dataUpdatedAt).filter(write =>
    isInList(write.body),
  );
  const createLocalItem = (write: LocalWrite<Kind>, serverItem?: Item) => ({
    ...createItem(write, serverItem),
    syncStatus: write.syncStatus,
  });
  const serverIds = new Set(items.map(item => item.id));
  return [
    ...writes
      .filter(write => !serverIds.has(write.id))
      .map(write => createLocalItem(write)),
    ...items.map(item => {
      const write = writes.find(({ id }) => id === item.id);
      return write
        ? createLocalItem(write, item)
        : { ...item, syncStatus: 'synced' as const };
    }),
  ];
}
