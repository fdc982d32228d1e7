import type { Schemas } from '../../../shared/infrastructure/api/types';
import {
  createPagedQuery,
  createQuery,
} from '../../../shared/infrastructure/query/queryKeys';

export type Notification = Schemas['Notification'];
export type NotificationKind = Notification['kind'];
export type NotificationSettings = Schemas['NotificationSettings'];

export const SETTINGS_QUERY = createQuery('/notification-settings', {});

export function getInboxQuery(isUnreadOnly: boolean) {
  return createPagedQuery('/notifications', {
    query: { read: isUnreadOnly ? false : undefined },
  });
}
