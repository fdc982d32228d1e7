import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickResult } from '../../ports/files';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
} as const;

/** Android's photo picker throws when the limit exceeds `MediaStore.getPickImagesMaxLimit()`. */
const MAX_SELECTION_COUNT = 50;

/**
 * On iOS the image picker checks no permission and shows a black viewfinder after a denial.
 * On Android it opens the camera app, which needs no permission from this app.
 */
async function requestCameraAccess(): Promise<boolean> {
  return (
    Platform.OS === 'android' ||
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED
  );
}

function convertResponse({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PhotoPickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  // The caller's response to `denied`, offering the library, also suits a phone without a camera.
  if (errorCode === 'permission' || errorCode === 'camera_unavailable') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  }
  const files = assets.map(({ uri, fileName, type }) => {
    if (!uri) {
      throw new Error(`The image picker returned no uri for ${fileName}.`);
    }
    return {
      uri,
      name: fileName ?? 'photo.jpg',
      // iOS reports the unregistered type `image/jpg`.
      mimeType: !type || type === 'image/jpg' ? 'image/jpeg' : type,
    };
  });
  return { status: 'picked', files };
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async takePhoto() {
      if (!(await requestCameraAccess())) {
        return { status: 'denied' };
      }
      return convertResponse(await launchCamera(PHOTO_OPTIONS));
    },

    async pickPhotos(maxCount) {
      const response = await launchImageLibrary({
        ...PHOTO_OPTIONS,
        selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      });
      // Without Android's photo picker, the system file chooser ignores the limit.
      const assets = response.assets?.slice(0, maxCount);
      return convertResponse({ ...response, assets });
    },
  };
}
