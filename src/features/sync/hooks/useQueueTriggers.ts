import { useCallback, useEffect } from 'react';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { measureClockOffset } from '../../../shared/infrastructure/sync/clockOffset';
import { connectQueue } from '../../../shared/infrastructure/sync/memberQueue';
import type { SyncQueue } from '../../../shared/infrastructure/sync/queue/SyncQueue';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { useOnAppActive } from './useOnAppActive';

/** Connects `queue` to the session, and drains it whenever the server may have become reachable. */
export function useQueueTriggers(queue: SyncQueue): void {
  const services = useDeviceServices();
  const session = useSession();

  useEffect(
    () => connectQueue(queue, { services, session }),
    [queue, services, session],
  );

  useOnAppActive(
    useCallback(
      () =>
        Promise.allSettled([
          queue.consumer.drainQueue(),
          measureClockOffset(services, session),
        ]),
      [queue, services, session],
    ),
  );
}
