import type { Role, Schemas } from '../../../shared/infrastructure/api/types';
import {
  createPagedQuery,
  createQuery,
} from '../../../shared/infrastructure/query/queryKeys';

export type User = Schemas['User'];
export type Invite = Schemas['Invite'];
export type AssignmentCounts = Schemas['AssignmentCounts'];

export const ROLES = [
  'sales',
  'designer',
  'reviewer',
  'pm',
  'inspector',
  'admin',
] as const satisfies Role[];

/** For each replacement: the roles that can take over, and the work that they take. */
export const REPLACEMENTS = [
  { name: 'ownerId', roles: ['sales', 'admin'], countNames: ['customerCount'] },
  {
    name: 'designerId',
    roles: ['designer'],
    countNames: ['visitCount', 'designedProjectCount'],
  },
  {
    name: 'pmId',
    roles: ['pm', 'admin'],
    countNames: ['managedProjectCount', 'warrantyTicketCount'],
  },
] as const;

export const INVITES_QUERY = createPagedQuery('/invites', {});

export function getStaffQuery(active: boolean, searchText?: string) {
  return createPagedQuery('/users', { query: { active, searchText } });
}

export function getUserQuery(userId: string) {
  return createQuery('/users/{user_id}', { path: { user_id: userId } });
}

/** Many kinds of record change the counts, so each screen fetches them again. */
export function getAssignmentsQuery(userId: string) {
  return {
    ...createQuery('/users/{user_id}/assignments', {
      path: { user_id: userId },
    }),
    staleTime: 0,
  };
}

export function hasOpenWork(counts: AssignmentCounts | undefined): boolean {
  return Object.values(counts ?? {}).some(count => count > 0);
}
