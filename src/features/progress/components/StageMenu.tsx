import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import { isProjectActionAvailable } from '../../../shared/domain/projects';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { isLatestTransition, type StageContext } from '../domain/stage';
import type { StageActions } from '../hooks/useStageActions';
import { useStageWrites } from '../hooks/useStageWrites';
import { useProgressText } from '../locales';

interface Props {
  context: StageContext;
  actions: StageActions;
}

export function StageMenu({ context, actions }: Props) {
  const t = useProgressText();
  const navigation = useNavigation();
  const confirmDeletion = useDeletion();
  const { project, stage } = context;
  const { deleteStage } = useStageWrites(stage);
  const canEdit = actions.canManage && stage.state === 'pending';
  const canUndo =
    isProjectActionAvailable(project, 'undo_stage_transition') &&
    isLatestTransition(context);

  const deletionQuestion = {
    title: t('form.deleteTitle', { name: stage.name }),
    message: t('form.deleteMessage'),
  };

  return (
    <ActionMenu
      title={stage.name}
      actions={[
        canEdit && {
          icon: Pencil,
          label: t('form.edit'),
          onPress: () => actions.openSheet('edit', stage),
        },
        actions.canManage &&
          stage.state !== 'done' && {
            icon: CalendarClock,
            label: t('delay.action'),
            onPress: () => actions.openSheet('delay', stage),
          },
        {
          icon: ChartGantt,
          label: t('schedule.title'),
          onPress: () =>
            navigation.navigate('Schedule', { projectId: project.id }),
        },
        {
          icon: HardHat,
          label: t('stage.openProject'),
          onPress: () =>
            navigation.navigate('ProjectDetail', { projectId: project.id }),
        },
        canUndo && {
          icon: Undo2,
          label: t(stage.state === 'done' ? 'undo.done' : 'undo.active'),
          isDestructive: true,
          onPress: () => actions.openSheet('undo', stage),
        },
        canEdit && {
          icon: Trash2,
          label: t('form.delete'),
          isDestructive: true,
          onPress: () => confirmDeletion(deletionQuestion, deleteStage),
        },
      ]}
    />
  );
}
