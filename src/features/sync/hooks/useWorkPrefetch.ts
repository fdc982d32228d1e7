import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  useMembership,
  useSession,
} from '../../../shared/infrastructure/session/useSession';
import { WORKBENCH_QUERY } from '../../../shared/queries/workbench';
import { prefetchWork } from '../prefetch/prefetchWork';
import { useIsOnline } from './useIsOnline';

/** Lets the screen's own requests go first, and merges a burst of live updates. */
const PREFETCH_DELAY_MS = 1_000;
/** Every change in the company refetches the Workbench, and a prefetch costs several lists. */
const MIN_PREFETCH_INTERVAL_MS = 30_000;

/**
 * Prefetches after each fetch of the Workbench, which happens at the start, on
 * reconnection, on a return to the foreground and after every change.
 */
export function useWorkPrefetch(): void {
  const { queryClient } = useSession();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const { dataUpdatedAt } = useQuery(WORKBENCH_QUERY);
  const completionTimeRef = useRef(0);

  useEffect(() => {
    if (!isOnline || dataUpdatedAt === 0) {
      return;
    }
    const controller = new AbortController();
    const delayMs = Math.max(
      PREFETCH_DELAY_MS,
      completionTimeRef.current + MIN_PREFETCH_INTERVAL_MS - Date.now(),
    );
    const timer = setTimeout(async () => {
      try {
        await prefetchWork(queryClient, membership, controller.signal);
        completionTimeRef.current = Date.now();
      } catch {
        // After a failure or an abort, the next run continues with what is still missing.
      }
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [queryClient, membership, isOnline, dataUpdatedAt]);
}
