import type { ReactNode } from 'react';
import {
  getVisibleData,
  QueryFallback,
  type QueryState,
  type SkeletonShape,
} from './QueryFallback';

interface Props<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** A part of a screen that needs the data of `query`. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>) {
  const data = getVisibleData(query);
  return data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(data)
  );
}
