import type { Role } from '../../../shared/infrastructure/api/types';
import type { NotificationKind } from './notifications';

type GroupName = 'customers' | 'reviews' | 'projects' | 'quality';

const OWNERS: Role[] = ['sales', 'admin'];
const TEAM: Role[] = ['designer', 'pm', 'admin'];
const MANAGERS: Role[] = ['pm', 'admin'];

/** Each kind's group in the settings, and the roles that can receive it; without `roles`, all. */
const KIND_SETTINGS: Record<
  NotificationKind,
  { group: GroupName; roles?: Role[] }
> = {
  customer_assigned: { group: 'customers', roles: OWNERS },
  follow_up_due: { group: 'customers', roles: OWNERS },
  visit_booked: { group: 'customers', roles: ['designer'] },
  visit_changed: { group: 'customers', roles: ['designer'] },
  visit_cancelled: { group: 'customers', roles: ['designer'] },
  visit_due: { group: 'customers', roles: ['designer'] },
  review_submitted: { group: 'reviews', roles: ['reviewer'] },
  review_approved: { group: 'reviews', roles: TEAM },
  review_rejected: { group: 'reviews', roles: TEAM },
  project_assigned: { group: 'projects', roles: TEAM },
  stage_late: { group: 'projects', roles: MANAGERS },
  instalment_due: { group: 'projects', roles: ['sales', ...MANAGERS] },
  warranty_ticket_assigned: { group: 'projects' },
  inspection_requested: { group: 'quality', roles: ['inspector'] },
  defect_opened: { group: 'quality', roles: MANAGERS },
  defect_fixed: { group: 'quality', roles: ['inspector', 'admin'] },
  defect_reopened: { group: 'quality', roles: MANAGERS },
  defect_overdue: { group: 'quality', roles: ['inspector', ...MANAGERS] },
};

/** Returns the kinds that a holder of `userRoles` can receive, by group. */
export function listKindGroups(userRoles: readonly Role[]) {
  const kinds = (Object.keys(KIND_SETTINGS) as NotificationKind[]).filter(
    kind =>
      KIND_SETTINGS[kind].roles?.some(role => userRoles.includes(role)) ?? true,
  );
  const groupNames = new Set(kinds.map(kind => KIND_SETTINGS[kind].group));
  return [...groupNames].map(name => ({
    name,
    kinds: kinds.filter(kind => KIND_SETTINGS[kind].group === name),
  }));
}
