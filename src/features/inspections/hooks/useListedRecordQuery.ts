import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type {
  GetPath,
  Page,
} from '../../../shared/infrastructure/query/queryKeys';
import {
  getDefectQuery,
  getInspectionRequestQuery,
} from '../../../shared/queries/inspections';
import type { Defect, InspectionRequest } from '../domain/inspections';

/** Returns query options that start from the record's copy in a cached list, and refetch it. */
function getListedRecordOptions<Item extends { id: string }>(
  queryClient: QueryClient,
  listPath: GetPath,
  id: string,
) {
  return {
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Item>>>({
          predicate: ({ queryKey: [path, , shape] }) =>
            path === listPath && shape === 'pages',
        })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap(page => page.items)
        .find(item => item.id === id),
  };
}

export function useDefectQuery(id: string) {
  return useQuery({
    ...getDefectQuery(id),
    ...getListedRecordOptions<Defect>(useQueryClient(), '/defects', id),
  });
}

export function useRequestQuery(id: string) {
  return useQuery({
    ...getInspectionRequestQuery(id),
    ...getListedRecordOptions<InspectionRequest>(
      useQueryClient(),
      '/inspection-requests',
      id,
    ),
  });
}
