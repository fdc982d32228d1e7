import { useCallback } from 'react';
import type { RecordKind } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { getRecordRoute } from '../../../shared/navigation/getRecordRoute';
import { useOpenRoute } from '../../../shared/navigation/useOpenRoute';
import type { NotificationTarget } from '../../../shared/ports/notifications';

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const openRoute = useOpenRoute();
  const write = useApiWrite();
  return useCallback(
    ({ notificationId, refKind, refId }) => {
      openRoute(
        getRecordRoute(refKind as RecordKind, refId) ?? {
          name: 'Notifications',
          params: undefined,
        },
      );
      const params = { path: { notification_id: notificationId } };
      // Offline, the record opens from the cache and the notification stays unread.
      write(['notification'], api =>
        api.POST('/notifications/{notification_id}/read', { params }),
      ).catch(() => undefined);
    },
    [openRoute, write],
  );
}
