import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QueryList } from '../../../shared/components/QueryList';
import {
  DEFECT_COUNTS_QUERY,
  getDefectsQuery,
  getUnresolvedDefectsQuery,
} from '../../../shared/queries/inspections';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { useInspectionText } from '../locales';
import { DefectRow } from './DefectRow';

const FILTERS = ['unresolved', 'open', 'fixed', 'verified'] as const;

export function CompanyDefectList() {
  const t = useInspectionText();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('unresolved');
  // A hidden tab stays mounted, and need not refetch until it shows.
  const subscribed = useIsFocused();
  const { data: counts, refetch: refetchCounts } = useQuery({
    ...DEFECT_COUNTS_QUERY,
    subscribed,
  });
  const query = useInfiniteQuery({
    ...(filter === 'unresolved'
      ? getUnresolvedDefectsQuery()
      : getDefectsQuery({ state: filter })),
    subscribed,
  });
  const countsByFilter = counts && {
    ...counts,
    unresolved: counts.open + counts.fixed,
    verified: undefined,
  };
  return (
    <QueryList
      query={query}
      onRefresh={() => Promise.all([query.refetch(), refetchCounts()])}
      header={
        <FilterChips
          options={FILTERS.map(value => ({
            value,
            label: t(`list.filters.${value}`),
            count: countsByFilter?.[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      renderItem={defect => (
        <DefectRow defect={defect} subtitle={defect.project.name} />
      )}
      empty={
        <EmptyState
          illustration="done"
          title={t(`list.noDefects.${filter}`)}
          message={t('list.noDefectsMessage')}
        />
      }
    />
  );
}
