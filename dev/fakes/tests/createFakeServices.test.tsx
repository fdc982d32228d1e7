import { render } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { confirmPicker, FakeDateTimePicker } from '../FakeDateTimePicker';

const UPLOAD_REQUEST = {
  fileName: 'wall.png',
  mimeType: 'image/png',
  url: 'http://127.0.0.1/media',
  headers: {},
  fields: { id: 'media-1' },
  timeoutMs: 1000,
};

async function createServicesWithPhoto(): Promise<FakeServices> {
  const services = createFakeServices();
  const result = await services.photoPicker.takePhoto();
  const [photo] = result.status === 'picked' ? result.files : [];
  await services.fileStore.copyFile(photo.uri, 'wall.png');
  return services;
}

test('an upload is multipart and goes through the reassigned fetch', async () => {
  const services = await createServicesWithPhoto();
  services.fetch = async request => new Response(await request.text());

  const { body } = await services.fileStore.uploadFile(UPLOAD_REQUEST);

  expect(body).toMatch(/name="id"\s+media-1.*filename="wall.png".*PNG/s);
});

test('an upload rejects while offline', async () => {
  const services = await createServicesWithPhoto();
  services.network.setOnline(false);

  await expect(services.fileStore.uploadFile(UPLOAD_REQUEST)).rejects.toThrow(
    'Network request failed',
  );
});

test('stored files survive a restart', async () => {
  const previousServices = await createServicesWithPhoto();

  const { fileStore } = createFakeServices({ previousServices });

  expect(await fileStore.listFileNames()).toEqual(['wall.png']);
});

test('a value over 2 MB cannot be read', async () => {
  const { keyValueStore } = createFakeServices();
  await keyValueStore.setItem('cache', '榫'.repeat(700_000));

  await expect(keyValueStore.getItem('cache')).rejects.toThrow('exceeds');
});

test('confirmPicker reports the chosen value', async () => {
  const onConfirm = jest.fn();
  const chosenDate = new Date(2027, 2, 5);
  render(
    <FakeDateTimePicker
      mode="date"
      value={new Date(2027, 0, 1)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  await confirmPicker('date', chosenDate);

  expect(onConfirm).toHaveBeenCalledWith(chosenDate);
});
