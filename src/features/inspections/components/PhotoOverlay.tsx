import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/ui/IconButton';
import { Overlay } from '../../../shared/ui/overlay/Overlay';
import { Text } from '../../../shared/ui/Text';
import type { Size } from '../domain/annotations';
import { useInspectionText } from '../locales';

interface Props {
  title: string;
  onClose: () => void;
  /** Controls in a panel under the photo. */
  toolbar?: ReactNode;
  /** Receives the size of the area between the header and the toolbar. */
  children: (bounds: Size) => ReactNode;
}

/** A dark full-screen frame for one photo. It is open while it is mounted. */
export function PhotoOverlay({ title, onClose, toolbar, children }: Props) {
  const t = useInspectionText();
  const insets = useSafeAreaInsets();
  const [bounds, setBounds] = useState<Size>();
  return (
    <Overlay isOpen onClose={onClose} label={title}>
      <StatusBar barStyle="light-content" />
      <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-1 px-2.5 py-1.5">
          <IconButton
            icon={X}
            color="primary-foreground"
            label={t('photo.close')}
            onPress={onClose}
          />
          <Text
            weight="semibold"
            color="primary-foreground"
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
        </View>
        <View
          testID="photo-area"
          className="flex-1 items-center justify-center overflow-hidden"
          onLayout={event => setBounds(event.nativeEvent.layout)}
        >
          {bounds && children(bounds)}
        </View>
        {toolbar && (
          <View
            className="rounded-t-sheet bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="gap-3 px-5 py-4">{toolbar}</View>
          </View>
        )}
      </View>
    </Overlay>
  );
}
