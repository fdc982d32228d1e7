import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { unwrapResult } from '../infrastructure/api/ApiError';
import { useSession } from '../infrastructure/session/useSession';
import { useDeviceServices } from '../ports/DeviceServices';
import type { Photo as DisplayedPhoto } from '../ui/photos/Photo';
import { isServerPhoto, type Photo, type ServerPhoto } from './photo';

/** Keeps an image that also fails with a new URL from requesting URLs in a loop. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;

/** Resolves photos to URIs, and gets new URLs for a photo whose image failed to load. */
export function usePhotoSources() {
  const { fileStore } = useDeviceServices();
  const { connection, serverUrl } = useSession();
  const [renewedPhotos, setRenewedPhotos] = useState<
    Record<string, ServerPhoto>
  >({});
  const renewalTimesByKey = useRef(new Map<string, number>()).current;
  const failedKeys = useRef(new Set<string>()).current;

  const requestUrls = useCallback(
    async (key: string) => {
      failedKeys.delete(key);
      const renewedAtMs = Date.now();
      renewalTimesByKey.set(key, renewedAtMs);
      try {
        const media = await unwrapResult(
          connection.api.GET('/media/{key}', { params: { path: { key } } }),
        );
        // After a network error the server returns the same URL, which Image would not load again.
        const url = `${media.url}?renewedAt=${renewedAtMs}`;
        const thumbnailUrl = `${media.thumbnailUrl}?renewedAt=${renewedAtMs}`;
        setRenewedPhotos(photos => ({
          ...photos,
          [key]: { key, url, thumbnailUrl },
        }));
      } catch {
        failedKeys.add(key);
      }
    },
    [connection, failedKeys, renewalTimesByKey],
  );

  useEffect(
    () =>
      onlineManager.subscribe(isOnline => {
        if (isOnline) {
          [...failedKeys].forEach(requestUrls);
        }
      }),
    [failedKeys, requestUrls],
  );

  function getSource(originalPhoto: Photo): DisplayedPhoto {
    const id = originalPhoto.key;
    const photo: Photo =
      id in renewedPhotos ? renewedPhotos[id] : originalPhoto;
    if (isServerPhoto(photo)) {
      return {
        id,
        uri: serverUrl + photo.url,
        thumbnailUri: serverUrl + photo.thumbnailUrl,
      };
    }
    const uri = fileStore.getFileUri(photo.fileName);
    return { id, uri, thumbnailUri: uri };
  }

  /** Also covers a local photo whose file was deleted after its delivery. */
  function renewSource(key: string): void {
    if (
      Date.now() - (renewalTimesByKey.get(key) ?? 0) >=
      MIN_RENEWAL_INTERVAL_MS
    ) {
      void requestUrls(key);
    }
  }

  return { getSource, renewSource };
}

/** Returns the URIs of `photo` and the `onError` handler for its Image. */
export function usePhotoSource(photo: Photo) {
  const { getSource, renewSource } = usePhotoSources();
  const { uri, thumbnailUri } = getSource(photo);
  return { uri, thumbnailUri, handleError: () => renewSource(photo.key) };
}
