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
  /** False when the content is the screen's whole body, which gets the full-size error state. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A part of a screen that needs the data of `query`. */
export function QueryContent<Data>({
  query,
  skeleton,
  isCompact = true,
  children,
}: Props<Data>) {
  const data = getVisibleData(query);
  return data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} isCompact={isCompact} />
  ) : (
    children(data)
  );
}
