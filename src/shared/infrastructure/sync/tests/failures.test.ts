import { createResponse } from './FakeSyncServer';
import { createWrite, QueueFixture } from './QueueFixture';

let phone: QueueFixture;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new QueueFixture();
});

describe('a write that the server refuses', () => {
  beforeEach(async () => {
    phone.server.faults.push(createResponse(404, { code: 'not_found' }));
    await phone.saveWrite();
  });

  test('keeps its reason across a restart', async () => {
    await phone.restartApp();

    expect(phone.snapshot.entries).toMatchObject([
      { failure: { status: 404, code: 'not_found' } },
    ]);
  });

  test('is not retried by itself', async () => {
    await phone.drainQueue();

    expect(phone.server.requests).toHaveLength(1);
  });

  test('blocks no other record', async () => {
    await phone.saveWrite({ recordId: 'log-2' });

    expect([...phone.server.records.keys()]).toEqual(['log-2']);
  });

  test('can be retried', async () => {
    await phone.queue.retryEntry(phone.snapshot.entries[0].id);
    await phone.drainQueue();

    expect(phone.server.records.has('log-1')).toBe(true);
  });

  test('can be edited, and keeps its capture time', async () => {
    const capturedAt = '2027-02-01T00:00:00.000Z';
    await phone.saveWrite({ body: { text: 'Corrected' }, capturedAt });

    expect(phone.server.records.get('log-1')).toMatchObject({
      text: 'Corrected',
      capturedAt: createWrite().capturedAt,
    });
  });

  test('can move to another parent', async () => {
    const [entry] = phone.snapshot.entries;
    const body = { ...entry.body, stageId: 'stage-2' };
    await phone.queue.moveEntry(entry.id, { ...entry, body });
    await phone.drainQueue();

    expect(phone.server.records.get('log-1')?.stageId).toBe('stage-2');
  });

  test('can be discarded', async () => {
    await phone.queue.discardItem(phone.snapshot.entries[0].id);
    await phone.restartApp();

    expect(phone.snapshot.entries).toEqual([]);
  });
});

test("a proxy's 413 page is a refusal", async () => {
  phone.server.faults.push({ status: 413, body: '<html>' });
  await phone.saveWrite();

  expect(phone.snapshot.entries[0].failure?.status).toBe(413);
});

test('a newer edit is sent when the replay before it is refused', async () => {
  const refusal = createResponse(422, { code: 'validation_failed' });
  phone.server.faults.push('dropRequest', refusal);
  await phone.saveMeasurement({ note: 'invalid' });
  await phone.saveMeasurement({ note: 'valid' });

  expect(phone.server.records.get('measurement-1')?.note).toBe('valid');
});

describe('a write that meets a full server disk', () => {
  beforeEach(async () => {
    phone.server.faults.push(
      createResponse(507, { code: 'server_storage_full' }),
    );
    await phone.saveWrite();
  });

  test('stays pending with the reason', () => {
    expect(phone.snapshot).toMatchObject({
      entries: [{ failure: null }],
      retryError: { code: 'server_storage_full' },
    });
  });

  test('loses the reason once it is sent', async () => {
    await phone.drainQueue();

    expect(phone.snapshot).toMatchObject({ entries: [], retryError: null });
  });
});
