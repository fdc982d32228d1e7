import { useEffect, useState, type ReactNode } from 'react';
import {
  useMembership,
  useSession,
} from '../../../shared/infrastructure/session/useSession';
import { getMemberQueue } from '../../../shared/infrastructure/sync/memberQueue';
import { deleteOrphanedPhotoFiles } from '../../../shared/infrastructure/sync/queue/photoFiles';
import { SyncQueueContext } from '../../../shared/infrastructure/sync/SyncContext';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { useOutcomeInvalidation } from '../hooks/useOutcomeInvalidation';
import { useQueueTriggers } from '../hooks/useQueueTriggers';
import { useWorkPrefetch } from '../hooks/useWorkPrefetch';

/** Runs the member's queue. It renders `children` once the drafts are readable. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const services = useDeviceServices();
  const session = useSession();
  const membership = useMembership();
  const queue = getMemberQueue({ services, session, membership });
  const [isStarted, setIsStarted] = useState(false);
  useQueueTriggers(queue);
  useOutcomeInvalidation(queue);
  useWorkPrefetch();

  useEffect(() => {
    // If loading fails, the next save loads again and reports the failure.
    void Promise.allSettled([
      queue.store.ensureLoaded(),
      deleteOrphanedPhotoFiles(services),
    ]).then(() => setIsStarted(true));
  }, [queue, services]);

  return (
    <SyncQueueContext value={queue}>{isStarted && children}</SyncQueueContext>
  );
}
