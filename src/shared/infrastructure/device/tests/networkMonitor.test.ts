import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false };
const NO_CONNECTION = { type: 'none', isConnected: false };
const fetchSpy = jest.spyOn(globalThis, 'fetch');

function setHealthResponse(contentType: string) {
  fetchSpy.mockResolvedValue(
    new Response('', { headers: { 'Content-Type': contentType } }),
  );
}

function startWatching() {
  const reportedStates: boolean[] = [];
  const unsubscribe = createNetworkMonitor().watchConnection(
    'https://a.example/health',
    isOnline => reportedStates.push(isOnline),
  );
  const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  return { reportedStates, emitState, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchSpy.mockReset();
  setHealthResponse('application/json');
});
afterEach(() => jest.clearAllTimers());

test('is online when the server answers, whatever the system check says', async () => {
  const { reportedStates, emitState } = startWatching();

  emitState(WIFI);
  await jest.advanceTimersByTimeAsync(0);

  expect(reportedStates).toEqual([true]);
});

test('is offline behind a captive portal', async () => {
  setHealthResponse('text/html');
  const { reportedStates, emitState } = startWatching();

  emitState(WIFI);
  await jest.advanceTimersByTimeAsync(0);

  expect(reportedStates).toEqual([false]);
});

test('notices when an unreachable server returns', async () => {
  fetchSpy.mockRejectedValueOnce(new TypeError('Network request failed'));
  const { reportedStates, emitState } = startWatching();

  emitState(WIFI);
  await jest.advanceTimersByTimeAsync(5000);

  expect(reportedStates).toEqual([false, true]);
});

test('ignores a response that arrives after the connection is lost', async () => {
  const { reportedStates, emitState } = startWatching();

  emitState(WIFI);
  emitState(NO_CONNECTION);
  await jest.advanceTimersByTimeAsync(0);

  expect(reportedStates).toEqual([false]);
});

test('sends no request for a repeated connection type', () => {
  const { emitState } = startWatching();

  emitState(WIFI);
  emitState(WIFI);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('stops polling after unsubscribe', async () => {
  const { emitState, unsubscribe } = startWatching();
  emitState(WIFI);
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});
