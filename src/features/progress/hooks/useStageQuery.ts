import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '../../../shared/components/QueryFallback';
import { ApiError } from '../../../shared/infrastructure/api/ApiError';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import { getStagesQuery } from '../../../shared/queries/progress';
import { getProjectQuery } from '../../../shared/queries/projects';
import type { StageContext } from '../domain/stage';

/** Combines the project and its stages into the state of one query for `stageId`. */
export function useStageQuery(
  stageId: string,
  knownProjectId?: string,
): QueryState<StageContext> {
  const lookupQuery = useQuery({
    ...createQuery('/stages/{stage_id}', { path: { stage_id: stageId } }),
    enabled: !knownProjectId,
  });
  const projectId = knownProjectId ?? lookupQuery.data?.projectId ?? '';
  const projectQuery = useQuery({
    ...getProjectQuery(projectId),
    enabled: projectId !== '',
  });
  const stagesQuery = useQuery({
    ...getStagesQuery(projectId),
    enabled: projectId !== '',
  });
  const queries = projectId ? [projectQuery, stagesQuery] : [lookupQuery];

  const project = projectQuery.data;
  const stages = stagesQuery.data?.items;
  const stage = stages?.find(({ id }) => id === stageId);
  const isDeleted = stages && !stage && !stagesQuery.isFetching;
  return {
    data: project && stages && stage && { project, stages, stage },
    error: isDeleted
      ? new ApiError(404, {
          code: 'not_found',
          message: `Stage id=${stageId} is not in project id=${projectId}.`,
        })
      : queries.find(query => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
