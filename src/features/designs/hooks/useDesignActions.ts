import { StackActions, useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { ApiError } from '../../../shared/infrastructure/api/ApiError';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { getFileKeys, type Design } from '../domain/design';
import { useDesignText } from '../locales';

export function useDesignActions(design: Design) {
  const t = useDesignText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const newVersionId = useNewRecordId();
  const params = { path: { design_id: design.id } };

  function openVersion(designId: string) {
    navigation.dispatch(StackActions.replace('DesignDetail', { designId }));
  }

  async function createVersion() {
    const { projectId, title, note, files } = design;
    const body = {
      id: newVersionId,
      projectId,
      title,
      note,
      files: getFileKeys(files),
    };
    try {
      await write(['design'], api => api.POST('/designs', { body }));
      openVersion(newVersionId);
    } catch (error) {
      // `draft_exists` names the project's draft, which opens under the error's message.
      const draftId = error instanceof ApiError && error.body.details?.draftId;
      if (draftId) {
        openVersion(draftId);
      }
      throw error;
    }
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { name: design.title }),
      message: t('detail.deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write(['design'], api =>
        api.DELETE('/designs/{design_id}', { params }),
      ).then(() => navigation.goBack(), showError);
    }
  }

  return {
    editDraft: () => navigation.navigate('DesignForm', { designId: design.id }),
    deleteDraft,
    reviewHandlers: {
      onSubmit: () =>
        write(['design'], api =>
          api.POST('/designs/{design_id}/submit', { params }),
        ),
      onApprove: () =>
        write(['design'], api =>
          api.POST('/designs/{design_id}/approve', { params, body: {} }),
        ),
      onReject: (comment: string) =>
        write(['design'], api =>
          api.POST('/designs/{design_id}/reject', {
            params,
            body: { comment },
          }),
        ),
      onCreateVersion: createVersion,
    },
  };
}
