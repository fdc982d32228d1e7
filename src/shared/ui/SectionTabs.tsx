import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { OptionScrollView, type OptionStripProps } from './OptionScrollView';
import { Text } from './Text';

/** Spans the screen: put it in the `header` of a Screen. */
export function SectionTabs<Value extends string>({
  options,
  value,
  onChange,
}: OptionStripProps<Value>) {
  return (
    <View className="mb-2 border-b border-border">
      <OptionScrollView options={options} value={value}>
        <View role="tablist" className="grow flex-row px-3.5">
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                className="grow px-[5px] active:opacity-60"
              >
                <View
                  className={clsx(
                    'min-h-11 items-center justify-center border-b-2',
                    isSelected ? 'border-chart-blue' : 'border-transparent',
                  )}
                >
                  <Text
                    variant="control"
                    weight={isSelected ? 'semibold' : 'medium'}
                    color={isSelected ? 'info' : 'muted-foreground'}
                  >
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </OptionScrollView>
    </View>
  );
}
