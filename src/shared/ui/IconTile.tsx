import clsx from 'clsx';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { TONES, type Tone } from './theme/tones';

interface Props {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'info' }: Props) {
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-control',
        TONES[tone].surfaceClass,
      )}
    >
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
