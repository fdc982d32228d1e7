import { FieldFrame, type FieldProps } from '../ui/FieldFrame';
import type { Photo } from './photo';
import { PhotoGallery } from './PhotoGallery';
import { usePhotoCapture } from './usePhotoCapture';

const DEFAULT_MAX_COUNT = 20;

interface Props extends FieldProps {
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  maxCount?: number;
  /** The accessible name of the add tile, for a form with several photo fields. */
  addLabel?: string;
}

export function PhotoField({
  photos,
  onChange,
  maxCount = DEFAULT_MAX_COUNT,
  addLabel,
  ...fieldProps
}: Props) {
  const { openPhotoSources, photoSourceSheets } = usePhotoCapture({
    maxCount: maxCount - photos.length,
    onCapture: newPhotos => onChange([...photos, ...newPhotos]),
  });
  return (
    <FieldFrame {...fieldProps}>
      <PhotoGallery
        photos={photos}
        addLabel={addLabel}
        onAdd={photos.length < maxCount ? openPhotoSources : undefined}
        onRemove={({ id }) => onChange(photos.filter(({ key }) => key !== id))}
      />
      {photoSourceSheets}
    </FieldFrame>
  );
}
