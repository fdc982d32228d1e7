import { StackActions, useNavigation } from '@react-navigation/native';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useNewVersion } from '../../../shared/review/useNewVersion';
import { getFileKeys, type Design } from '../domain/design';
import { useDesignText } from '../locales';

export function useDesignActions(design: Design) {
  const t = useDesignText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
  const createOrFindDraft = useNewVersion();
  const newVersionId = useNewRecordId();
  const params = { path: { design_id: design.id } };

  /** Opens the draft's form, because a new version starts with a change. */
  async function createVersion() {
    const { projectId, title, note, files } = design;
    const body = {
      id: newVersionId,
      projectId,
      title,
      note,
      files: getFileKeys(files),
    };
    const designId = await createOrFindDraft(() =>
      write(['design'], api => api.POST('/designs', { body })),
    );
    navigation.dispatch(StackActions.replace('DesignDetail', { designId }));
    navigation.navigate('DesignForm', { designId });
  }

  function deleteDraft() {
    return confirmDeletion(
      {
        title: t('detail.deleteTitle', { name: design.title }),
        message: t('detail.deleteMessage'),
      },
      () =>
        write(['design'], api =>
          api.DELETE('/designs/{design_id}', { params }),
        ),
    );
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
