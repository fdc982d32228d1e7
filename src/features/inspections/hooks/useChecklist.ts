import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDraft } from '../../../shared/infrastructure/sync/useDraft';
import { useEnqueueWrite } from '../../../shared/infrastructure/sync/useEnqueueWrite';
import type { Stroke } from '../../../shared/ui/SignatureView';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import {
  convertDraftToBody,
  isAnswerComplete,
  type Answer,
  type InspectionDraft,
} from '../domain/checklist';
import { calculateScore } from '../domain/scores';
import { useInspectionText } from '../locales';
import { useProjectName } from './useProjectName';

export type UpdateAnswer = (itemId: string, changes: Partial<Answer>) => void;

export function useChecklist(draftKey: string, initialDraft: InspectionDraft) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const enqueueWrite = useEnqueueWrite();
  const {
    value: draft,
    setValue,
    clearDraft,
  } = useDraft(draftKey, () => initialDraft);
  const projectName = useProjectName(draft.projectId);
  /** The item whose missing answer, photo or note is reported. */
  const [flaggedItemId, setFlaggedItemId] = useState<string>();

  const updateAnswer = useCallback<UpdateAnswer>(
    (itemId, changes) =>
      setValue(current => ({
        ...current,
        // The customer signed the previous answers.
        customerSignature: null,
        answers: current.answers.map(answer =>
          answer.itemId === itemId ? { ...answer, ...changes } : answer,
        ),
      })),
    [setValue],
  );

  function setSignature(strokes: Stroke[]) {
    const customerSignature = strokes.length > 0 ? strokes : null;
    setValue(current => ({ ...current, customerSignature }));
  }

  /** Returns the index of the flagged item. */
  function flagFirstIncompleteItem(): number {
    const index = draft.answers.findIndex(answer => !isAnswerComplete(answer));
    setFlaggedItemId(draft.answers[index].itemId);
    return index;
  }

  async function submitInspection() {
    const params = { inspectionId: draft.id };
    const isSaved = await enqueueWrite({
      kind: 'inspection',
      id: draft.id,
      body: convertDraftToBody(draft),
      title: projectName ?? draft.templateName,
      subtitle: draft.templateName,
      editRoute: { name: 'InspectionForm', params },
    });
    if (isSaved) {
      await clearDraft();
      navigation.dispatch(StackActions.replace('InspectionDetail', params));
    }
  }

  async function discardAnswers() {
    const isConfirmed = await confirm({
      title: t('form.discardTitle', { name: draft.templateName }),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearDraft();
      navigation.goBack();
    }
  }

  return {
    draft,
    projectName,
    flaggedItemId,
    score: calculateScore(draft.answers),
    completeCount: draft.answers.filter(isAnswerComplete).length,
    updateAnswer,
    setSignature,
    flagFirstIncompleteItem,
    submitInspection,
    discardAnswers,
  };
}
