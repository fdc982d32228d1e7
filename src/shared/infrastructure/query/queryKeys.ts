import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
} from '@tanstack/react-query';
import type { paths } from '../api/schema.generated';

export type GetPath = {
  [Path in keyof paths]: paths[Path] extends { get: object } ? Path : never;
}[keyof paths];

type GetOperation<Path extends GetPath> = paths[Path]['get'];

type GetParameters<Path extends GetPath> = GetOperation<Path> extends {
  parameters: infer Value;
}
  ? Value
  : never;

type GetResponse<Path extends GetPath> = GetOperation<Path> extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedPath = {
  [Path in GetPath]: GetResponse<Path> extends Page<unknown> ? Path : never;
}[GetPath];

export interface QueryParameters {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

/** Every query key is a GET route and its parameters, which the default query function requests. */
export type ApiQueryKey = readonly [
  path: string,
  parameters: QueryParameters,
  shape?: 'pages',
];

export function isSearchKey([, parameters]: ApiQueryKey): boolean {
  return Boolean(parameters.query?.searchText);
}

function getCommonOptions(queryKey: ApiQueryKey) {
  // A search keeps the previous results on screen while it loads, and is not cached.
  return isSearchKey(queryKey)
    ? { queryKey, gcTime: 0, placeholderData: keepPreviousData }
    : { queryKey };
}

/** Returns the options of `useQuery` for one GET route. */
export function createQuery<Path extends GetPath>(
  path: Path,
  parameters: GetParameters<Path>,
) {
  return queryOptions<GetResponse<Path>, Error, GetResponse<Path>, ApiQueryKey>(
    getCommonOptions([path, parameters as QueryParameters]) as {
      queryKey: ApiQueryKey;
    },
  );
}

/** Returns the options of `useInfiniteQuery` for a list route. The hook's `data` is the items of all pages. */
export function createPagedQuery<Path extends PagedPath>(
  path: Path,
  parameters: GetParameters<Path>,
) {
  type Item = GetResponse<Path> extends Page<infer Value> ? Value : never;
  return infiniteQueryOptions<
    Page<Item>,
    Error,
    Item[],
    ApiQueryKey,
    string | undefined
  >({
    ...getCommonOptions([path, parameters as QueryParameters, 'pages']),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
  });
}

function selectItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}
