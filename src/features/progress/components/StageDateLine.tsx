import { View } from 'react-native';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { StageBadges } from './stageBadges';

interface Props {
  stage: Stage;
  text: string;
}

/** The line under a stage's name: its dates as `text`, then its badges. */
export function StageDateLine({ stage, text }: Props) {
  return (
    <View className="min-h-[22px] flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text variant="metadata" color="muted-foreground" className="shrink">
        {text}
      </Text>
      <StageBadges stage={stage} />
    </View>
  );
}
