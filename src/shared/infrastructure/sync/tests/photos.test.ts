import { deleteOrphanedPhotoFiles } from '../queue/photoFiles';
import { getKeyPrefix } from '../queue/storageKeys';
import { QueueFixture, SCOPE } from './QueueFixture';

let phone: QueueFixture;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new QueueFixture();
});

function listFileNames() {
  return phone.services.fileStore.listFileNames();
}

test('replaces local and server photos at any depth with media keys', async () => {
  const serverPhoto = { key: 'key-2', url: 'url', thumbnailUrl: 'url' };
  const results = [{ photo: phone.createPhoto() }, { photo: serverPhoto }];
  await phone.saveWrite({ body: { results } });

  expect(phone.server.records.get('log-1')?.results).toEqual([
    { photo: 'key-1' },
    { photo: 'key-2' },
  ]);
});

test('reports upload progress', async () => {
  const counts = new Set();
  phone.queue.store.subscribe(() =>
    counts.add(phone.snapshot.activity?.uploadedPhotoCount),
  );
  const photos = [phone.createPhoto('key-1'), phone.createPhoto('key-2')];
  await phone.saveWrite({ body: { photos } });

  expect([...counts]).toEqual([undefined, 0, 0.5, 1, 1.5, 2]);
});

test('deletes a photo file when its record is acknowledged', async () => {
  await phone.saveWrite({ body: { photos: [phone.createPhoto()] } });

  expect(await listFileNames()).toEqual([]);
});

describe('an uploaded photo of an unacknowledged record', () => {
  beforeEach(async () => {
    phone.server.faults.push('dropRequest');
    await phone.saveWrite({ body: { photos: [phone.createPhoto()] } });
    await phone.restartApp();
  });

  test('keeps its file', async () => {
    await deleteOrphanedPhotoFiles(phone.services);

    expect(await listFileNames()).toEqual(['photo-key-1.jpg']);
  });

  test('is not uploaded again', async () => {
    await phone.drainQueue();

    expect(phone.server.uploadCount).toBe(1);
  });

  test('is uploaded again when its key has expired', async () => {
    phone.server.mediaKeys.clear();
    await phone.drainQueue();

    expect(phone.server.records.get('log-1')?.photos).toEqual(['key-1']);
  });
});

test('a missing photo file fails the entry', async () => {
  const photo = phone.createPhoto();
  await phone.services.fileStore.deleteFile(photo.fileName);
  await phone.saveWrite({ body: { photos: [photo] } });

  expect(phone.snapshot.entries[0].failure?.code).toBe('photo_file_missing');
});

test('a later edit can keep a photo whose file was deleted after delivery', async () => {
  const photos = [phone.createPhoto()];
  await phone.saveMeasurement({ note: 'first', photos });
  await phone.saveMeasurement({ note: 'second', photos });

  expect(phone.server.records.get('measurement-1')?.note).toBe('second');
});

test('deletes a photo file that nothing mentions', async () => {
  phone.createPhoto();
  await deleteOrphanedPhotoFiles(phone.services);

  expect(await listFileNames()).toEqual([]);
});

test("keeps the photo file of another user's draft", async () => {
  await phone.services.keyValueStore.setItem(
    getKeyPrefix({ ...SCOPE, userId: 'user-2' }, 'draft') + 'form',
    JSON.stringify(phone.createPhoto()),
  );
  await deleteOrphanedPhotoFiles(phone.services);

  expect(await listFileNames()).toHaveLength(1);
});
