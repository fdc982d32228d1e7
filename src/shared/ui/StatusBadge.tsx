import clsx from 'clsx';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function StatusBadge({ label, tone = 'neutral', icon }: Props) {
  const { color, surfaceClass } = TONES[tone];
  return (
    // The outer row keeps the pill from stretching in a column.
    <View className="max-w-full shrink flex-row items-start">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-[14px] px-2.5 py-[3px]',
          surfaceClass,
        )}
      >
        {icon && <Icon icon={icon} size={12} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={2}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
