import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { StageDateLine } from './StageDateLine';

interface Props {
  stage: Stage;
  onPress: () => void;
  /** Controls, outside the pressable area. */
  children?: ReactNode;
}

/** A stage that is done or pending. */
export function StageRow({ stage, onPress, children }: Props) {
  const { formatDateRange } = useCompanyDates();
  const { name, plannedStart, plannedEnd, actualStart, actualEnd } = stage;
  return (
    <View className="flex-row items-start gap-2">
      <PressableArea onPress={onPress} className="min-h-11 flex-1 pt-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <StageDateLine
          stage={stage}
          text={formatDateRange(
            actualStart ?? plannedStart,
            actualEnd ?? plannedEnd,
          )}
        />
      </PressableArea>
      {children}
    </View>
  );
}
