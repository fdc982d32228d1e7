import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

/** Every stage of the project, in order. */
export function getStagesQuery(projectId: string) {
  return createQuery('/stages', { query: { projectId } });
}

/** The stage's project and all its stages, for a task or notification, which names no project. */
export function getStageContextQuery(stageId: string) {
  return createQuery('/stages/{stage_id}/context', {
    path: { stage_id: stageId },
  });
}

export function getSiteLogsQuery(stageId: string) {
  return createPagedQuery('/site-logs', { query: { stageId } });
}
