import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../Icon';
import { useUiText } from '../locales';

interface Props {
  uri: string;
  resizeMode: 'cover' | 'contain';
  onError: () => void;
}

/** Fills its parent. After a load error it shows a placeholder until `uri` changes. */
export function PhotoImage({ uri, resizeMode, onError }: Props) {
  const t = useUiText();
  const [failedUri, setFailedUri] = useState<string>();
  if (uri === failedUri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photo.unavailable')}
        className="flex-1 items-center justify-center"
      >
        <Icon icon={ImageOff} size={24} color="muted-foreground" />
      </View>
    );
  }
  return (
    <Image
      testID="photo-image"
      source={{ uri }}
      resizeMode={resizeMode}
      className="absolute inset-0"
      onError={() => {
        setFailedUri(uri);
        onError();
      }}
    />
  );
}
