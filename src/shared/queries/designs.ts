import { createQuery } from '../infrastructure/query/queryKeys';

export function getDesignsQuery(projectId: string) {
  return createQuery('/designs', { query: { projectId, limit: 100 } });
}

export function getDesignQuery(designId: string) {
  return createQuery('/designs/{design_id}', { path: { design_id: designId } });
}
