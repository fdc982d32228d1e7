import clsx from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { useUiText } from './locales';
import type { Photo } from './photos/Photo';
import { PhotoTile } from './photos/PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { PressableArea } from './PressableArea';

const SIZE_CLASSES = {
  small: 'h-16 w-16',
  medium: 'h-[76px] w-[76px]',
  fill: 'aspect-square flex-1',
};

interface Props {
  items: readonly Photo[];
  /** `fill` divides the width into squares instead of scrolling, for one or two photos. */
  size?: keyof typeof SIZE_CLASSES;
  /** Shows the add tile. */
  onAdd?: () => unknown;
  addLabel?: string;
  onRemove?: (photo: Photo) => void;
  /** Lets the caller renew an expired URI. */
  onImageError?: (photo: Photo) => void;
}

/** Thumbnails that open the PhotoViewer. */
export function PhotoStrip({
  items,
  onAdd,
  addLabel,
  onRemove,
  size = onAdd || onRemove ? 'medium' : 'small',
  onImageError,
}: Props) {
  const t = useUiText();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedIndex = items.findIndex(photo => photo.id === openedId);

  const tiles = (
    <View className="flex-row gap-2">
      {items.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          number={index + 1}
          total={items.length}
          sizeClass={SIZE_CLASSES[size]}
          onPress={() => setOpenedId(photo.id)}
          onRemove={onRemove}
          onImageError={onImageError}
        />
      ))}
      {onAdd && (
        <PressableArea
          onPress={onAdd}
          accessibilityLabel={addLabel ?? t('photo.add')}
          className={clsx(
            'items-center justify-center rounded-control border border-dashed border-muted-foreground',
            SIZE_CLASSES[size],
          )}
        >
          <Icon icon={Camera} size={22} color="muted-foreground" />
        </PressableArea>
      )}
    </View>
  );

  return (
    <View>
      {size === 'fill' ? (
        tiles
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {tiles}
        </ScrollView>
      )}
      {openedIndex >= 0 && (
        <PhotoViewer
          items={items}
          initialIndex={openedIndex}
          onClose={() => setOpenedId(null)}
          onImageError={onImageError}
        />
      )}
    </View>
  );
}
