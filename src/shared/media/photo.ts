/** A photo in the FileStore. `key` is the media key that its upload will get. */
export interface LocalPhoto {
  key: string;
  fileName: string;
  mimeType: string;
}

/** A photo on the server, with signed URLs that expire. */
export interface ServerPhoto {
  key: string;
  url: string;
  thumbnailUrl: string;
}

export type Photo = LocalPhoto | ServerPhoto;

/** Marks the files of the FileStore that hold captured photos. */
export const PHOTO_FILE_PREFIX = 'photo-';

export function isServerPhoto(value: unknown): value is ServerPhoto {
  return isObject(value) && 'key' in value && 'url' in value;
}

export function isLocalPhoto(value: unknown): value is LocalPhoto {
  return (
    isObject(value) &&
    'key' in value &&
    'fileName' in value &&
    !('url' in value)
  );
}

export function isPhoto(value: unknown): value is Photo {
  return isLocalPhoto(value) || isServerPhoto(value);
}

/** Returns the photos at any depth of `value`. */
export function findPhotos(value: unknown): Photo[] {
  if (isPhoto(value)) {
    return [value];
  }
  return isObject(value) ? Object.values(value).flatMap(findPhotos) : [];
}

export function findLocalPhotos(value: unknown): LocalPhoto[] {
  return findPhotos(value).filter(isLocalPhoto);
}

/** Serializes `value` as JSON in which each photo is its media key. */
export function serializeWithMediaKeys(value: unknown): string {
  return JSON.stringify(value, (_name, member: unknown) =>
    isPhoto(member) ? member.key : member,
  );
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}
