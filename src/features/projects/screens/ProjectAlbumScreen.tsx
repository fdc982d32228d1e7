import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getProjectQuery } from '../../../shared/queries/projects';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { AlbumEntryCard } from '../components/AlbumEntryCard';
import { countPhotos, type AlbumEntry } from '../domain/album';
import { useAlbum } from '../hooks/useAlbum';
import { useProjectText } from '../locales';

export function ProjectAlbumScreen({
  route: { params },
}: ScreenProps<'ProjectAlbum'>) {
  const t = useProjectText();
  const { data: project } = useQuery(getProjectQuery(params.projectId));
  const query = useQuery(
    createQuery('/projects/{project_id}/album', {
      path: { project_id: params.projectId },
    }),
  );
  return (
    <QueryScreen query={query} title={t('detail.album')} skeleton="cards">
      {({ entries }) => (
        <Album
          projectName={project?.name}
          entries={entries}
          onRefresh={() => query.refetch()}
        />
      )}
    </QueryScreen>
  );
}

interface AlbumProps {
  projectName: string | undefined;
  entries: readonly AlbumEntry[];
  onRefresh: () => unknown;
}

function Album({ projectName, entries, onRefresh }: AlbumProps) {
  const t = useProjectText();
  const { rows, groupingProps, filterProps } = useAlbum(entries);
  const hasPhotos = entries.length > 0;
  return (
    <Screen
      body="list"
      header={
        <>
          <StackHeader
            title={t('detail.album')}
            subtitle={joinDetails(
              projectName,
              hasPhotos &&
                t('album.photoCount', { count: countPhotos(entries) }),
            )}
          />
          {hasPhotos && (
            <View className="gap-2 px-5 py-1">
              <SegmentedControl {...groupingProps} />
              <FilterChips {...filterProps} />
            </View>
          )}
        </>
      }
    >
      <PagedList
        items={rows}
        getKey={row => row.key}
        layout="cards"
        onRefresh={onRefresh}
        renderItem={({ entry, groupTitle }) => (
          <View className="gap-3">
            {groupTitle !== undefined && <SectionLabel title={groupTitle} />}
            <AlbumEntryCard entry={entry} grouping={groupingProps.value} />
          </View>
        )}
        empty={
          <EmptyState
            illustration="house"
            title={t('album.emptyTitle')}
            message={t('album.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
