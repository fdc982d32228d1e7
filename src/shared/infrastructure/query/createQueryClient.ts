import { QueryClient, type QueryFunctionContext } from '@tanstack/react-query';
import { isClientError, unwrapResult, type ApiResult } from '../api/ApiError';
import type { Api } from '../api/types';
import type { ApiQueryKey, QueryParameters } from './queryKeys';

type UntypedGet = (
  path: string,
  init: { params: QueryParameters },
) => Promise<ApiResult<unknown>>;

export function createQueryClient(api: Api): QueryClient {
  function fetchQuery({ queryKey, pageParam }: QueryFunctionContext) {
    // createQuery has checked the path and parameters against the API's types.
    const [path, parameters] = queryKey as ApiQueryKey;
    const query = { ...parameters.query, cursor: pageParam };
    return unwrapResult(
      (api.GET as UntypedGet)(path, { params: { ...parameters, query } }),
    );
  }

  return new QueryClient({
    defaultOptions: {
      queries: {
        queryFn: fetchQuery,
        staleTime: 10_000,
        // QueryCacheStorage evicts queries instead.
        gcTime: Infinity,
        // Offline, a query fails and shows its error instead of pausing.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && !isClientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
