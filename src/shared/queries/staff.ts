import type { Role } from '../infrastructure/api/types';
import { createQuery } from '../infrastructure/query/queryKeys';

/** The active users who hold `role`, or all active users. */
export function getActiveUsersQuery(role?: Role) {
  return createQuery('/users', { query: { role, active: true, limit: 100 } });
}
