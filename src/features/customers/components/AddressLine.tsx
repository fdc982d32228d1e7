import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

/** Renders nothing for an empty `text`. */
export function AddressLine({ text }: { text: string }) {
  return text ? (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={MapPin} size={16} color="muted-foreground" />
      <Text
        variant="metadata"
        color="muted-foreground"
        className="flex-1"
        selectable
      >
        {text}
      </Text>
    </View>
  ) : null;
}
