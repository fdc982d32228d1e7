import type { ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import {
  getVisibleData,
  QueryFallback,
  type QueryState,
  type SkeletonShape,
} from './QueryFallback';

interface Props<Data> {
  query: QueryState<Data>;
  /** The header's title until there is data. */
  title: string;
  skeleton?: SkeletonShape;
  /** Returns the whole Screen. */
  children: (data: Data) => ReactNode;
}

/** A pushed screen that needs the data of `query`. */
export function QueryScreen<Data>({
  query,
  title,
  skeleton = 'detail',
  children,
}: Props<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
