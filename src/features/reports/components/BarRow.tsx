import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { Tone } from '../../../shared/ui/theme/tones';

interface Props {
  label: string;
  value: string;
  /** Shown after `value`, in smaller type. */
  detail?: string;
  percent: number;
  tone?: Tone;
  onPress: () => void;
}

/** One pressable bar of a horizontal bar chart. */
export function BarRow({
  label,
  value,
  detail,
  percent,
  tone,
  onPress,
}: Props) {
  return (
    <PressableArea
      className="min-h-11 justify-center gap-1.5 py-1.5"
      accessibilityLabel={joinDetails(label, value, detail)}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text className="shrink">{label}</Text>
        <View className="grow flex-row items-baseline justify-end gap-2">
          <Text weight="semibold" isTabular>
            {value}
          </Text>
          {detail !== undefined && (
            <Text
              variant="metadata"
              color="muted-foreground"
              isTabular
              className="min-w-10 text-right"
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} percent={percent} tone={tone} />
      </View>
    </PressableArea>
  );
}
