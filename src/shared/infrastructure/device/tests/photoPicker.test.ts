import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createPhotoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'camera' } },
  RESULTS: { GRANTED: 'granted' },
  request: jest.fn(),
}));

const ASSET = {
  uri: 'file:///tmp/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpg',
};
const photoPicker = createPhotoPicker();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [ASSET] });
});

test('returns the photo with a registered MIME type', async () => {
  expect(await photoPicker.takePhoto()).toEqual({
    status: 'picked',
    files: [{ uri: ASSET.uri, name: 'a.jpg', mimeType: 'image/jpeg' }],
  });
});

test('reports a blocked camera on iOS as denied', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('needs no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(request).mockResolvedValue('unavailable');

  expect(await photoPicker.takePhoto()).toMatchObject({ status: 'picked' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'denied'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.takePhoto()).toEqual({ status });
});

test('rejects when the picker fails', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

  await expect(photoPicker.takePhoto()).rejects.toThrow('No activity');
});

test('returns at most maxCount photos', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  expect(await photoPicker.pickPhotos(2)).toHaveProperty('files.length', 2);
});
