import {
  createPagedQuery,
  createQuery,
} from '../../../shared/infrastructure/query/queryKeys';

export function getCostsQuery(projectId: string) {
  return createPagedQuery('/costs', { query: { projectId } });
}

export function getCostQuery(costId: string) {
  return createQuery('/costs/{cost_id}', { path: { cost_id: costId } });
}

export function getCostSummaryQuery(projectId: string) {
  return createQuery('/projects/{project_id}/cost-summary', {
    path: { project_id: projectId },
  });
}
