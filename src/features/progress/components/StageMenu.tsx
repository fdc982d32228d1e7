import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { isProjectActionAvailable } from '../../../shared/domain/projects';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useCommonText } from '../../../shared/locales';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { IconButton } from '../../../shared/ui/IconButton';
import { useConfirm } from '../../../shared/ui/useConfirm';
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
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const menu = useDisclosure();
  const { project, stage } = context;
  const { deleteStage } = useStageWrites(stage);
  const canEdit = actions.canManage && stage.state === 'pending';
  const canUndo =
    isProjectActionAvailable(project, 'undo_stage_transition') &&
    isLatestTransition(context);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle', { name: stage.name }),
      message: t('form.deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteStage().then(() => navigation.goBack(), showError);
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={tCommon('moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        {...menu.props}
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
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
