import { downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { createFileSharer } from '../fileSharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function sharePdf(fileName: string, statusCode = 200) {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: 1 }),
  });
  return createFileSharer().shareFile({
    url: 'https://a.example/budget',
    fileName,
    mimeType: 'application/pdf',
  });
}

const getDownloadPath = () =>
  jest.mocked(downloadFile).mock.lastCall?.[0].toFile;

test('shares the download from the cache directory', async () => {
  await sharePdf('Unit #3.pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/Unit%20%233.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('replaces path separators in the file name', async () => {
  await sharePdf('12/3.pdf');

  expect(getDownloadPath()).toBe('/cache/shared/12_3.pdf');
});

test('shortens a long file name and keeps its extension', async () => {
  await sharePdf(`${'榫'.repeat(200)}.pdf`);

  expect(getDownloadPath()).toBe(`/cache/shared/${'榫'.repeat(56)}.pdf`);
});

test('rejects when the server refuses the download', async () => {
  await expect(sharePdf('a.pdf', 403)).rejects.toThrow('status 403');
});
