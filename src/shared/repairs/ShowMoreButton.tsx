import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Button } from '../ui/Button';
import { useRepairText } from './repairText';

/** Loads the next page of a list that is part of a scrolling screen. */
export function ShowMoreButton({ query }: { query: UseInfiniteQueryResult }) {
  const t = useRepairText();
  return (
    query.hasNextPage && (
      <Button
        variant="text"
        label={t('showMore')}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}
