import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 200;

/** Returns the props of a SearchField, and its debounced text for a query's `searchText`. */
export function useSearchText() {
  const [value, onChangeText] = useState('');
  const [debouncedText] = useDebounce(value.trim(), DEBOUNCE_MS);
  return {
    searchFieldProps: { value, onChangeText },
    searchText: debouncedText || undefined,
  };
}
