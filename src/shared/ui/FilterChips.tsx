import { View } from 'react-native';
import { Chip } from './Chip';
import { OptionScrollView, type OptionStripProps } from './OptionScrollView';

interface Props<Value extends string>
  extends OptionStripProps<Value, { count?: number }> {
  accessibilityLabel?: string;
}

/** Scrolls to the edges of the screen, so its parent must have the 20-point gutter. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>) {
  return (
    <View className="-mx-5 -my-1">
      <OptionScrollView options={options} value={value}>
        <View
          role="radiogroup"
          aria-label={accessibilityLabel}
          className="flex-row gap-2 px-5"
        >
          {options.map(option => (
            <Chip
              key={option.value}
              role="radio"
              label={
                option.count === undefined
                  ? option.label
                  : `${option.label} ${option.count}`
              }
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </OptionScrollView>
    </View>
  );
}
