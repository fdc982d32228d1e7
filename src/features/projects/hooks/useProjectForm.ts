import { useNavigation } from '@react-navigation/native';
import type { Project } from '../../../shared/domain/projects';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { getProjectFormValues, projectSchema } from '../domain/projectForm';

export function useProjectForm(project: Project) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const sendEdit = useBaseVersion(project);
  const { form, control, createSubmitHandler } = useSchemaForm(
    projectSchema,
    getProjectFormValues(project),
  );
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  const submit = createSubmitHandler(async values => {
    await sendEdit(project, pickDirtyValues(values, dirtyFields), body =>
      write(['project'], api =>
        api.PATCH('/projects/{project_id}', {
          params: { path: { project_id: project.id } },
          body,
        }),
      ),
    );
    allowLeave();
    navigation.goBack();
  });

  return { control, submit };
}
