import { renderHook } from '@testing-library/react-native';
import { SyncQueueContext } from '../SyncContext';
import { useOverlaidList } from '../useLocalWrites';
import { createResponse } from './FakeSyncServer';
import { QueueFixture } from './QueueFixture';

type ServerItem = { id: string; updatedAt?: string };

const BODY = { customerId: 'customer-1' };

let phone: QueueFixture;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new QueueFixture();
});

/** Returns each row as `source id syncStatus`. */
function readRows(items: ServerItem[], dataUpdatedAt: number) {
  const { result, unmount } = renderHook(
    () =>
      useOverlaidList('measurement', {
        items: items.map(item => ({ ...item, source: 'server' })),
        dataUpdatedAt,
        isInList: body => body.customerId === BODY.customerId,
        createItem: ({ id }) => ({ id, source: 'local' }),
      }),
    {
      wrapper: ({ children }) => (
        <SyncQueueContext value={phone.queue}>{children}</SyncQueueContext>
      ),
    },
  );
  unmount();
  return result.current.map(row => `${row.source} ${row.id} ${row.syncStatus}`);
}

test('a refetch keeps a pending record, marked as pending', async () => {
  phone.server.isReachable = false;
  await phone.saveMeasurement(BODY);

  expect(readRows([{ id: 'other' }], Date.now() + 1)).toEqual([
    'local measurement-1 pending',
    'server other synced',
  ]);
});

test('a pending edit replaces its row', async () => {
  phone.server.isReachable = false;
  await phone.saveMeasurement(BODY, 'version-0');

  expect(readRows([{ id: 'measurement-1' }], Date.now())).toEqual([
    'local measurement-1 pending',
  ]);
});

test('a refused record is marked as failed', async () => {
  phone.server.faults.push(createResponse(403, { code: 'forbidden' }));
  await phone.saveMeasurement(BODY);

  expect(readRows([], 0)).toEqual(['local measurement-1 failed']);
});

test("another parent's record is omitted", async () => {
  await phone.saveMeasurement({ customerId: 'customer-2' });

  expect(readRows([], 0)).toEqual([]);
});

test('an acknowledged record stays while the list is older, also after a restart', async () => {
  await phone.saveMeasurement(BODY);
  await phone.restartApp();

  expect(readRows([], Date.now() - 1)).toEqual(['local measurement-1 synced']);
});

test('an acknowledged edit stays while the list has the version before it', async () => {
  const record = phone.server.saveRecord('measurement-1', BODY);
  await phone.saveMeasurement(BODY, record.updatedAt);

  expect(readRows([record], Date.now() + 1)).toEqual([
    'local measurement-1 synced',
  ]);
});

test("the server's row takes over once it has the write", async () => {
  await phone.saveMeasurement(BODY);

  expect(
    readRows([{ id: 'measurement-1', updatedAt: 'version-1' }], 0),
  ).toEqual(['server measurement-1 synced']);
});

test('an acknowledged record that a newer list lacks is gone', async () => {
  await phone.saveMeasurement(BODY);

  expect(readRows([], Date.now() + 1)).toEqual([]);
});
