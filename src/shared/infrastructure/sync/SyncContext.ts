import { createContext, useContext, useSyncExternalStore } from 'react';
import type { QueueSnapshot } from './queue/QueueStore';
import type { SyncQueue } from './queue/SyncQueue';

export const SyncQueueContext = createContext<SyncQueue | null>(null);

export function useSyncQueue(): SyncQueue {
  const queue = useContext(SyncQueueContext);
  if (!queue) {
    throw new Error('useSyncQueue requires a SyncProvider.');
  }
  return queue;
}

/** Subscribes to one field, so that upload progress does not render every list again. */
export function useQueueState<Field extends keyof QueueSnapshot>(
  field: Field,
): QueueSnapshot[Field] {
  const { store } = useSyncQueue();
  return useSyncExternalStore(
    store.subscribe,
    () => store.getSnapshot()[field],
  );
}
