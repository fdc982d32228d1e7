import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { usePhotoNoteForm } from '../../../shared/repairs/usePhotoNoteForm';
import type { Defect } from '../domain/inspections';

export function useDefectActions(defect: Defect) {
  const write = useApiWrite();
  const showError = useErrorToast();
  const params = { path: { defect_id: defect.id } };
  const actions =
    defect.project.stage === 'cancelled' ? [] : defect.allowedActions;

  const fixForm = usePhotoNoteForm({
    draftKey: `defectFix/${defect.id}`,
    requiredField: 'photos',
    onSubmit: ({ photoKeys: [fixPhoto], note }) =>
      write(['defect'], api =>
        api.POST('/defects/{defect_id}/fix', {
          params,
          body: { fixPhoto, comment: note },
        }),
      ),
  });

  return {
    canFix: defect.state === 'open' && actions.includes('fix'),
    canDecide: defect.state === 'fixed' && actions.includes('verify'),
    fixForm,
    verifyFix: () =>
      write(['defect'], api =>
        api.POST('/defects/{defect_id}/verify', { params }),
      ).catch(showError),
    reopenDefect: ({
      note,
      photoKeys,
    }: {
      note: string;
      photoKeys: string[];
    }) =>
      write(['defect'], api =>
        api.POST('/defects/{defect_id}/reopen', {
          params,
          body: { comment: note, photo: photoKeys[0] },
        }),
      ),
  };
}
