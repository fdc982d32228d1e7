import { QueueFixture } from './QueueFixture';

let phone: QueueFixture;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new QueueFixture();
});

function getServerNote() {
  return phone.server.records.get('measurement-1')?.note;
}

describe('consecutive edits', () => {
  test('are merged while none was sent', async () => {
    phone.queue.consumer.disconnectTransport(phone.server);
    await phone.saveMeasurement({ note: 'first' });
    await phone.saveMeasurement({ note: 'second' });
    await phone.restartApp();
    await phone.drainQueue();

    expect(phone.server.requests).toHaveLength(1);
    expect(getServerNote()).toBe('second');
  });

  test('count as one pending record', async () => {
    phone.server.isReachable = false;
    await phone.saveMeasurement({ note: 'first' });
    await phone.saveMeasurement({ note: 'second' });

    expect(phone.snapshot.entries).toHaveLength(1);
  });

  test('follow the replay of a write that may have arrived', async () => {
    phone.server.faults.push('loseResponse');
    await phone.saveMeasurement({ note: 'first' });
    await phone.saveMeasurement({ note: 'second' });

    const methods = phone.server.requests.map(request => request.method);
    expect(methods).toEqual(['POST', 'POST', 'PATCH']);
    expect(getServerNote()).toBe('second');
  });

  test('do not conflict when the form still holds an older version', async () => {
    const { updatedAt } = phone.server.saveRecord('measurement-1', {});
    await phone.saveMeasurement({ note: 'first' }, updatedAt);
    await phone.saveMeasurement({ note: 'second' }, updatedAt);
    await phone.restartApp();
    await phone.saveMeasurement({ note: 'third' }, updatedAt);

    expect(getServerNote()).toBe('third');
  });

  test("do not overwrite another user's edit in between", async () => {
    await phone.saveMeasurement({ note: 'first' });
    phone.server.saveRecord('measurement-1', { note: 'theirs' });
    await phone.saveMeasurement({ note: 'second' });

    expect(getServerNote()).toBe('theirs');
  });
});

describe('when the server copy is newer', () => {
  beforeEach(async () => {
    const { updatedAt } = phone.server.saveRecord('measurement-1', {});
    phone.server.saveRecord('measurement-1', { note: 'theirs' });
    const photos = [phone.createPhoto()];
    await phone.saveMeasurement({ note: 'mine', photos }, updatedAt);
    await phone.restartApp();
  });

  test('the local copy becomes a conflict copy', () => {
    expect(phone.snapshot).toMatchObject({
      entries: [],
      conflictCopies: [
        { body: { note: 'mine' }, serverRecord: { note: 'theirs' } },
      ],
    });
  });

  test('the conflict copy keeps its photos', async () => {
    expect(await phone.services.fileStore.listFileNames()).toHaveLength(1);
  });

  test('the conflict copy can be applied again', async () => {
    await phone.queue.applyConflictCopy(phone.snapshot.conflictCopies[0].id);
    await phone.drainQueue();

    expect(getServerNote()).toBe('mine');
    expect(phone.snapshot.conflictCopies).toEqual([]);
  });

  test('discarding the conflict copy deletes its photos', async () => {
    await phone.queue.discardItem(phone.snapshot.conflictCopies[0].id);

    expect(await phone.services.fileStore.listFileNames()).toEqual([]);
  });
});
