import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { createFileStore } from '../fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const fileStore = createFileStore();

beforeEach(() => jest.resetAllMocks());

test.each([
  ['file:///tmp/%E5%B9%B3%E9%9D%A2%20v2.pdf', '/tmp/平面 v2.pdf'],
  ['content://files/primary%3Aplan.pdf', 'content://files/primary%3Aplan.pdf'],
])('copies %s from %s', async (sourceUri, expectedSource) => {
  await fileStore.copyFile(sourceUri, 'a.pdf');

  expect(copyFile).toHaveBeenCalledWith(
    expectedSource,
    '/documents/media/a.pdf',
  );
});

test('removes an existing file that a copy replaces', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await fileStore.copyFile('file:///tmp/b.jpg', 'a.jpg');

  expect(unlink).toHaveBeenCalledWith('/documents/media/a.jpg');
});

test('deletes a missing file without an error', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));

  await expect(fileStore.deleteFile('a.jpg')).resolves.toBeUndefined();
});

test('percent-encodes the file URI', () => {
  expect(fileStore.getFileUri('plan #2.pdf')).toBe(
    'file:///documents/media/plan%20%232.pdf',
  );
});
