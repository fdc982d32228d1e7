import { useCallback } from 'react';
import type { Route } from '../../navigation/getRecordRoute';
import { useDeviceServices } from '../../ports/DeviceServices';
import { useToast } from '../../ui/useToast';
import { useSession } from '../session/useSession';
import { getServerTime } from './clockOffset';
import { useSyncText } from './locales';
import type { JsonObject, QueuedKind } from './queue/records';
import type { QueuedBody } from './queuedBodies';
import { useSyncQueue } from './SyncContext';

export interface WriteOptions<Kind extends QueuedKind> {
  kind: Kind;
  id: string;
  body: QueuedBody<Kind>;
  /** The server version that an edit of a measurement is based on. */
  updatedAt?: string | null;
  /** The name of the customer or project, for the Sync screen. */
  title: string;
  subtitle?: string;
  /** The form that corrects this write if the server refuses it. */
  editRoute: Route;
}

/** Returns a function that queues a write, and resolves with whether the phone could store it. */
export function useEnqueueWrite() {
  const t = useSyncText();
  const showToast = useToast();
  const services = useDeviceServices();
  const { serverUrl } = useSession();
  const queue = useSyncQueue();
  return useCallback(
    async function enqueueWrite<Kind extends QueuedKind>(
      options: WriteOptions<Kind>,
    ): Promise<boolean> {
      const {
        kind,
        id,
        body,
        updatedAt,
        title,
        subtitle = '',
        editRoute,
      } = options;
      try {
        await queue.enqueueWrite({
          kind,
          recordId: id,
          body: body as JsonObject,
          baseUpdatedAt: updatedAt ?? null,
          capturedAt: (await getServerTime(services, serverUrl)).toISOString(),
          title,
          subtitle,
          editRoute: { name: editRoute.name, params: { ...editRoute.params } },
        });
        return true;
      } catch {
        showToast({ message: t('storageFull'), tone: 'destructive' });
        return false;
      }
    },
    [queue, services, serverUrl, showToast, t],
  );
}
