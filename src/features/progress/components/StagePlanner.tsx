import { useQuery } from '@tanstack/react-query';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { QueryContent } from '../../../shared/components/QueryContent';
import type { Project } from '../../../shared/domain/projects';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { getStageTemplatesQuery } from '../../../shared/queries/catalog';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { useProgressText } from '../locales';
import { PlanSheet } from './PlanSheet';

interface Props {
  project: Project;
  onAddStage: () => void;
}

/** The empty state of a project without stages, for those who can plan them. */
export function StagePlanner({ project, onAddStage }: Props) {
  const t = useProgressText();
  const planSheet = useDisclosure();
  const query = useQuery(getStageTemplatesQuery());
  return (
    <QueryContent query={query}>
      {({ items: templates }) => (
        <>
          <EmptyState
            illustration="done"
            title={t('empty.title')}
            message={t(
              templates.length > 0 ? 'empty.message' : 'plan.noTemplates',
            )}
            actions={[
              templates.length > 0 && {
                icon: CalendarRange,
                label: t('plan.action'),
                onPress: planSheet.open,
              },
              { icon: Plus, label: t('form.add'), onPress: onAddStage },
            ]}
          />
          {planSheet.props.isOpen && (
            <PlanSheet
              projectId={project.id}
              templates={templates}
              onClose={planSheet.props.onClose}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
