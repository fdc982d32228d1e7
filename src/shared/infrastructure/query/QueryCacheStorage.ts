import type { Query, QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../../ports/storage';
import type { Unsubscribe } from '../../ports/system';
import { isInaccessibleError } from '../api/ApiError';
import { isSearchKey, type ApiQueryKey } from './queryKeys';

const NAMESPACE = 'cache:';
/** Increase it when a response changes so that the screens cannot show its older form. */
const CACHE_VERSION = 1;
export const MAX_QUERY_COUNT = 400;
/** At three bytes per character, this stays under the 2 MB that Android can read. */
const MAX_VALUE_LENGTH = 600_000;
const MAX_TOTAL_LENGTH = 8_000_000;

interface StoredQuery {
  queryKey: ApiQueryKey;
  data: unknown;
  updatedAt: number;
}

/** Persists one account's query results, one key per query, evicting the least recently fetched. */
export class QueryCacheStorage {
  private readonly prefix: string;
  /** Stored length by query hash, least recently fetched first. */
  private readonly lengths = new Map<string, number>();
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly store: KeyValueStore,
    private readonly queryClient: QueryClient,
    owner: string,
  ) {
    this.prefix = `${NAMESPACE}${CACHE_VERSION}:${owner}:`;
  }

  /** Loads the stored results into the client, and stores each later one. */
  async open(): Promise<void> {
    const keys = await this.listKeys();
    const values = await Promise.all(keys.map(key => this.readQuery(key)));
    const entries = values.filter(entry => entry !== null);
    entries.sort((first, second) => first.updatedAt - second.updatedAt);
    for (const { queryKey, data, updatedAt, hash, length } of entries) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
      this.lengths.set(hash, length);
    }
    // However recent a stored result is, its record may have changed while the app was closed.
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated') {
        return;
      }
      const { action, query } = event;
      // The cache is a convenience, so a storage failure is not reported.
      if (action.type === 'success') {
        this.writeQuery(query).catch(() => undefined);
      } else if (action.type === 'error' && isInaccessibleError(action.error)) {
        this.removeQuery(query.queryHash).catch(() => undefined);
      }
    });
  }

  async clear(): Promise<void> {
    this.unsubscribe?.();
    const keys = await this.listKeys();
    await Promise.all(keys.map(key => this.store.removeItem(key)));
  }

  private async listKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter(key =>
      key.startsWith(NAMESPACE),
    );
  }

  /** Removes an entry that is corrupt, or of another account or version. */
  private async readQuery(key: string) {
    if (key.startsWith(this.prefix)) {
      try {
        const value = (await this.store.getItem(key)) ?? '';
        const hash = key.slice(this.prefix.length);
        return {
          ...(JSON.parse(value) as StoredQuery),
          hash,
          length: value.length,
        };
      } catch {
        // Falls through to the removal.
      }
    }
    await this.store.removeItem(key);
    return null;
  }

  private async writeQuery({
    queryHash,
    queryKey,
    state,
  }: Query): Promise<void> {
    if (isSearchKey(queryKey as ApiQueryKey)) {
      return;
    }
    const value = JSON.stringify({
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    });
    if (value.length > MAX_VALUE_LENGTH) {
      return this.removeQuery(queryHash);
    }
    // Deleting the hash first moves it to the end of the map.
    this.lengths.delete(queryHash);
    this.lengths.set(queryHash, value.length);
    await Promise.all([
      this.evictQueries(),
      this.store.setItem(this.prefix + queryHash, value),
    ]);
  }

  private removeQuery(queryHash: string): Promise<void> {
    this.lengths.delete(queryHash);
    return this.store.removeItem(this.prefix + queryHash);
  }

  private async evictQueries(): Promise<void> {
    const cache = this.queryClient.getQueryCache();
    let totalLength = [...this.lengths.values()].reduce(
      (sum, length) => sum + length,
      0,
    );
    const removals = [];
    for (const [hash, length] of this.lengths) {
      if (
        this.lengths.size <= MAX_QUERY_COUNT &&
        totalLength <= MAX_TOTAL_LENGTH
      ) {
        break;
      }
      const query = cache.get(hash);
      if (query?.isActive()) {
        continue;
      }
      if (query) {
        cache.remove(query);
      }
      totalLength -= length;
      removals.push(this.removeQuery(hash));
    }
    await Promise.all(removals);
  }
}
