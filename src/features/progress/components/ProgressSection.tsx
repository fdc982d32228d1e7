import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { QueryContent } from '../../../shared/components/QueryContent';
import type { Project } from '../../../shared/domain/projects';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getStagesQuery } from '../../../shared/queries/progress';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { canManageStages } from '../domain/stage';
import { useProgressText } from '../locales';
import { HandoverRow } from './HandoverRow';
import { ScheduleRow } from './ScheduleRow';
import { StageFormSheet } from './StageFormSheet';
import { StagePlanner } from './StagePlanner';
import { StageTimeline } from './StageTimeline';

export function ProgressSection({ project }: { project: Project }) {
  const t = useProgressText();
  const query = useQuery(getStagesQuery(project.id));
  const newStageSheet = useDisclosure();
  const canManage = canManageStages(project);
  const canAddStage = canManage && project.stage !== 'completed';

  function renderEmptyState() {
    return canManage ? (
      <StagePlanner project={project} onAddStage={newStageSheet.open} />
    ) : (
      <EmptyState
        illustration="done"
        title={t('empty.title')}
        message={t('empty.readOnlyMessage')}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {({ items: stages }) => (
        <>
          {stages.length === 0 ? (
            renderEmptyState()
          ) : (
            <>
              <ScheduleRow project={project} />
              <HandoverRow project={project} />
              <SectionLabel
                title={t('stage.listTitle')}
                action={
                  canAddStage
                    ? {
                        icon: Plus,
                        label: t('form.add'),
                        onPress: newStageSheet.open,
                      }
                    : undefined
                }
              />
              <StageTimeline
                project={project}
                stages={stages}
                dataUpdatedAt={query.dataUpdatedAt}
              />
            </>
          )}
          {newStageSheet.props.isOpen && (
            <StageFormSheet
              project={project}
              stages={stages}
              onClose={newStageSheet.props.onClose}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
