import { ProjectDetailScreen, ProjectOverview } from '../../features/projects';
import type { Feature, ScreenProps } from '../../shared/navigation/types';

function ProjectDetailRoute({
  route,
  navigation,
}: ScreenProps<'ProjectDetail'>) {
  const { projectId, section = 'overview' } = route.params;
  return (
    <ProjectDetailScreen
      projectId={projectId}
      section={section}
      onSectionChange={nextSection =>
        navigation.setParams({ section: nextSection })
      }
      renderSection={project =>
        section === 'overview' && <ProjectOverview project={project} />
      }
    />
  );
}

export const projectDetailFeature: Feature = {
  screens: { ProjectDetail: ProjectDetailRoute },
};
