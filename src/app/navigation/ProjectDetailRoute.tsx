import { usePrefetchQuery } from '@tanstack/react-query';
import { BudgetSection } from '../../features/budgets';
import { ContractCard } from '../../features/contracts';
import { DesignsSection } from '../../features/designs';
import { HandoverCard } from '../../features/handover';
import { InspectionsSection } from '../../features/inspections';
import { ProjectMeasurementCard } from '../../features/measurements';
import { ProgressSection } from '../../features/progress';
import {
  ProjectSectionsScreen,
  OverviewSection,
} from '../../features/projects';
import type { Project } from '../../shared/domain/projects';
import type { ProjectSection } from '../../shared/navigation/routes/projects';
import type { Feature, ScreenProps } from '../../shared/navigation/types';
import { getLedgerQuery } from '../../shared/queries/contracts';
import { getStagesQuery } from '../../shared/queries/progress';
import { useProjectPrefetch } from './useProjectPrefetch';

function renderSection(section: ProjectSection, project: Project) {
  switch (section) {
    case 'overview':
      return (
        <OverviewSection
          project={project}
          leadingCards={
            <>
              <ContractCard project={project} />
              <HandoverCard project={project} />
            </>
          }
          trailingCards={<ProjectMeasurementCard project={project} />}
        />
      );
    case 'designs':
      return <DesignsSection project={project} />;
    case 'budget':
      return <BudgetSection project={project} />;
    case 'progress':
      return <ProgressSection project={project} />;
    case 'inspections':
      return <InspectionsSection project={project} />;
  }
}

function ProjectDetailRoute({
  route,
  navigation,
}: ScreenProps<'ProjectDetail'>) {
  const { projectId, section = 'overview' } = route.params;
  useProjectPrefetch(projectId, section);
  // Makes the Progress section, and its warning of unpaid instalments, ready before the tap.
  usePrefetchQuery(getLedgerQuery(projectId));
  usePrefetchQuery(getStagesQuery(projectId));
  return (
    <ProjectSectionsScreen
      projectId={projectId}
      section={section}
      onSectionChange={nextSection =>
        navigation.setParams({ section: nextSection })
      }
      renderSection={project => renderSection(section, project)}
    />
  );
}

export const projectDetailFeature: Feature = {
  screens: { ProjectDetail: ProjectDetailRoute },
};
