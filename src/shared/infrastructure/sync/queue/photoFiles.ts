import { PHOTO_FILE_PREFIX } from '../../../media/photo';
import type { FileStore } from '../../../ports/files';
import type { KeyValueStore } from '../../../ports/storage';
import { isUnsentWorkKey } from './storageKeys';

export interface QueueServices {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
}

/**
 * Deletes those of `fileNames` that no user's draft, entry or conflict copy mentions.
 * Never rejects: a file that remains is deleted at the next start.
 */
export async function deleteUnreferencedFiles(
  { keyValueStore, fileStore }: QueueServices,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length === 0) {
    return;
  }
  try {
    const storageKeys = await keyValueStore.getAllKeys();
    const values = await Promise.all(
      storageKeys
        .filter(isUnsentWorkKey)
        .map(key => keyValueStore.getItem(key)),
    );
    // A text search also keeps the photos of a value that no longer parses.
    const storedText = values.join('\n');
    await Promise.all(
      fileNames
        .filter(fileName => !storedText.includes(fileName))
        .map(fileName => fileStore.deleteFile(fileName)),
    );
  } catch (error) {
    console.warn('Deleting unreferenced photo files failed.', error);
  }
}

/** Deletes photos that were removed from a form or abandoned with it. Call it while no form is open. */
export async function deleteOrphanedPhotoFiles(
  services: QueueServices,
): Promise<void> {
  const fileNames = await services.fileStore.listFileNames().catch(() => []);
  await deleteUnreferencedFiles(
    services,
    fileNames.filter(fileName => fileName.startsWith(PHOTO_FILE_PREFIX)),
  );
}
