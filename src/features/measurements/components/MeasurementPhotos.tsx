import { memo } from 'react';
import type { Photo } from '../../../shared/media/photo';
import { PhotoField } from '../../../shared/media/PhotoField';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';

interface Props {
  label: string;
  photos: Photo[];
  /** How many more the whole measurement can take. */
  remainingCount: number;
  /** Undefined for a read-only measurement. */
  onChange: ((changes: { photos: Photo[] }) => void) | undefined;
}

export const MeasurementPhotos = memo(
  ({ label, photos, remainingCount, onChange }: Props) => {
    return onChange ? (
      <PhotoField
        label={label}
        isLabelHidden
        photos={photos}
        maxCount={photos.length + remainingCount}
        onChange={newPhotos => onChange({ photos: newPhotos })}
      />
    ) : (
      <PhotoGallery photos={photos} size="medium" />
    );
  },
);
