import { v4 as createUuid } from 'uuid';
import type { FileStore, PickedFile } from '../ports/files';
import { PHOTO_FILE_PREFIX, type LocalPhoto } from './photo';

/** The server stores every image as JPEG, under its id and this extension. */
const PHOTO_KEY_EXTENSION = '.jpg';

/** Copies `file` into the documents directory, where the OS does not purge it. */
export async function storePhoto(
  fileStore: FileStore,
  file: PickedFile,
): Promise<LocalPhoto> {
  const id = createUuid();
  const fileName = `${PHOTO_FILE_PREFIX}${id}.${file.mimeType.split('/')[1]}`;
  await fileStore.copyFile(file.uri, fileName);
  return { key: id + PHOTO_KEY_EXTENSION, fileName, mimeType: file.mimeType };
}

export function getUploadId(photo: LocalPhoto): string {
  return photo.key.replace(PHOTO_KEY_EXTENSION, '');
}
