import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCommonText } from '../locales';
import { EmptyState } from '../ui/EmptyState';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { getVisibleData, QueryFallback } from './QueryFallback';

interface Props<LoadedItem, Item>
  extends Omit<PagedListProps<NoInfer<Item>>, 'items' | 'getKey'> {
  query: UseInfiniteQueryResult<readonly LoadedItem[]>;
  /** Replaces the query's items, such as with pending records added. */
  items?: readonly Item[];
  /** While a search or filter is set, an empty list shows "No results" instead of `empty`. */
  isFiltered?: boolean;
}

/** A paged list of a `createPagedQuery`, with its loading, error and empty states. */
export function QueryList<
  LoadedItem extends { id: string },
  Item extends { id: string } = LoadedItem,
>({ query, items, isFiltered, empty, ...listProps }: Props<LoadedItem, Item>) {
  const t = useCommonText();
  const data = getVisibleData(query);

  function renderEmptyState() {
    if (!data) {
      return (
        <QueryFallback
          query={query}
          skeleton={listProps.layout === 'cards' ? 'cards' : 'list'}
        />
      );
    }
    return isFiltered ? (
      <EmptyState
        illustration="search"
        title={t('noResults.title')}
        message={t('noResults.message')}
      />
    ) : (
      empty
    );
  }

  function loadNextPage() {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <PagedList
      items={items ?? (data as readonly Item[] | undefined) ?? []}
      getKey={getId}
      empty={renderEmptyState()}
      onRefresh={() => query.refetch()}
      onEndReached={loadNextPage}
      isLoadingMore={query.isFetchingNextPage}
      {...listProps}
    />
  );
}

function getId({ id }: { id: string }): string {
  return id;
}
