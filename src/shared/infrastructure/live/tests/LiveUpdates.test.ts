import {
  onlineManager,
  QueryClient,
  QueryObserver,
} from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { ServerConnection } from '../../api/ServerConnection';
import { BATCH_DELAY_MS, LiveUpdates, POLL_INTERVAL_MS } from '../LiveUpdates';

jest.mock('socket.io-client');

class FakeSocket extends EventEmitter {
  auth = { token: '' };
  active = false;
  connected = false;

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
    this.connected = false;
    this.emit('disconnect');
  }

  acceptConnection() {
    this.connected = true;
    this.emit('connect');
  }
}

function createTokens(serial: number) {
  const claims = btoa(JSON.stringify({ sid: 'own-session', serial }));
  return { accessToken: `header.${claims}.signature`, refreshToken: 'refresh' };
}

let stopUpdates: () => void;

/** Starts the updates with one customer query on screen. */
function startUpdates(serverUrl = 'http://127.0.0.1') {
  const socket = new FakeSocket();
  jest.mocked(io).mockReturnValue(socket as never);
  const services = createFakeServices();
  const refreshTokens = jest.fn(async () => Response.json(createTokens(2)));
  services.fetch = refreshTokens;
  const connection = new ServerConnection(
    services,
    serverUrl,
    createTokens(1),
    jest.fn(),
  );
  const queryClient = new QueryClient();
  const refetch = jest.fn(async () => []);
  new QueryObserver(queryClient, {
    queryKey: ['/customers', {}],
    queryFn: refetch,
    initialData: [],
    staleTime: Infinity,
  }).subscribe(jest.fn());
  stopUpdates = new LiveUpdates({ connection, queryClient }).start();
  return { socket, queryClient, refetch, refreshTokens };
}

function emitChange(socket: FakeSocket, sessionId: string) {
  socket.emit('recordsChanged', {
    changes: [{ kind: 'customer', ids: [] }],
    sessionId,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => {
  stopUpdates();
  jest.useRealTimers();
});

test('a burst of events causes one refetch', async () => {
  const { socket, refetch } = startUpdates();

  emitChange(socket, 'other-session');
  emitChange(socket, 'other-session');
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS * 2);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('an event from the own session causes no refetch', async () => {
  const { socket, refetch } = startUpdates();

  emitChange(socket, 'own-session');
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

  expect(refetch).not.toHaveBeenCalled();
});

test('queries are polled while the socket is down', async () => {
  const { refetch } = startUpdates();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * 2);

  expect(refetch).toHaveBeenCalledTimes(2);
});

test('connecting refetches once and ends the polling', async () => {
  const { socket, refetch } = startUpdates();

  socket.acceptConnection();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * 2);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('after connecting, a query that is not on screen is refetched on its next use', async () => {
  const { socket, queryClient } = startUpdates();
  const queryKey = ['/projects', {}];
  queryClient.setQueryData(queryKey, 'outdated');

  socket.acceptConnection();
  const data = await queryClient.fetchQuery({
    queryKey,
    queryFn: () => 'current',
    staleTime: Infinity,
  });

  expect(data).toBe('current');
});

test('a socket that the server closes reconnects with a refreshed token', async () => {
  const { socket } = startUpdates();

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(100);

  expect(socket).toMatchObject({
    active: true,
    auth: { token: createTokens(2).accessToken },
  });
});

test('a network failure does not refresh the token', async () => {
  const { socket, refreshTokens } = startUpdates();

  socket.emit('connect_error');
  await jest.advanceTimersByTimeAsync(100);

  expect(refreshTokens).not.toHaveBeenCalled();
});

test('offline, the socket stays closed and nothing is polled', async () => {
  const { socket, refetch } = startUpdates();

  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(socket.active).toBe(false);
  expect(refetch).not.toHaveBeenCalled();
});

test('the socket of a server under a path prefix keeps the prefix', () => {
  startUpdates('http://127.0.0.1:8710/mortise');

  expect(io).toHaveBeenLastCalledWith(
    'http://127.0.0.1:8710',
    expect.objectContaining({ path: '/mortise/socket.io' }),
  );
});
