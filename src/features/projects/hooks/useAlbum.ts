import { useState } from 'react';
import { useCommonText } from '../../../shared/locales';
import {
  countPhotos,
  groupAlbumEntries,
  type AlbumEntry,
  type AlbumGrouping,
} from '../domain/album';
import { useProjectText } from '../locales';

const ALL_GROUPS = 'all';

export interface AlbumRow {
  key: string;
  entry: AlbumEntry;
  /** Set on the first row of each group. */
  groupTitle?: string;
}

export function useAlbum(entries: readonly AlbumEntry[]) {
  const t = useProjectText();
  const tCommon = useCommonText();
  const [grouping, setGrouping] = useState<AlbumGrouping>('stage');
  const [groupKey, setGroupKey] = useState(ALL_GROUPS);
  const groups = groupAlbumEntries(entries, grouping).map(group => ({
    ...group,
    title: group.name || t(`album.${group.placeholder}`),
  }));

  const rows: AlbumRow[] = groups
    .filter(({ key }) => groupKey === ALL_GROUPS || key === groupKey)
    .flatMap(group =>
      group.entries.map((entry, index) => ({
        key: `${group.key}/${index}`,
        entry,
        groupTitle: index === 0 ? group.title : undefined,
      })),
    );

  function changeGrouping(nextGrouping: AlbumGrouping) {
    setGrouping(nextGrouping);
    setGroupKey(ALL_GROUPS);
  }

  return {
    rows,
    groupingProps: {
      options: [
        { value: 'stage' as const, label: t('album.byStage') },
        { value: 'room' as const, label: t('album.byRoom') },
      ],
      value: grouping,
      onChange: changeGrouping,
    },
    filterProps: {
      options: [
        { value: ALL_GROUPS, label: tCommon('all') },
        ...groups.map(group => ({
          value: group.key,
          label: group.title,
          count: countPhotos(group.entries),
        })),
      ],
      value: groupKey,
      onChange: setGroupKey,
    },
  };
}
