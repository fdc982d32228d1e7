import type { ComponentProps } from 'react';
import { useQueueState } from '../infrastructure/sync/SyncContext';
import { PhotoStrip } from '../ui/PhotoStrip';
import { isLocalPhoto, type Photo } from './photo';
import { usePhotoSources } from './usePhotoSource';

interface Props
  extends Omit<ComponentProps<typeof PhotoStrip>, 'items' | 'onImageError'> {
  photos: readonly Photo[];
}

/** A PhotoStrip of local and server photos that renews expired URLs. */
export function PhotoGallery({ photos, ...stripProps }: Props) {
  const { getSource, renewSource } = usePhotoSources();
  const queuedPhotoKeys = useQueueState('queuedPhotoKeys');
  if (photos.length === 0 && !stripProps.onAdd) {
    return null;
  }
  return (
    <PhotoStrip
      {...stripProps}
      items={photos.map(photo => ({
        ...getSource(photo),
        isPending: isLocalPhoto(photo) && queuedPhotoKeys.has(photo.key),
      }))}
      onImageError={({ id }) => renewSource(id)}
    />
  );
}
