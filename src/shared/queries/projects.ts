import type { paths } from '../infrastructure/api/schema.generated';
import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

type ProjectFilter = paths['/projects']['get']['parameters']['query'];

export function getProjectsQuery(filter: ProjectFilter) {
  return createPagedQuery('/projects', { query: filter });
}

export function getProjectQuery(projectId: string) {
  return createQuery('/projects/{project_id}', {
    path: { project_id: projectId },
  });
}

/** What the project picker lists before a search. It is prefetched for offline use. */
export const PICKABLE_PROJECTS_QUERY = getProjectsQuery({
  isCancelled: false,
  limit: 100,
});

export function getCustomerProjectsQuery(customerId: string) {
  return getProjectsQuery({ customerId, limit: 100 });
}
