import { useEffect } from 'react';
import type { RecordKind } from '../../../shared/infrastructure/api/types';
import { invalidateKinds } from '../../../shared/infrastructure/query/invalidation';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import type { SyncQueue } from '../../../shared/infrastructure/sync/queue/SyncQueue';
import { RECORD_KINDS } from '../../../shared/infrastructure/sync/queuedBodies';

/** Refetches what each sent write changed. A long queue shares one refetch among many writes. */
export function useOutcomeInvalidation(queue: SyncQueue): void {
  const { queryClient } = useSession();

  useEffect(() => {
    const changedKinds = new Set<RecordKind>();
    let isRefetching = false;

    async function refetchChangedKinds() {
      isRefetching = true;
      while (changedKinds.size > 0) {
        const kinds = [...changedKinds];
        changedKinds.clear();
        await invalidateKinds(queryClient, kinds);
      }
      isRefetching = false;
    }

    return queue.consumer.subscribeToOutcomes(kind => {
      changedKinds.add(RECORD_KINDS[kind]);
      if (!isRefetching) {
        void refetchChangedKinds();
      }
    });
  }, [queue, queryClient]);
}
