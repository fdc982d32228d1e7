import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '../../../shared/components/QueryFallback';
import { ApiError } from '../../../shared/infrastructure/api/ApiError';
import {
  getStageContextQuery,
  getStagesQuery,
} from '../../../shared/queries/progress';
import { getProjectQuery } from '../../../shared/queries/projects';
import type { StageContext } from '../domain/stage';

/** Combines the project and its stages into the state of one query for `stageId`. */
export function useStageQuery(
  stageId: string,
  projectId = '',
): QueryState<StageContext> {
  const contextQuery = useQuery({
    ...getStageContextQuery(stageId),
    enabled: !projectId,
  });
  const projectQuery = useQuery({
    ...getProjectQuery(projectId),
    enabled: projectId !== '',
  });
  const stagesQuery = useQuery({
    ...getStagesQuery(projectId),
    enabled: projectId !== '',
  });
  const queries = projectId ? [projectQuery, stagesQuery] : [contextQuery];

  // A cached context also serves the forms that open from the stage, offline too.
  const project = projectQuery.data ?? contextQuery.data?.project;
  const stages = stagesQuery.data?.items ?? contextQuery.data?.stages;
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
