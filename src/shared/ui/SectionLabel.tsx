import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface Props {
  title: string;
  tone?: Tone;
  action?: Omit<ButtonProps, 'variant' | 'className'>;
}

export function SectionLabel({ title, tone = 'neutral', action }: Props) {
  return (
    <View className="-mb-1 mt-1 flex-row items-center gap-3">
      <Text
        role="heading"
        variant="label"
        color={TONES[tone].color}
        className="flex-1 uppercase tracking-[0.5px]"
      >
        {title}
      </Text>
      {action && <Button variant="text" className="-my-2.5" {...action} />}
    </View>
  );
}
