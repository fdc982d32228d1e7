import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  useMembership,
  useSession,
} from '../../../shared/infrastructure/session/useSession';
import { WORKBENCH_QUERY } from '../../../shared/queries/workbench';
import { prefetchWork } from '../prefetch/prefetchWork';
import { useIsOnline } from './useIsOnline';

/** Lets the screen's own requests go first, and merges a burst of live updates. */
const PREFETCH_DELAY_MS = 1_000;

/**
 * Prefetches after each fetch of the Workbench, which happens at the start, on
 * reconnection, on a return to the foreground and after every change.
 */
export function useWorkPrefetch(): void {
  const { queryClient } = useSession();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const { dataUpdatedAt } = useQuery(WORKBENCH_QUERY);

  useEffect(() => {
    if (!isOnline || dataUpdatedAt === 0) {
      return;
    }
    const controller = new AbortController();
    // After a failure or an abort, the next run continues with what is still missing.
    const timer = setTimeout(
      () =>
        prefetchWork(queryClient, membership, controller.signal).catch(
          () => undefined,
        ),
      PREFETCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [queryClient, membership, isOnline, dataUpdatedAt]);
}
