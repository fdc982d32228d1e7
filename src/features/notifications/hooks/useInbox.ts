import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import { UNREAD_COUNT_QUERY } from '../../../shared/queries/notifications';
import { getInboxQuery } from '../domain/notifications';

export function useInbox() {
  const write = useApiWrite();
  const showError = useErrorToast();
  const { localNotifier } = useDeviceServices();
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const query = useInfiniteQuery(getInboxQuery(filter === 'unread'));
  const unreadCount = useQuery(UNREAD_COUNT_QUERY).data?.unreadCount ?? 0;

  function markAllRead() {
    return write(['notification'], api => api.POST('/notifications/read-all'))
      .then(() => localNotifier.clearNotifications())
      .catch(showError);
  }

  return { query, filter, setFilter, unreadCount, markAllRead };
}
