import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Project } from '../../../shared/domain/projects';
import { useErrorText } from '../../../shared/errors/locales';
import { useToast } from '../../../shared/ui/useToast';
import { CompletionSheet } from '../components/CompletionSheet';
import { DelaySheet } from '../components/DelaySheet';
import { PercentSheet } from '../components/PercentSheet';
import { StageFormSheet } from '../components/StageFormSheet';
import { StartSheet } from '../components/StartSheet';
import { UndoSheet } from '../components/UndoSheet';
import {
  canManageStages,
  findBlockingStage,
  type Stage,
} from '../domain/stage';

const SHEETS = {
  start: StartSheet,
  percent: PercentSheet,
  completion: CompletionSheet,
  delay: DelaySheet,
  edit: StageFormSheet,
  undo: UndoSheet,
};

export type StageActions = ReturnType<typeof useStageActions>;

/** Returns the actions on a project's stages. Render `sheet`, which most of them open. */
export function useStageActions(project: Project, stages: readonly Stage[]) {
  const tError = useErrorText();
  const navigation = useNavigation();
  const showToast = useToast();
  const [request, setRequest] = useState<{
    name: keyof typeof SHEETS;
    stageId: string;
  }>();
  const requestedStage = stages.find(({ id }) => id === request?.stageId);
  const OpenSheet = request && SHEETS[request.name];
  const projectId = project.id;

  function openSheet(name: keyof typeof SHEETS, stage: Stage) {
    setRequest({ name, stageId: stage.id });
  }

  function requestStart(stage: Stage) {
    const blockingStage = findBlockingStage({ project, stages, stage });
    if (blockingStage) {
      showToast({
        message: tError('previous_stage_not_done', {
          name: blockingStage.name,
        }),
        tone: 'warning',
      });
    } else {
      openSheet('start', stage);
    }
  }

  return {
    canManage: canManageStages(project),
    openSheet,
    requestStart,
    openStage: (stage: Stage) =>
      navigation.navigate('StageDetail', { projectId, stageId: stage.id }),
    openSiteLogForm: (stage: Stage) =>
      navigation.navigate('SiteLogForm', { projectId, stageId: stage.id }),
    sheet: OpenSheet && requestedStage && (
      <OpenSheet
        project={project}
        stages={stages}
        stage={requestedStage}
        onClose={() => setRequest(undefined)}
      />
    ),
  };
}
