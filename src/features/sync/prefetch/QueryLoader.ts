import type {
  FetchInfiniteQueryOptions,
  FetchQueryOptions,
  InfiniteData,
  QueryClient,
} from '@tanstack/react-query';
import type {
  ApiQueryKey,
  Page,
} from '../../../shared/infrastructure/query/queryKeys';

/** Fetches a query unless its data is younger than `maxAgeMs`, even if it was invalidated. */
export class QueryLoader {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly maxAgeMs: number,
    /** Once aborted, every load rejects. */
    private readonly signal: AbortSignal,
  ) {}

  async loadQuery<Data>(
    options: FetchQueryOptions<Data, Error, Data, ApiQueryKey>,
  ): Promise<Data> {
    return (
      this.getRecentData<Data>(options.queryKey) ??
      this.queryClient.fetchQuery(options)
    );
  }

  /** Resolves with the items of the first page. */
  async loadPage<Item>(
    options: FetchInfiniteQueryOptions<
      Page<Item>,
      Error,
      Page<Item>,
      ApiQueryKey,
      string | undefined
    >,
  ): Promise<Item[]> {
    const { pages } =
      this.getRecentData<InfiniteData<Page<Item>>>(options.queryKey) ??
      (await this.queryClient.fetchInfiniteQuery(options));
    return pages[0].items;
  }

  private getRecentData<Data>(queryKey: ApiQueryKey): Data | undefined {
    if (this.signal.aborted) {
      throw new Error('The prefetch was aborted.');
    }
    const state = this.queryClient.getQueryState<Data>(queryKey);
    return state && Date.now() - state.dataUpdatedAt < this.maxAgeMs
      ? state.data
      : undefined;
  }
}
