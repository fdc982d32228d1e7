import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import type { Option } from './Option';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface Props<Value extends string> {
  /** `tone` colours the option while it is selected. */
  options: readonly (Option<Value> & { icon?: IconComponent; tone?: Tone })[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row gap-2"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = TONES[option.tone ?? 'info'];
        const color = isSelected ? tone.color : 'foreground';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-control border px-1.5 py-1.5 active:opacity-70',
              isSelected
                ? [tone.surfaceClass, tone.borderClass]
                : 'border-border bg-card',
            )}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text
              variant="control"
              weight="semibold"
              color={color}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
