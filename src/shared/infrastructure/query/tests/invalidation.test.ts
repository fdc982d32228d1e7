import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateAllQueries, invalidateKinds } from '../invalidation';

const RESPONSE_DELAY_MS = 100;
const queryKey = ['/customers', {}];

let queryClient: QueryClient;
let serverValue: string;

/** Reads `serverValue` at once, and responds after a delay. */
function fetchValue(): Promise<string> {
  const value = serverValue;
  return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, value));
}

const options = { queryKey, queryFn: fetchValue, staleTime: Infinity };

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  serverValue = 'outdated';
});

describe.each([
  ['invalidateKinds', () => invalidateKinds(queryClient, ['customer'])],
  ['invalidateAllQueries', () => invalidateAllQueries(queryClient)],
])('%s', (_, invalidate) => {
  async function changeDuringRequest() {
    serverValue = 'current';
    void invalidate();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 3);
  }

  test('refetches a query on screen whose first request is in flight', async () => {
    new QueryObserver(queryClient, options).subscribe(jest.fn());

    await changeDuringRequest();

    expect(queryClient.getQueryData(queryKey)).toBe('current');
  });

  test('refetches a query on screen whose refetch is in flight', async () => {
    const observer = new QueryObserver(queryClient, {
      ...options,
      initialData: 'initial',
    });
    observer.subscribe(jest.fn());
    void observer.refetch();

    await changeDuringRequest();

    expect(queryClient.getQueryData(queryKey)).toBe('current');
  });

  test('leaves a query stale whose prefetch is in flight', async () => {
    void queryClient.prefetchQuery(options);

    await changeDuringRequest();

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });
});

test('a change leaves the queries of an unrelated collection fresh', async () => {
  queryClient.setQueryData(queryKey, 'cached');

  await invalidateKinds(queryClient, ['stage_template']);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(false);
});
