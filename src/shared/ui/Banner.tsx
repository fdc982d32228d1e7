import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface Props {
  message: string;
  icon: IconComponent;
  tone?: Tone;
  onPress?: () => void;
}

/** A full-width strip for app-wide status. Inside a screen, use Notice. */
export function Banner({ message, icon, tone = 'warning', onPress }: Props) {
  const { color, surfaceClass } = TONES[tone];
  return (
    <View aria-live="polite" className={surfaceClass}>
      <PressableArea
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-2 px-5 py-2"
      >
        <Icon icon={icon} size={16} color={color} />
        <Text
          variant="metadata"
          weight="semibold"
          color={color}
          className="flex-1"
        >
          {message}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={16} color={color} />}
      </PressableArea>
    </View>
  );
}
