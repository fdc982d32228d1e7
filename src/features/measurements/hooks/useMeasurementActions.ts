import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useQueuedWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import { useCommonText } from '../../../shared/locales';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useToast } from '../../../shared/ui/useToast';
import { useMeasurementText } from '../locales';
import type { MeasurementEditor } from './useMeasurementEditor';

/** The actions on a whole measurement other than saving it. */
export function useMeasurementActions(editor: MeasurementEditor) {
  const t = useMeasurementText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirm = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { measurement, isDirty } = editor;
  const syncStatus = useQueuedWrite('measurement', measurement.id)?.syncStatus;
  const isSynced = measurement.updatedAt !== undefined && !syncStatus;
  const params = { path: { measurement_id: measurement.id } };

  async function openSheet() {
    if (isDirty || !isSynced) {
      showToast({ message: t('editor.sheetNeedsSync'), tone: 'warning' });
      return;
    }
    await write([], api =>
      api.POST('/measurements/{measurement_id}/sheet', { params }),
    ).then(
      ({ key }) =>
        navigation.navigate('DocumentViewer', {
          mediaKey: key,
          title: t('editor.sheet'),
        }),
      showError,
    );
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.discardChanges();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { name: editor.customer?.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write(['measurement'], api =>
        api.DELETE('/measurements/{measurement_id}', { params }),
      )
        .then(editor.clearDraft)
        .then(editor.leaveEditor, showError);
    }
  }

  return {
    canDelete: editor.canEdit && isSynced && !measurement.isSubmitted,
    openSheet,
    confirmDiscard,
    confirmDeletion,
  };
}
