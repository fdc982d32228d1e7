import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  getProjectQuery,
  PICKABLE_PROJECTS_QUERY,
} from '../../../shared/queries/projects';

/** Reads the picker's list first, because that list is available offline. */
export function useProjectName(projectId: string | undefined) {
  const { data: projects } = useInfiniteQuery({
    ...PICKABLE_PROJECTS_QUERY,
    enabled: false,
  });
  const listedProject = projects?.find(({ id }) => id === projectId);
  const { data: project } = useQuery({
    ...getProjectQuery(projectId ?? ''),
    enabled: Boolean(projectId) && !listedProject,
  });
  return (listedProject ?? project)?.name;
}
