import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState } from 'react';
import { useDeviceServices } from '../ports/DeviceServices';
import { ActionSheet } from '../ui/ActionSheet';
import { useToast } from '../ui/useToast';
import { AccessDeniedSheet, type PhotoSource } from './AccessDeniedSheet';
import { useMediaText } from './locales';
import type { LocalPhoto } from './photo';
import { storePhoto } from './storePhoto';

interface Options {
  /** The most photos that one visit to the library can add. */
  maxCount: number;
  onCapture: (photos: LocalPhoto[]) => void;
}

/** Offers the camera and the library. Render `photoSourceSheets` anywhere in the caller. */
export function usePhotoCapture({ maxCount, onCapture }: Options) {
  const t = useMediaText();
  const showToast = useToast();
  const { photoPicker, fileStore } = useDeviceServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  // The form can change while the picker is open.
  const latestOnCapture = useRef(onCapture);
  useEffect(() => {
    latestOnCapture.current = onCapture;
  });

  async function capturePhotos(source: PhotoSource) {
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(maxCount)
    ).catch(() =>
      showToast({ message: t('pickerFailed'), tone: 'destructive' }),
    );
    if (result?.status === 'denied') {
      setDeniedSource(source);
    }
    if (result?.status !== 'picked') {
      return;
    }
    const copies = await Promise.allSettled(
      result.files.slice(0, maxCount).map(file => storePhoto(fileStore, file)),
    );
    const photos = copies.flatMap(copy =>
      copy.status === 'fulfilled' ? [copy.value] : [],
    );
    if (photos.length > 0) {
      latestOnCapture.current(photos);
    }
    if (photos.length < copies.length) {
      showToast({ message: t('copyFailed'), tone: 'destructive' });
    }
  }

  const photoSourceSheets = (
    <>
      <ActionSheet
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title={t('addPhoto')}
        actions={[
          {
            icon: Camera,
            label: t('takePhoto'),
            onPress: () => capturePhotos('camera'),
          },
          {
            icon: Images,
            label: t('chooseFromLibrary'),
            onPress: () => capturePhotos('library'),
          },
        ]}
      />
      <AccessDeniedSheet
        source={deniedSource}
        onClose={() => setDeniedSource(null)}
        onChooseLibrary={() => capturePhotos('library')}
      />
    </>
  );
  return {
    openPhotoSources: () => setIsChoosingSource(true),
    photoSourceSheets,
  };
}
