import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { Project } from '../../../shared/domain/projects';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getProjectQuery } from '../../../shared/queries/projects';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ProjectFields } from '../components/ProjectFields';
import { useProjectForm } from '../hooks/useProjectForm';
import { useProjectText } from '../locales';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const t = useProjectText();
  const query = useQuery(getProjectQuery(route.params.projectId));
  return (
    <QueryScreen query={query} title={t('form.editTitle')}>
      {project => <ProjectForm project={project} />}
    </QueryScreen>
  );
}

function ProjectForm({ project }: { project: Project }) {
  const t = useProjectText();
  const { control, submit } = useProjectForm(project);
  return (
    <Screen
      header={
        <StackHeader
          title={t('form.editTitle')}
          subtitle={project.customer.name}
        />
      }
      footer={
        <FooterBar>
          <Button label={t('form.save')} onPress={submit} />
        </FooterBar>
      }
    >
      <ProjectFields
        control={control}
        hasSignedContract={project.hasSignedContract}
      />
    </Screen>
  );
}
