import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../ui/PressableArea';
import { AmountLines, type AmountLinesProps } from './AmountLines';

interface Props extends AmountLinesProps {
  /** An IconTile. */
  leading: ReactNode;
  onPress: () => void;
}

/** The row of a payment or a cost. */
export function EntryRow({ leading, onPress, ...lineProps }: Props) {
  return (
    <PressableArea
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}
    >
      {leading}
      <View className="flex-1">
        <AmountLines {...lineProps} />
      </View>
    </PressableArea>
  );
}
