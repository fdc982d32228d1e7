import { useQueueState } from './SyncContext';

/** Returns the number of records that have not reached the server, refused ones included. */
export function usePendingCount(): number {
  return useQueueState('entries').length;
}
