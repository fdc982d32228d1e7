import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../../ports/files';
import { convertPathToUri, convertUriToPath } from './fileUris';
import { uploadMultipart } from './uploadMultipart';

/** A subdirectory, because other libraries also write to the documents directory. */
const STORE_DIRECTORY = `${DocumentDirectoryPath}/media`;

function getFilePath(fileName: string): string {
  return `${STORE_DIRECTORY}/${fileName}`;
}

function getFileUri(fileName: string): string {
  return convertPathToUri(getFilePath(fileName));
}

async function deleteFile(fileName: string): Promise<void> {
  if (await exists(getFilePath(fileName))) {
    await unlink(getFilePath(fileName));
  }
}

export function createFileStore(): FileStore {
  return {
    getFileUri,
    deleteFile,
    hasFile: fileName => exists(getFilePath(fileName)),

    async copyFile(sourceUri, fileName) {
      await mkdir(STORE_DIRECTORY);
      // iOS refuses to copy onto an existing file.
      await deleteFile(fileName);
      await copyFile(convertUriToPath(sourceUri), getFilePath(fileName));
    },

    async listFileNames() {
      await mkdir(STORE_DIRECTORY);
      return readdir(STORE_DIRECTORY);
    },

    uploadFile: request =>
      uploadMultipart(getFileUri(request.fileName), request),
  };
}
