import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { unwrapResult } from '../../api/ApiError';
import { ServerConnection } from '../../api/ServerConnection';
import { sendHttpRequest } from '../sendHttpRequest';
import { installReactNativeNetworking } from './reactNativeNetworking';

// No test advances the clock unless it says so, as on Android in the background.
jest.useFakeTimers({ doNotFake: ['nextTick'] });

const SERVER_URL = 'https://mortise.test';
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const UNAUTHORIZED = { code: 'unauthorized', message: '' };

function createClient() {
  const network = installReactNativeNetworking();
  const { api } = new ServerConnection(
    { ...createFakeServices(), fetch: sendHttpRequest },
    SERVER_URL,
    { accessToken: 'old-access', refreshToken: 'old-refresh' },
    jest.fn(),
  );
  const postInvite = () =>
    unwrapResult(
      api.POST('/invites', { body: { id: '邀请', roles: ['sales'] } }),
    );
  return { api, network, postInvite };
}

test('a response arrives while timers are paused', async () => {
  const { api, network } = createClient();
  network.queueResponse(200, { displayName: '王芳' });

  expect(await unwrapResult(api.GET('/me'))).toEqual({ displayName: '王芳' });
});

test('query parameters are percent-encoded', async () => {
  const { api, network } = createClient();
  network.queueResponse(200, {});

  await api.GET('/customers', { params: { query: { searchText: '王&' } } });

  expect(network.requests[0].url).toBe(
    `${SERVER_URL}/customers?searchText=%E7%8E%8B%26`,
  );
});

test('a write is repeated after a refresh with its body and key', async () => {
  const { postInvite, network } = createClient();
  network.queueResponse(401, UNAUTHORIZED);
  network.queueResponse(200, NEW_TOKENS);
  network.queueResponse(201, {});

  await postInvite();

  const [firstRequest, , secondRequest] = network.requests;
  expect(secondRequest).toMatchObject({
    method: 'POST',
    body: '{"id":"邀请","roles":["sales"]}',
    headers: {
      authorization: 'Bearer new-access',
      'content-type': 'application/json',
      'idempotency-key': firstRequest.headers['idempotency-key'],
    },
  });
});

test('a 204 has no data', async () => {
  const { api, network } = createClient();
  network.queueResponse(204);

  const result = await api.POST('/notifications/read-all');

  expect(result).toMatchObject({ data: undefined, response: { ok: true } });
});

test('response headers keep the colons in their values', async () => {
  const { api, network } = createClient();
  network.queueResponse(200, {});

  const { response } = await api.GET('/me');

  expect(response.headers.get('Date')).toBe('Mon, 11 Jan 2027 08:30:00 GMT');
});

test('an error response gives the code of its body', async () => {
  const { postInvite, network } = createClient();
  network.queueResponse(403, { code: 'forbidden', message: '' });

  await expect(postInvite()).rejects.toMatchObject({ code: 'forbidden' });
});

test('a failed connection gives a network error', async () => {
  const { postInvite, network } = createClient();
  network.queueFailure();

  await expect(postInvite()).rejects.toMatchObject({ code: 'network' });
});

test('an unanswered request is aborted when 15 seconds pass', async () => {
  const { postInvite } = createClient();

  const error = postInvite().catch(cause => cause);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toMatchObject({ code: 'network' });
});

test('the native request gets the timeout of its route', async () => {
  const { api, network } = createClient();
  network.queueResponse(201, {});

  await api.POST('/exports/company');

  expect(network.requests[0].timeoutMs).toBe(300_000);
});
