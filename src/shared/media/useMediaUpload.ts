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
      const { key } = await unwrapUpload(
        sendUpload(fileStore, connection, { fileName, mimeType, fields }),
      );
      return key;
    }

    async function uploadFile(
      { uri, name, mimeType }: PickedFile,
      onProgress?: (fraction: number) => void,
    ): Promise<MediaFile> {
      const fileName = `${PHOTO_FILE_PREFIX}${createUuid()}`;
      await fileStore.copyFile(uri, fileName).catch(cause => {
        throw new ApiError(0, {
          code: 'file_copy_failed',
          message: String(cause),
        });
      });
      const fields = { fileName: name };
      return unwrapUpload(
        sendUpload(fileStore, connection, {
          fileName,
          mimeType,
          fields,
          onProgress,
        }),
      ).finally(() => fileStore.deleteFile(fileName));
    }

    return { uploadPhoto, uploadFile };
  }, [fileStore, connection]);
}

async function unwrapUpload(
  upload: Promise<UploadResponse>,
): Promise<MediaFile> {
  const { status, body } = await upload.catch(cause => {
    throw new ApiError(0, { code: 'network', message: String(cause) });
  });
  const json = parseJson(body);
  if (status !== 201) {
    throw createResponseError(status, json);
  }
  return json as MediaFile;
}

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
