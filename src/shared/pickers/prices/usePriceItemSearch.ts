import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText';
import {
  getPriceCategoriesQuery,
  getPriceItemsQuery,
} from '../../queries/catalog';

export type PriceItemSearch = ReturnType<typeof usePriceItemSearch>;

/** The price list, narrowed by a search text and a category. */
export function usePriceItemSearch() {
  const { searchFieldProps, searchText } = useSearchText();
  const [selectedCategory, setCategory] = useState<string>();
  const categories = useQuery(getPriceCategoriesQuery()).data?.items ?? [];
  // A category stops existing with its last item.
  const category = categories.find(
    ({ name }) => name === selectedCategory,
  )?.name;
  const query = useInfiniteQuery(getPriceItemsQuery({ searchText, category }));
  const isFiltered = Boolean(searchText || category);
  return {
    query,
    categories,
    category,
    setCategory,
    searchFieldProps,
    isFiltered,
    hasNoItems: !isFiltered && query.data?.length === 0,
  };
}
