import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../shared/domain/projects';
import { Button } from '../../../shared/ui/Button';
import { SortableList } from '../../../shared/ui/SortableList';
import { TimelineItem } from '../../../shared/ui/TimelineItem';
import type { Stage } from '../domain/stage';
import { useStageActions } from '../hooks/useStageActions';
import { useStageOrder } from '../hooks/useStageOrder';
import { useProgressText } from '../locales';
import { ActiveStageCard } from './ActiveStageCard';
import { StageRow } from './StageRow';

interface Props {
  project: Project;
  stages: readonly Stage[];
  /** When `stages` was fetched. */
  dataUpdatedAt: number;
}

export function StageTimeline({ project, stages, dataUpdatedAt }: Props) {
  const t = useProgressText();
  const actions = useStageActions(project, stages);
  const { pendingStages, reorderStages } = useStageOrder(project.id, stages);
  const startedStages = stages.filter(({ state }) => state !== 'pending');

  function renderStartedStage(stage: Stage) {
    const isLast = stage.order === stages.length - 1;
    return stage.state === 'done' ? (
      <TimelineItem key={stage.id} icon={Check} tone="success" isLast={isLast}>
        <StageRow stage={stage} onPress={() => actions.openStage(stage)} />
      </TimelineItem>
    ) : (
      <TimelineItem key={stage.id} icon={Play} tone="info" isLast={isLast}>
        <ActiveStageCard
          stage={stage}
          actions={actions}
          dataUpdatedAt={dataUpdatedAt}
        />
      </TimelineItem>
    );
  }

  function renderPendingStage(stage: Stage, handle: ReactNode, index: number) {
    return (
      <TimelineItem
        key={stage.id}
        icon={CircleDashed}
        isLast={index === pendingStages.length - 1}
      >
        <StageRow stage={stage} onPress={() => actions.openStage(stage)}>
          {actions.canManage && (
            <View className="-mr-3 flex-row">
              <Button
                variant="text"
                label={t('start.action')}
                accessibilityLabel={t('start.named', { name: stage.name })}
                onPress={() => actions.requestStart(stage)}
              />
              {handle}
            </View>
          )}
        </StageRow>
      </TimelineItem>
    );
  }

  return (
    <View className="py-1">
      {startedStages.map(renderStartedStage)}
      {actions.canManage && pendingStages.length > 0 ? (
        <SortableList
          items={pendingStages}
          getKey={stage => stage.id}
          getLabel={stage => stage.name}
          renderItem={renderPendingStage}
          onReorder={reorderStages}
        />
      ) : (
        pendingStages.map((stage, index) =>
          renderPendingStage(stage, null, index),
        )
      )}
      {actions.sheet}
    </View>
  );
}
