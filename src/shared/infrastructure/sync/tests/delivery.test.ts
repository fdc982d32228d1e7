import { getRetryDelayMs } from '../queue/QueueConsumer';
import { getSyncQueue } from '../queue/SyncQueue';
import { createResponse } from './FakeSyncServer';
import { QueueFixture, SCOPE } from './QueueFixture';

let phone: QueueFixture;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new QueueFixture();
});

test('sends a new record with its id and capture time', async () => {
  await phone.saveWrite();

  const [{ method, path, json }] = phone.server.requests;
  expect([method, path, JSON.parse(json)]).toEqual([
    'POST',
    '/site-logs',
    { id: 'log-1', text: 'Grouted', capturedAt: '2027-01-11T01:00:00.000Z' },
  ]);
});

test('removes an entry when it is acknowledged', async () => {
  await phone.saveWrite();
  await phone.restartApp();

  expect(phone.snapshot.entries).toEqual([]);
});

test('keeps an entry when the app is killed during its request', async () => {
  phone.server.faults.push('neverRespond');
  await phone.saveWrite();
  await phone.restartApp();

  expect(phone.snapshot.entries).toMatchObject([{ recordId: 'log-1' }]);
});

test('replays the identical request after a lost response', async () => {
  phone.server.faults.push('loseResponse');
  await phone.saveWrite();
  await phone.restartApp();
  await phone.drainQueue();

  const [original, replay] = phone.server.requests;
  expect(replay).toEqual(original);
  expect(phone.snapshot).toMatchObject({ entries: [], conflictCopies: [] });
});

test('sends a record once when it is saved twice', async () => {
  await phone.saveWrite();
  await phone.saveWrite();

  expect(phone.server.requests).toHaveLength(1);
});

test.each([
  ['a network error', 'dropRequest' as const],
  ['a timeout', 'loseResponse' as const],
  ['401', createResponse(401, { code: 'invalid_token' })],
  ['408', createResponse(408, { code: 'request_timeout' })],
  ['429', createResponse(429, { code: 'rate_limited' })],
  ['500', createResponse(500, { code: 'internal_error' })],
  ["a proxy's 502 page", { status: 502, body: '<html>' }],
  ["a captive portal's 200 page", { status: 200, body: '<html>' }],
  ["a captive portal's 403 page", { status: 403, body: '<html>' }],
  ["a captive portal's JSON", createResponse(200, { login: 'required' })],
])('retries by itself after %s', async (_name, fault) => {
  phone.server.faults.push(fault);
  await phone.saveWrite();
  expect(phone.snapshot.entries).toMatchObject([{ failure: null }]);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(phone.snapshot.entries).toEqual([]);
});

test('still retries after a day without a connection', async () => {
  phone.server.isReachable = false;
  await phone.saveWrite();
  await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);

  phone.server.isReachable = true;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.server.records.has('log-1')).toBe(true);
});

test.each([
  [1, 0, 1_000],
  [1, 1, 2_000],
  [3, 1, 8_000],
  [5_000, 0, 30_000],
  [5_000, 1, 60_000],
])('failure %i with jitter %i waits %i ms', (count, jitter, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(jitter);

  expect(getRetryDelayMs(count)).toBe(expectedMs);
});

test('an entry that always gets 500 blocks no other record', async () => {
  const response = createResponse(500, { code: 'internal_error' });
  phone.server.responsesByRecordId.set('log-1', response);
  await phone.saveWrite();
  await phone.saveWrite({ recordId: 'log-2' });

  expect([...phone.server.records.keys()]).toEqual(['log-2']);
});

test('an entry that always gets 500 does not block one that failed more often', async () => {
  phone.server.isReachable = false;
  await phone.saveWrite();
  await jest.advanceTimersByTimeAsync(60 * 60_000);
  phone.server.isReachable = true;
  const response = createResponse(500, { code: 'internal_error' });
  phone.server.responsesByRecordId.set('log-2', response);
  await phone.saveWrite({ recordId: 'log-2' });

  await jest.advanceTimersByTimeAsync(60_000);

  expect([...phone.server.records.keys()]).toEqual(['log-1']);
});

test('simultaneous triggers send an entry once', async () => {
  phone.server.isReachable = false;
  await phone.saveWrite();
  phone.server.isReachable = true;

  await Promise.all([
    phone.drainQueue(),
    phone.drainQueue(),
    jest.advanceTimersByTimeAsync(2_000),
  ]);

  expect(phone.server.requests).toHaveLength(1);
});

test('the screens and the background task get the same queue', () => {
  expect(getSyncQueue(phone.services, SCOPE)).toBe(
    getSyncQueue(phone.services, { ...SCOPE }),
  );
});
