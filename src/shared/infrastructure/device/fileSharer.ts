import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../../ports/files';
import { convertPathToUri } from './fileUris';

/** On Android react-native-share exposes only the cache directory to other apps. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
const DOWNLOAD_TIMEOUT_MS = 60_000;
/** A file name has at most 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

/** File names contain users' text. Truncation keeps the end, which has the extension. */
function sanitizeFileName(fileName: string): string {
  const characters = [...fileName.replace(/[/\\:*?"<>|]/g, '_')];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('');
}

export function createFileSharer(): FileSharer {
  return {
    async shareFile({ url, fileName, mimeType }) {
      const path = `${SHARE_DIRECTORY}/${sanitizeFileName(fileName)}`;
      await mkdir(SHARE_DIRECTORY);
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: path,
        cacheable: false,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(
          `Download of ${fileName} returned status ${statusCode}.`,
        );
      }
      await Share.open({
        url: convertPathToUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
