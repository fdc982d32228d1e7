import clsx from 'clsx';
import { View } from 'react-native';
import type { ServerPhoto } from '../../../shared/media/photo';
import { usePhotoSource } from '../../../shared/media/usePhotoSource';
import { PhotoImage } from '../../../shared/ui/photos/PhotoImage';

const SIZE_CLASSES = {
  row: 'h-11 w-14 rounded-lg border border-border',
  tile: 'aspect-[1.5]',
  cover: 'aspect-[1.5]',
};

/** A picture, or the first page of a PDF. */
export function FileImage({
  file,
  size,
}: {
  file: ServerPhoto;
  size: keyof typeof SIZE_CLASSES;
}) {
  const { uri, thumbnailUri, handleError } = usePhotoSource(file);
  const hasFullImage = size === 'cover' && !file.key.endsWith('.pdf');
  return (
    <View className={clsx('overflow-hidden bg-muted', SIZE_CLASSES[size])}>
      <PhotoImage
        uri={hasFullImage ? uri : thumbnailUri}
        resizeMode="cover"
        onError={handleError}
      />
    </View>
  );
}
