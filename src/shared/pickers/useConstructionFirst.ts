import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { Schemas } from '../infrastructure/api/types';
import { getProjectsQuery } from '../queries/projects';

type ProjectSummary = Schemas['ProjectSummary'];

interface Options {
  isMine?: boolean;
  isEnabled?: boolean;
}

/** Returns `projects` with those under construction first, including ones beyond its loaded pages. */
export function useConstructionFirst(
  projects: readonly ProjectSummary[] | undefined,
  { isMine, isEnabled = true }: Options = {},
): readonly ProjectSummary[] | undefined {
  const { data: constructionProjects = [] } = useInfiniteQuery({
    ...getProjectsQuery({ isMine, stage: 'construction' }),
    enabled: isEnabled,
    subscribed: useIsFocused(),
  });
  if (!projects || !isEnabled) {
    return projects;
  }
  const loadedIds = new Set(projects.map(({ id }) => id));
  return [
    ...projects.filter(({ stage }) => stage === 'construction'),
    ...constructionProjects.filter(({ id }) => !loadedIds.has(id)),
    ...projects.filter(({ stage }) => stage !== 'construction'),
  ];
}
