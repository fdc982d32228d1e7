import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { useUiText } from '../locales';
import type { Photo } from './Photo';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: Photo;
  /** The position of `photo`, from 1, among `total` photos. */
  number: number;
  total: number;
  sizeClass: string;
  onPress: () => void;
  onRemove?: (photo: Photo) => void;
  onImageError?: (photo: Photo) => void;
}

export function PhotoTile({
  photo,
  number,
  total,
  sizeClass,
  onPress,
  onRemove,
  onImageError,
}: Props) {
  const t = useUiText();
  const name = t('photo.name', { number, total });
  return (
    <View className={sizeClass}>
      <Pressable
        role="button"
        aria-label={photo.isPending ? `${name}, ${t('photo.pending')}` : name}
        onPress={onPress}
        className="flex-1 overflow-hidden rounded-control bg-muted active:opacity-70"
      >
        <PhotoImage
          uri={photo.thumbnailUri}
          resizeMode="cover"
          onError={() => onImageError?.(photo)}
        />
        {photo.isPending && (
          <View className="absolute bottom-1 left-1 rounded-full bg-warning-surface p-1">
            <Icon icon={CloudUpload} size={12} color="warning" />
          </View>
        )}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t('photo.remove', { number })}
          onPress={() => onRemove(photo)}
          className="absolute -right-2 -top-2 h-11 w-11 items-end p-3 active:opacity-70"
        >
          <View className="rounded-full bg-scrim/70 p-1">
            <Icon icon={X} size={12} color="primary-foreground" />
          </View>
        </Pressable>
      )}
    </View>
  );
}
