import { QueryClient } from '@tanstack/react-query';
import { FakeKeyValueStore } from '../../../../../dev/fakes/FakeKeyValueStore';
import { ApiError } from '../../api/ApiError';
import { MAX_QUERY_COUNT, QueryCacheStorage } from '../QueryCacheStorage';

const ME_KEY = ['/me', {}];

let store: FakeKeyValueStore;

beforeEach(() => {
  store = new FakeKeyValueStore();
});

async function openCache(owner = 'account') {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const storage = new QueryCacheStorage(store, queryClient, owner);
  await storage.open();
  async function cacheResult(queryKey: unknown[], data: unknown) {
    queryClient.setQueryData(queryKey, data);
    await new Promise(resolve => setImmediate(resolve));
  }
  return { queryClient, storage, cacheResult };
}

test('a result survives a restart', async () => {
  await (await openCache()).cacheResult(ME_KEY, 'cached');

  expect((await openCache()).queryClient.getQueryData(ME_KEY)).toBe('cached');
});

test('a restored result is refetched on its first use', async () => {
  await (await openCache()).cacheResult(ME_KEY, 'cached');
  const { queryClient } = await openCache();

  const data = await queryClient.fetchQuery({
    queryKey: ME_KEY,
    queryFn: () => 'current',
    staleTime: 60_000,
  });

  expect(data).toBe('current');
});

test.each([
  [404, 'not_found', undefined],
  [403, 'forbidden', undefined],
  [0, 'network', 'cached'],
])(
  'after a refetch fails with %i %s, a restart restores %s',
  async (status, code, expectedData) => {
    const { queryClient, cacheResult } = await openCache();
    await cacheResult(ME_KEY, 'cached');
    await queryClient.prefetchQuery({
      queryKey: ME_KEY,
      queryFn: () =>
        Promise.reject(new ApiError(status, { code, message: '' })),
    });

    expect((await openCache()).queryClient.getQueryData(ME_KEY)).toBe(
      expectedData,
    );
  },
);

test('another account gets no result', async () => {
  await (await openCache()).cacheResult(ME_KEY, 'cached');

  expect(
    (await openCache('other')).queryClient.getQueryData(ME_KEY),
  ).toBeUndefined();
});

test('clearing keeps the keys of other namespaces', async () => {
  await store.setItem('queue-entry', 'unsent');
  const { storage, cacheResult } = await openCache();
  await cacheResult(ME_KEY, 'cached');

  await storage.clear();

  expect(await store.getAllKeys()).toEqual(['queue-entry']);
});

test('the oldest result is evicted past the limit', async () => {
  const { cacheResult } = await openCache();
  for (let index = 0; index <= MAX_QUERY_COUNT; index++) {
    await cacheResult([`/${index}`, {}], index);
  }

  const { queryClient } = await openCache();

  expect(
    [0, 1].map(index => queryClient.getQueryData([`/${index}`, {}])),
  ).toEqual([undefined, 1]);
});

test('a result that Android could not read is not stored', async () => {
  await (await openCache()).cacheResult(ME_KEY, '砖'.repeat(700_000));

  expect(await store.getAllKeys()).toEqual([]);
});

test('a corrupt entry is removed', async () => {
  await (await openCache()).cacheResult(ME_KEY, 'cached');
  const [key] = await store.getAllKeys();
  await store.setItem(key, '{');

  await openCache();

  expect(await store.getAllKeys()).toEqual([]);
});
