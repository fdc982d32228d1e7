import type { Photo } from '../../../shared/media/photo';
import { PhotoField } from '../../../shared/media/PhotoField';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';

interface Props {
  label: string;
  photos: Photo[];
  /** How many more the whole measurement can take. */
  remainingCount: number;
  /** Undefined for a read-only measurement. */
  onChange: ((photos: Photo[]) => void) | undefined;
}

export function MeasurementPhotos({
  label,
  photos,
  remainingCount,
  onChange,
}: Props) {
  return onChange ? (
    <PhotoField
      label={label}
      isLabelHidden
      photos={photos}
      maxCount={photos.length + remainingCount}
      onChange={onChange}
    />
  ) : (
    <PhotoGallery photos={photos} size="medium" />
  );
}
