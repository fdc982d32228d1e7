import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useUiText } from './locales';
import { Overlay } from './overlay/Overlay';
import type { Photo } from './photos/Photo';
import { PhotoImage } from './photos/PhotoImage';
import { ZoomableView } from './photos/ZoomableView';
import { Text } from './Text';

interface Props {
  items: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
  onImageError?: (photo: Photo) => void;
}

/** Full screen and open while it is mounted. Pinch or double-tap zooms; a swipe changes the photo. */
export function PhotoViewer({
  items,
  initialIndex,
  onClose,
  onImageError,
}: Props) {
  const t = useUiText();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const isZoomed = items[index]?.id === zoomedId;
  const title = t('photo.name', { number: index + 1, total: items.length });

  function showPhoto(nextIndex: number) {
    setIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <Overlay isOpen onClose={onClose} label={title}>
      <StatusBar barStyle="light-content" />
      <View className="flex-1 bg-scrim">
        <FlatList
          ref={listRef}
          data={items}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_items, itemIndex) => ({
            length: width,
            offset: width * itemIndex,
            index: itemIndex,
          })}
          onScroll={event =>
            setIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item }) => (
            <ZoomableView
              width={width}
              height={height}
              isZoomed={item.id === zoomedId}
              onZoomChange={isItemZoomed =>
                setZoomedId(isItemZoomed ? item.id : null)
              }
            >
              <PhotoImage
                uri={item.uri}
                resizeMode="contain"
                onError={() => onImageError?.(item)}
              />
            </ZoomableView>
          )}
        />
        <View
          className="absolute left-0 right-0 top-0 bg-scrim/70"
          style={{ paddingTop: insets.top }}
        >
          <View className="flex-row items-center gap-1 px-2.5 py-1.5">
            <IconButton
              icon={X}
              color="primary-foreground"
              label={t('close')}
              onPress={onClose}
            />
            <Text
              weight="semibold"
              color="primary-foreground"
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon={ChevronLeft}
              color="primary-foreground"
              label={t('photo.previous')}
              isDisabled={index <= 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              color="primary-foreground"
              label={t('photo.next')}
              isDisabled={index >= items.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
