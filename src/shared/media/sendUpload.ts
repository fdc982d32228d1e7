import type { ServerConnection } from '../infrastructure/api/ServerConnection';
import type { FileStore, UploadRequest, UploadResponse } from '../ports/files';

const IMAGE_TIMEOUT_MS = 2 * 60_000;
const DOCUMENT_TIMEOUT_MS = 10 * 60_000;

export function sendUpload(
  fileStore: FileStore,
  connection: ServerConnection,
  upload: Pick<
    UploadRequest,
    'fileName' | 'mimeType' | 'fields' | 'onProgress'
  >,
  path = '/media',
): Promise<UploadResponse> {
  return connection.sendAuthorized(accessToken =>
    fileStore.uploadFile({
      ...upload,
      url: connection.serverUrl + path,
      headers: { Authorization: `Bearer ${accessToken}` },
      timeoutMs: upload.mimeType.startsWith('image/')
        ? IMAGE_TIMEOUT_MS
        : DOCUMENT_TIMEOUT_MS,
    }),
  );
}
