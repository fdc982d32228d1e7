import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActionMenu } from '../../../shared/components/ActionMenu';
import {
  isProjectActionAvailable,
  type Project,
} from '../../../shared/domain/projects';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { useErrorText } from '../../../shared/errors/locales';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { useToast } from '../../../shared/ui/useToast';
import { useProjectActions } from '../hooks/useProjectActions';
import { useProjectText } from '../locales';

export function ProjectMenu({ project }: { project: Project }) {
  const t = useProjectText();
  const tError = useErrorText();
  const navigation = useNavigation();
  const showToast = useToast();
  const cancellation = useDisclosure();
  const deletion = useDisclosure();
  const { cancelProject, restoreProject, deleteProject } =
    useProjectActions(project);
  const { id: projectId, name, stage, allowedActions } = project;
  const isActive = stage !== 'cancelled' && stage !== 'completed';

  function requestDeletion() {
    if (project.hasSignedContract) {
      showToast({
        message: tError('project_has_financial_records'),
        tone: 'warning',
      });
    } else {
      deletion.open();
    }
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          isProjectActionAvailable(project, 'edit') && {
            icon: Pencil,
            label: t('form.editTitle'),
            onPress: () => navigation.navigate('ProjectForm', { projectId }),
          },
          {
            icon: Images,
            label: t('detail.album'),
            onPress: () => navigation.navigate('ProjectAlbum', { projectId }),
          },
          {
            icon: History,
            label: t('detail.history'),
            onPress: () => navigation.navigate('History', { projectId }),
          },
          allowedActions.includes('restore') &&
            stage === 'cancelled' && {
              icon: ArchiveRestore,
              label: t('detail.restore'),
              onPress: restoreProject,
            },
          allowedActions.includes('cancel') &&
            isActive && {
              icon: Ban,
              label: t('cancellation.action'),
              isDestructive: true,
              onPress: cancellation.open,
            },
          allowedActions.includes('delete') && {
            icon: Trash2,
            label: t('deletion.action'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      <PromptSheet
        {...cancellation.props}
        title={t('cancellation.title', { name })}
        message={t('cancellation.message')}
        label={t('cancellation.reason')}
        submitLabel={t('cancellation.action')}
        isDestructive
        onSubmit={cancelProject}
        getErrorMessage={getErrorMessage}
      />
      <PromptSheet
        {...deletion.props}
        title={t('deletion.title', { name })}
        message={t('deletion.message')}
        label={t('form.name')}
        placeholder={name}
        expectedText={name}
        submitLabel={t('deletion.action')}
        isDestructive
        onSubmit={deleteProject}
        getErrorMessage={getErrorMessage}
      />
    </>
  );
}
