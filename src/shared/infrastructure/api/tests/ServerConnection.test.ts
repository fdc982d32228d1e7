import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { getErrorMessage } from '../../../errors/errorMessages';
import { unwrapResult } from '../ApiError';
import { RETRY_WINDOW_MS, ServerConnection } from '../ServerConnection';

const SERVER_URL = 'https://mortise.test';
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

function createResponse(status: number, body: object = {}) {
  return Response.json(body, { status });
}

const createUnauthorizedResponse = () =>
  createResponse(401, { code: 'unauthorized', message: '' });

function createConnection(
  handleRequest: (request: Request) => Promise<Response> | Response,
) {
  const services = createFakeServices({ serverUrl: SERVER_URL });
  const requests: Request[] = [];
  services.fetch = async request => {
    requests.push(request);
    return handleRequest(request);
  };
  const onSessionEnd = jest.fn();
  const tokens = { accessToken: 'old-access', refreshToken: 'old-refresh' };
  const { api } = new ServerConnection(
    services,
    SERVER_URL,
    tokens,
    onSessionEnd,
  );
  const postInvite = () =>
    unwrapResult(
      api.POST('/invites', { body: { id: 'invite', roles: ['sales'] } }),
    );
  return {
    fetchMe: () => unwrapResult(api.GET('/me')),
    postInvite,
    api,
    requests,
    services,
    onSessionEnd,
  };
}

function createExpiredConnection(createRefreshResponse: () => Response) {
  return createConnection(request => {
    if (request.url.endsWith('/auth/refresh')) {
      return createRefreshResponse();
    }
    const hasNewToken =
      request.headers.get('Authorization') === 'Bearer new-access';
    return hasNewToken ? createResponse(200) : createUnauthorizedResponse();
  });
}

function getIdempotencyKeys(requests: Request[]) {
  return requests.map(({ headers }) => headers.get('Idempotency-Key'));
}

afterEach(() => jest.useRealTimers());

test('concurrent requests share one refresh', async () => {
  const { fetchMe, requests } = createExpiredConnection(() =>
    createResponse(200, NEW_TOKENS),
  );

  await Promise.all([fetchMe(), fetchMe(), fetchMe()]);

  expect(
    requests.filter(({ url }) => url.endsWith('/auth/refresh')),
  ).toHaveLength(1);
});

test('refreshed tokens are stored', async () => {
  const { fetchMe, services } = createExpiredConnection(() =>
    createResponse(200, NEW_TOKENS),
  );

  await fetchMe();

  expect(await services.tokenStore.readTokens(SERVER_URL)).toEqual(NEW_TOKENS);
});

test.each([
  ['a 401', createUnauthorizedResponse, 1],
  ['a 503', () => createResponse(503), 0],
  ['a captive portal', () => new Response('<html>', { status: 401 }), 0],
])(
  'only the API’s own 401 from the refresh ends the session: %s',
  async (_, createRefreshResponse, expectedCount) => {
    const { fetchMe, onSessionEnd } = createExpiredConnection(
      createRefreshResponse,
    );

    await expect(fetchMe()).rejects.toThrow();

    expect(onSessionEnd).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('a write that got no answer', () => {
  async function loseResponse() {
    const connection = createConnection(() => createResponse(201));
    const { services, postInvite } = connection;
    const { fetch } = services;
    services.fetch = async request => {
      await fetch(request);
      throw new TypeError('Network request failed');
    };
    await expect(postInvite()).rejects.toThrow();
    services.fetch = fetch;
    return connection;
  }

  test('is repeated with the same key', async () => {
    const { postInvite, requests } = await loseResponse();

    await postInvite();

    const [firstKey, secondKey] = getIdempotencyKeys(requests);
    expect(secondKey).toEqual(expect.stringMatching(firstKey!));
  });

  test('gets a new key after another write', async () => {
    const { api, postInvite, requests } = await loseResponse();
    await api.DELETE('/invites/{invite_id}', {
      params: { path: { invite_id: 'invite' } },
    });

    await postInvite();

    expect(new Set(getIdempotencyKeys(requests)).size).toBe(3);
  });

  test('gets a new key after the retry window', async () => {
    jest.useFakeTimers();
    const { postInvite, requests } = await loseResponse();
    jest.advanceTimersByTime(RETRY_WINDOW_MS);

    await postInvite();

    expect(new Set(getIdempotencyKeys(requests)).size).toBe(2);
  });
});

test('a write that got an answer is repeated with a new key', async () => {
  const { postInvite, requests } = createConnection(() => createResponse(201));

  await postInvite().then(postInvite);

  expect(new Set(getIdempotencyKeys(requests)).size).toBe(2);
});

test('a request is aborted after 15 seconds', async () => {
  jest.useFakeTimers();
  const { fetchMe, requests } = createConnection(
    () => new Promise(() => undefined),
  );
  void fetchMe();

  await jest.advanceTimersByTimeAsync(14_999);
  expect(requests[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(requests[0].signal.aborted).toBe(true);
});

test('an export is aborted only after 5 minutes', async () => {
  jest.useFakeTimers();
  const { api, requests } = createConnection(
    () => new Promise(() => undefined),
  );
  void api.POST('/exports/company');

  await jest.advanceTimersByTimeAsync(299_999);
  expect(requests[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(requests[0].signal.aborted).toBe(true);
});

test('a 403 is shown with the specified text', async () => {
  const { fetchMe } = createConnection(() =>
    createResponse(403, { code: 'forbidden', message: '' }),
  );

  expect(await fetchMe().catch(getErrorMessage)).toBe(
    "You don't have permission",
  );
});
