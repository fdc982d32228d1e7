import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

/** Every stage of the project, in order. */
export function getStagesQuery(projectId: string) {
  return createQuery('/stages', { query: { projectId } });
}

export function getSiteLogsQuery(stageId: string) {
  return createPagedQuery('/site-logs', { query: { stageId } });
}
