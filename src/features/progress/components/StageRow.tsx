import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { StageBadges } from './stageBadges';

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
      <PressableArea
        onPress={onPress}
        className="min-h-11 flex-1 flex-row flex-wrap items-start gap-x-2 gap-y-1 pt-0.5"
      >
        <View className="shrink grow gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="metadata" color="muted-foreground">
            {formatDateRange(
              actualStart ?? plannedStart,
              actualEnd ?? plannedEnd,
            )}
          </Text>
        </View>
        <StageBadges stage={stage} />
      </PressableArea>
      {children}
    </View>
  );
}
