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

export const KIND_GROUPS = [
  {
    name: 'customers',
    kinds: [
      'customer_assigned',
      'follow_up_due',
      'visit_booked',
      'visit_changed',
      'visit_cancelled',
      'visit_due',
    ],
  },
  {
    name: 'reviews',
    kinds: ['review_submitted', 'review_approved', 'review_rejected'],
  },
  {
    name: 'projects',
    kinds: [
      'project_assigned',
      'stage_late',
      'instalment_due',
      'warranty_ticket_assigned',
    ],
  },
  {
    name: 'quality',
    kinds: [
      'inspection_requested',
      'defect_opened',
      'defect_fixed',
      'defect_reopened',
      'defect_overdue',
    ],
  },
] as const;
