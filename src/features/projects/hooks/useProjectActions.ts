import { useNavigation } from '@react-navigation/native';
import type { Project } from '../../../shared/domain/projects';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';

export function useProjectActions(project: Project) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const showError = useErrorToast();
  const path = { project_id: project.id };

  function cancelProject(reason: string) {
    return write(['project'], api =>
      api.POST('/projects/{project_id}/cancel', {
        params: { path },
        body: { reason },
      }),
    );
  }

  function restoreProject() {
    return write(['project'], api =>
      api.POST('/projects/{project_id}/restore', { params: { path } }),
    ).catch(showError);
  }

  async function deleteProject(confirmationName: string) {
    await write(['project'], api =>
      api.DELETE('/projects/{project_id}', {
        params: { path, query: { confirmationName } },
      }),
    );
    navigation.goBack();
  }

  return { cancelProject, restoreProject, deleteProject };
}
