import type { paths } from '../infrastructure/api/schema.generated';
import {
  createPagedQuery,
  createQuery,
} from '../infrastructure/query/queryKeys';

type DefectFilter = paths['/defects']['get']['parameters']['query'];

export const DEFECT_COUNTS_QUERY = createQuery('/defects/counts', {});

/** Without `projectId`, the inspections of every project that is not cancelled. */
export function getInspectionsQuery(projectId?: string) {
  return createPagedQuery('/inspections', { query: { projectId } });
}

export function getInspectionQuery(inspectionId: string) {
  return createQuery('/inspections/{inspection_id}', {
    path: { inspection_id: inspectionId },
  });
}

export function getDefectsQuery(filter: DefectFilter) {
  return createPagedQuery('/defects', { query: filter });
}

/** Open and fixed defects. Each item is complete, so its screen also opens offline. */
export function getUnresolvedDefectsQuery(projectId?: string) {
  return getDefectsQuery({ projectId, isUnresolved: true, limit: 100 });
}

export function getDefectQuery(defectId: string) {
  return createQuery('/defects/{defect_id}', { path: { defect_id: defectId } });
}

export function getOpenInspectionRequestsQuery(projectId?: string) {
  return createPagedQuery('/inspection-requests', { query: { projectId } });
}

export function getInspectionRequestQuery(requestId: string) {
  return createQuery('/inspection-requests/{request_id}', {
    path: { request_id: requestId },
  });
}
