import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { ApiError, createResponseError } from '../infrastructure/api/ApiError';
import type { Schemas } from '../infrastructure/api/types';
import { useSession } from '../infrastructure/session/useSession';
import { useDeviceServices } from '../ports/DeviceServices';
import type { PickedFile, UploadResponse } from '../ports/files';
import { isServerPhoto, PHOTO_FILE_PREFIX, type Photo } from './photo';
import { sendUpload } from './sendUpload';
import { getUploadId } from './storePhoto';

export type MediaFile = Schemas['MediaFile'];

interface PickedFileUpload {
  path: string;
  /** Multipart fields besides `file` and `fileName`. */
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

/** Returns uploads for online-only writes. They reject with an ApiError. */
export function useMediaUpload() {
  const { fileStore } = useDeviceServices();
  const { connection } = useSession();

  return useMemo(() => {
    /** Resolves with the media key. Repeating it stores no second file. */
    async function uploadPhoto(photo: Photo): Promise<string> {
      if (isServerPhoto(photo)) {
        return photo.key;
      }
      const { fileName, mimeType } = photo;
      if (!(await fileStore.hasFile(fileName))) {
        const message = `fileName=${fileName} does not exist.`;
        throw new ApiError(0, { code: 'photo_file_missing', message });
      }
      const fields = { id: getUploadId(photo) };
      const { key } = await unwrapUpload<MediaFile>(
        sendUpload(fileStore, connection, { fileName, mimeType, fields }),
      );
      return key;
    }

    /** Posts `file` as the multipart field `file`, and resolves with the body of the 201 response. */
    async function uploadPickedFile<Body>(
      { uri, name, mimeType }: PickedFile,
      { path, fields, onProgress }: PickedFileUpload,
    ): Promise<Body> {
      // With this prefix, a copy that a killed app leaves is deleted at the next start.
      const fileName = `${PHOTO_FILE_PREFIX}${createUuid()}`;
      await fileStore.copyFile(uri, fileName).catch(cause => {
        throw new ApiError(0, {
          code: 'file_copy_failed',
          message: String(cause),
        });
      });
      const upload = {
        fileName,
        mimeType,
        fields: { ...fields, fileName: name },
        onProgress,
      };
      return unwrapUpload<Body>(
        sendUpload(fileStore, connection, upload, path),
      ).finally(() => fileStore.deleteFile(fileName));
    }

    function uploadFile(
      file: PickedFile,
      onProgress?: (fraction: number) => void,
    ): Promise<MediaFile> {
      return uploadPickedFile(file, { path: '/media', onProgress });
    }

    return { uploadPhoto, uploadFile, uploadPickedFile };
  }, [fileStore, connection]);
}

async function unwrapUpload<Body>(
  upload: Promise<UploadResponse>,
): Promise<Body> {
  const { status, body } = await upload.catch(cause => {
    throw new ApiError(0, { code: 'network', message: String(cause) });
  });
  const json = parseJson(body);
  if (status !== 201) {
    throw createResponseError(status, json);
  }
  return json as Body;
}

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
