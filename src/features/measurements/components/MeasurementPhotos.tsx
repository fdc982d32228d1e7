import { memo } from 'react';
import type { Photo } from '../../../shared/media/photo';
import { PhotoField } from '../../../shared/media/PhotoField';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { SectionLabel } from '../../../shared/ui/SectionLabel';

interface Props {
  label: string;
  photos: Photo[];
  /** How many more the whole measurement can take. */
  remainingCount: number;
  /** Undefined for a read-only measurement. */
  onChange: ((changes: { photos: Photo[] }) => void) | undefined;
}

/** Renders nothing for a read-only measurement without photos. */
export const MeasurementPhotos = memo(
  ({ label, photos, remainingCount, onChange }: Props) => {
    if (!onChange && photos.length === 0) {
      return null;
    }
    return (
      <>
        <SectionLabel title={label} />
        {onChange ? (
          <PhotoField
            label={label}
            isLabelHidden
            photos={photos}
            maxCount={photos.length + remainingCount}
            onChange={newPhotos => onChange({ photos: newPhotos })}
          />
        ) : (
          <PhotoGallery photos={photos} size="medium" />
        )}
      </>
    );
  },
);
