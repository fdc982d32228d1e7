import { renderHook } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createMemberWrapper } from '../../infrastructure/sync/tests/createMemberWrapper';
import { storePhoto } from '../storePhoto';
import { useMediaUpload } from '../useMediaUpload';

let services: FakeServices;
let uploads: ReturnType<typeof useMediaUpload>;

function pickFile() {
  return services.fileSystem.writeTemporaryFile({
    name: '平面图.png',
    mimeType: 'image/png',
    bytes: new Uint8Array(1),
  });
}

beforeEach(async () => {
  const app = await createMemberWrapper();
  services = app.services;
  uploads = renderHook(useMediaUpload, { wrapper: app.wrapper }).result.current;
});

test('a photo that fails to upload keeps its file', async () => {
  const photo = await storePhoto(services.fileStore, pickFile());

  await expect(uploads.uploadPhoto(photo)).rejects.toMatchObject({
    code: 'network',
  });
  expect(await services.fileStore.hasFile(photo.fileName)).toBe(true);
});

test("a refused file rejects with the server's code", async () => {
  services.fetch = async () =>
    new Response('{"code":"corrupt_file"}', { status: 422 });

  await expect(uploads.uploadFile(pickFile())).rejects.toMatchObject({
    code: 'corrupt_file',
  });
});

test("a captive portal's page is not a stored file", async () => {
  services.fetch = async () => new Response('<html>');

  await expect(uploads.uploadFile(pickFile())).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('an uploaded file leaves no copy on the phone', async () => {
  services.fetch = async () => new Response('{"key":"key"}', { status: 201 });

  await uploads.uploadFile(pickFile());

  expect(await services.fileStore.listFileNames()).toEqual([]);
});
