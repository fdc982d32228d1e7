import type { FileStore } from '../../../src/shared/ports/files';
import { uploadBytes } from '../../fakes/uploadBytes';
import { sendRequest } from './network';

const getCacheKey = (fileName: string) => `/${encodeURIComponent(fileName)}`;

/** `getFileUri` is synchronous, so every stored file gets its object URL in advance. */
async function createObjectUrls(cache: Cache): Promise<Map<string, string>> {
  const objectUrlsByName = new Map<string, string>();
  for (const request of await cache.keys()) {
    const fileName = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    objectUrlsByName.set(fileName, URL.createObjectURL(await response!.blob()));
  }
  return objectUrlsByName;
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export async function createFileStore(): Promise<FileStore> {
  const cache = await caches.open('documents');
  const objectUrlsByName = await createObjectUrls(cache);

  return {
    async copyFile(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      await cache.put(getCacheKey(fileName), new Response(blob));
      objectUrlsByName.set(fileName, URL.createObjectURL(blob));
    },
    hasFile: async fileName => objectUrlsByName.has(fileName),
    getFileUri: fileName => objectUrlsByName.get(fileName) ?? 'data:,',
    async deleteFile(fileName) {
      await cache.delete(getCacheKey(fileName));
      objectUrlsByName.delete(fileName);
    },
    listFileNames: async () => [...objectUrlsByName.keys()],
    async uploadFile(request) {
      const response = await cache.match(getCacheKey(request.fileName));
      if (!response) {
        throw new Error(`No stored file is named ${request.fileName}.`);
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      return uploadBytes(bytes, request, sendRequest);
    },
  };
}
