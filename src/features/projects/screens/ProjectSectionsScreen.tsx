import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import {
  areAllStagesDone,
  type Project,
} from '../../../shared/domain/projects';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { useCommonText } from '../../../shared/locales';
import type { ProjectSection } from '../../../shared/navigation/routes/projects';
import { getProjectQuery } from '../../../shared/queries/projects';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { SectionTabs } from '../../../shared/ui/SectionTabs';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { CancellationNotice } from '../components/CancellationNotice';
import { ProjectMenu } from '../components/ProjectMenu';
import { getConstructionDay, PROJECT_SECTIONS } from '../domain/project';
import { useProjectText } from '../locales';

interface Props {
  projectId: string;
  section: ProjectSection;
  onSectionChange: (section: ProjectSection) => void;
  /** Returns the content of `section`, which scrolls under the tabs. */
  renderSection: (project: Project) => ReactNode;
}

export function ProjectSectionsScreen({
  projectId,
  section,
  onSectionChange,
  renderSection,
}: Props) {
  const t = useProjectText();
  const queryClient = useQueryClient();
  const query = useQuery(getProjectQuery(projectId));
  const sectionOptions = PROJECT_SECTIONS.map(value => ({
    value,
    label: t(`detail.sections.${value}`),
  }));

  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {project => (
        <Screen
          body="list"
          header={
            <>
              <ProjectHeader project={project} />
              <SectionTabs
                options={sectionOptions}
                value={section}
                onChange={onSectionChange}
              />
            </>
          }
        >
          <ScrollBody
            key={section}
            onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
          >
            <CancellationNotice project={project} />
            {renderSection(project)}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}

function ProjectHeader({ project }: { project: Project }) {
  const t = useProjectText();
  const tCommon = useCommonText();
  const { today } = useCompanyDates();
  const dayKey = useIsNarrow() ? 'detail.dayNumber' : 'detail.dayOfCount';
  const { schedule } = project.status;
  const isUnderWay =
    project.stage === 'construction' && schedule && !areAllStagesDone(schedule);
  return (
    <StackHeader
      title={project.name}
      subtitle={joinDetails(
        tCommon(`projectStages.${project.stage}`),
        isUnderWay
          ? t(dayKey, getConstructionDay(schedule, today))
          : project.customer.name,
      )}
      actions={<ProjectMenu project={project} />}
    />
  );
}
