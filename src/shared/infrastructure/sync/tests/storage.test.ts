import { FORMAT_VERSION } from '../queue/records';
import { getKeyPrefix } from '../queue/storageKeys';
import { QueueFixture, SCOPE } from './QueueFixture';

const ENTRY_KEY_PREFIX = getKeyPrefix(SCOPE, 'entry');

let phone: QueueFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new QueueFixture();
  phone.server.isReachable = false;
  await phone.saveWrite();
});

test('stores each entry under its own key with a format version', async () => {
  await phone.saveWrite({ recordId: 'log-2' });

  const values = [...phone.services.keyValueStore.values.values()];
  expect(values.map(value => JSON.parse(value))).toMatchObject([
    { recordId: 'log-1', formatVersion: FORMAT_VERSION },
    { recordId: 'log-2', formatVersion: FORMAT_VERSION },
  ]);
});

test('a save on a full disk rejects and queues nothing', async () => {
  phone.services.keyValueStore.setFull(true);

  await expect(phone.saveWrite({ recordId: 'log-2' })).rejects.toThrow('full');
  expect(phone.snapshot.entries).toHaveLength(1);
});

test('sends an entry after the disk has space again', async () => {
  phone.server.isReachable = true;
  phone.services.keyValueStore.setFull(true);
  await phone.drainQueue();
  phone.services.keyValueStore.setFull(false);
  await phone.drainQueue();

  expect(phone.snapshot.entries).toEqual([]);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"id'],
  ['an unknown format version', '{"formatVersion":999}'],
  ['an oversized value', 'x'.repeat(3_000_000)],
])('isolates %s and keeps the other entries', async (_name, value) => {
  await phone.services.keyValueStore.setItem(ENTRY_KEY_PREFIX + 'bad', value);
  await phone.restartApp();

  expect(phone.snapshot).toMatchObject({
    entries: [{ recordId: 'log-1' }],
    unreadableIds: ['bad'],
  });
});

test.each([
  { userId: 'user-2' },
  { companyId: 'company-2' },
  { serverUrl: 'http://127.0.0.1/other' },
])('a session with %j neither sees nor sends the entry', async difference => {
  phone.server.isReachable = true;
  await phone.restartApp({ ...SCOPE, ...difference });
  await phone.drainQueue();

  expect(phone.snapshot.entries).toEqual([]);
  expect(phone.server.requests).toEqual([]);
});

test('sends nothing after the session ends', async () => {
  phone.server.isReachable = true;
  phone.queue.consumer.disconnectTransport(phone.server);
  await jest.advanceTimersByTimeAsync(60_000);
  await phone.drainQueue();

  expect(phone.server.requests).toEqual([]);
});

test('sends the entry when its user signs in again', async () => {
  await phone.restartApp({ ...SCOPE, userId: 'user-2' });
  await phone.restartApp();
  phone.server.isReachable = true;
  await phone.drainQueue();

  expect(phone.server.records.has('log-1')).toBe(true);
});

test('forgets a receipt after seven days', async () => {
  phone.server.isReachable = true;
  await phone.drainQueue();
  jest.advanceTimersByTime(8 * 24 * 60 * 60 * 1000);
  await phone.restartApp();

  expect(phone.services.keyValueStore.values.size).toBe(0);
});
