import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Icon } from '../../../shared/ui/Icon';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import type { StageActions } from '../hooks/useStageActions';
import { useProgressText } from '../locales';

interface Props {
  stage: Stage;
  actions: StageActions;
}

/** The percent of an active stage. For its manager, it opens the sheet that changes it. */
export function StagePercentBar({ stage, actions }: Props) {
  const t = useProgressText();
  return (
    <PressableArea
      onPress={
        actions.canManage
          ? () => actions.openSheet('percent', stage)
          : undefined
      }
      accessibilityLabel={t('percent.action')}
      className="-my-2 min-h-11 flex-row items-center gap-2"
    >
      <View className="flex-1">
        <ProgressBar
          percent={stage.percent}
          label={t('stage.progress', { name: stage.name })}
        />
      </View>
      <Text weight="semibold" color="info" isTabular>
        {stage.percent}%
      </Text>
      {actions.canManage && <Icon icon={Pencil} size={14} color="info" />}
    </PressableArea>
  );
}
