import { useInfiniteQuery } from '@tanstack/react-query';
import { QueryList } from '../components/QueryList';
import { ProjectStageBadge } from '../components/statusBadges';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useSearchText } from '../hooks/useSearchText';
import type { Schemas } from '../infrastructure/api/types';
import { getProjectsQuery, PICKABLE_PROJECTS_QUERY } from '../queries/projects';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { usePickerText } from './locales';
import { useConstructionFirst } from './useConstructionFirst';

export type PickedProject = Schemas['ProjectSummary'];

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  onSelect: (project: PickedProject) => void;
}

/** Picks a project that is not cancelled. Those under construction come first. */
export function ProjectSheet(props: Props) {
  return props.isOpen ? <OpenProjectSheet {...props} /> : null;
}

function OpenProjectSheet({ onClose, title, onSelect }: Props) {
  const t = usePickerText();
  const isNarrow = useIsNarrow();
  const { searchFieldProps, searchText = '' } = useSearchText();
  const listQuery = useInfiniteQuery(PICKABLE_PROJECTS_QUERY);
  const searchQuery = useInfiniteQuery({
    ...getProjectsQuery({ isCancelled: false, searchText }),
    enabled: searchText !== '',
  });
  // Until the server answers, and offline, the search runs over the cached list.
  const hasServerResults = searchText !== '' && searchQuery.isSuccess;
  const cachedMatches = useConstructionFirst(listQuery.data)?.filter(project =>
    matchesSearch(project, searchText),
  );

  function selectProject(project: PickedProject) {
    onClose();
    onSelect(project);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title ?? t('project.label')}
      body="list"
      header={
        <SearchField placeholder={t('project.search')} {...searchFieldProps} />
      }
    >
      <QueryList
        query={hasServerResults ? searchQuery : listQuery}
        items={hasServerResults ? undefined : cachedMatches}
        isFiltered={searchText !== ''}
        empty={
          <EmptyState
            isCompact
            illustration="house"
            title={t('project.empty')}
            message={t('project.emptyMessage')}
          />
        }
        renderItem={project => (
          <ListRow
            title={project.name}
            subtitle={project.customer.name}
            trailing={!isNarrow && <ProjectStageBadge stage={project.stage} />}
            hasChevron={false}
            onPress={() => selectProject(project)}
          >
            {isNarrow && <ProjectStageBadge stage={project.stage} />}
          </ListRow>
        )}
      />
    </Sheet>
  );
}

function matchesSearch(
  { name, customer }: PickedProject,
  searchText: string,
): boolean {
  return `${name}\n${customer.name}`
    .toLowerCase()
    .includes(searchText.toLowerCase());
}
