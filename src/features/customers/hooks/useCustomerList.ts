import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchText } from '../../../shared/hooks/useSearchText';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import { useCommonText } from '../../../shared/locales';
import { getCustomersQuery } from '../../../shared/queries/customers';
import { CUSTOMER_STATUSES, type CustomerStatus } from '../domain/customer';
import { useCustomerText } from '../locales';

type Filter = CustomerStatus | 'all' | 'archived';

export function useCustomerList() {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const [filter, setFilter] = useState<Filter>('all');
  const { searchFieldProps, searchText } = useSearchText();
  const status = CUSTOMER_STATUSES.find(value => value === filter);
  // A hidden tab stays mounted, and need not refetch until it shows.
  const subscribed = useIsFocused();
  const query = useInfiniteQuery({
    ...getCustomersQuery({
      searchText,
      status,
      isArchived: filter === 'archived' || undefined,
    }),
    subscribed,
  });
  const { data: counts, refetch: refetchCounts } = useQuery({
    ...createQuery('/customers/counts', {}),
    subscribed,
  });
  const totalCount =
    counts && CUSTOMER_STATUSES.reduce((sum, value) => sum + counts[value], 0);

  const options: { value: Filter; label: string; count?: number }[] = [
    { value: 'all', label: tCommon('all') },
    ...CUSTOMER_STATUSES.map(value => ({
      value,
      label: tCommon(`customerStatuses.${value}`),
      count: counts?.[value],
    })),
  ];
  if (counts?.archived || filter === 'archived') {
    options.push({
      value: 'archived',
      label: t('list.archived'),
      count: counts?.archived,
    });
  }
  const isFiltered = filter !== 'all' || Boolean(searchText);

  return {
    query,
    totalCount,
    isFiltered,
    hasNoCustomers:
      !isFiltered && query.data?.length === 0 && !counts?.archived,
    searchFieldProps,
    filterProps: { options, value: filter, onChange: setFilter },
    refresh: () => Promise.all([query.refetch(), refetchCounts()]),
  };
}
