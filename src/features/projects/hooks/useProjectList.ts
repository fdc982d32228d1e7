import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchText } from '../../../shared/hooks/useSearchText';
import type { Role } from '../../../shared/infrastructure/api/types';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { useConstructionFirst } from '../../../shared/pickers/useConstructionFirst';
import { getProjectsQuery } from '../../../shared/queries/projects';
import type { ProjectStage } from '../domain/project';

export interface ProjectListFilter {
  isMine: boolean;
  stage?: ProjectStage;
}

const ASSIGNABLE_ROLES: readonly Role[] = ['sales', 'designer', 'pm'];
const SITE_ROLES: readonly Role[] = ['pm', 'inspector'];

export function useProjectList() {
  const { roles } = useMembership().user;
  const [filter, setFilter] = useState<ProjectListFilter>({
    isMine: roles.every(role => ASSIGNABLE_ROLES.includes(role)),
  });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { searchFieldProps, searchText } = useSearchText();
  const isMine = filter.isMine || undefined;
  // A hidden tab stays mounted, and need not refetch until it shows.
  const subscribed = useIsFocused();
  const query = useInfiniteQuery({
    ...getProjectsQuery({ isMine, stage: filter.stage, searchText }),
    subscribed,
  });
  const { data: counts, refetch: refetchCounts } = useQuery({
    ...createQuery('/projects/counts', { query: { isMine } }),
    subscribed,
  });
  const isFiltered = Boolean(filter.stage || searchText);
  const projects = useConstructionFirst(query.data, {
    isMine,
    isEnabled: !isFiltered && roles.every(role => SITE_ROLES.includes(role)),
  });

  function toggleSearch() {
    searchFieldProps.onChangeText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return {
    query,
    projects,
    filter,
    setFilter,
    isFiltered,
    hasNoProjects: !isFiltered && !isMine && query.data?.length === 0,
    activeCount: counts && counts.design + counts.quoting + counts.construction,
    isSearchOpen,
    toggleSearch,
    searchFieldProps,
    refresh: () => Promise.all([query.refetch(), refetchCounts()]),
  };
}
