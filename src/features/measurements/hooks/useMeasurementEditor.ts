import { useState } from 'react';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import { useIsAllowed } from '../../../shared/infrastructure/session/useSession';
import { useToast } from '../../../shared/ui/useToast';
import {
  countPhotos,
  MAX_PHOTO_COUNT,
  type Measurement,
} from '../domain/measurement';
import { findIncompleteRoom, parseRooms } from '../domain/roomEvaluation';
import { useMeasurementText } from '../locales';
import { useEditorExit } from './useEditorExit';
import { useMeasurementDraft } from './useMeasurementDraft';
import { useMeasurementSave } from './useMeasurementSave';

export type MeasurementEditor = ReturnType<typeof useMeasurementEditor>;

/** The state of the editor, which shows either the list of rooms or one room. */
export function useMeasurementEditor(
  measurement: Measurement,
  draftKey: string,
) {
  const t = useMeasurementText();
  const showToast = useToast();
  const canMeasure = useIsAllowed('measure');
  const draftControls = useMeasurementDraft(measurement, draftKey);
  const { customer, queueMeasurement } = useMeasurementSave(measurement);
  const [openRoomId, openRoom] = useState<string | null>(null);
  /** The room whose blank fields show their errors, after a refused save. */
  const [validatedRoomId, setValidatedRoomId] = useState<string | null>(null);

  const { draft, isDirty, clearDraft } = draftControls;
  const isProjectCancelled =
    measurement.serverRecord?.project?.stage === 'cancelled';
  const canEdit = canMeasure && !isProjectCancelled;
  const currentRoom = draft.rooms.find(room => room.id === openRoomId);

  function showIncompleteRoom() {
    const roomId = findIncompleteRoom(draft.rooms)?.id ?? null;
    setValidatedRoomId(roomId);
    openRoom(roomId);
  }

  /** Resolves with whether the measurement was queued. */
  async function saveMeasurement(isSubmitted: boolean): Promise<boolean> {
    const rooms = parseRooms(draft.rooms);
    if (!rooms) {
      showIncompleteRoom();
      showToast({ message: t('editor.incomplete'), tone: 'warning' });
      return false;
    }
    if (isSubmitted && rooms.length === 0) {
      showToast({
        message: getFieldErrorMessage('rooms_required'),
        tone: 'warning',
      });
      return false;
    }
    const isQueued = await queueMeasurement(draft, rooms, isSubmitted);
    if (isQueued) {
      await clearDraft();
      const isNewSubmission = isSubmitted && !measurement.isSubmitted;
      showToast({
        message: t(isNewSubmission ? 'editor.submitted' : 'editor.saved'),
        tone: 'success',
      });
    }
    return isQueued;
  }

  const leaveEditor = useEditorExit({
    measurement,
    draft,
    hasChanges: isDirty && canEdit,
    closeRoom: currentRoom && (() => openRoom(null)),
    saveChanges: () => saveMeasurement(measurement.isSubmitted),
    clearDraft,
  });

  async function saveAndLeave(isSubmitted: boolean) {
    if (await saveMeasurement(isSubmitted)) {
      leaveEditor();
    }
  }

  return {
    ...draftControls,
    measurement,
    customer,
    canEdit,
    isProjectCancelled,
    currentRoom,
    validatedRoomId,
    remainingPhotoCount: MAX_PHOTO_COUNT - countPhotos(draft),
    openRoom,
    leaveEditor,
    saveChanges: () => saveAndLeave(measurement.isSubmitted),
    submitMeasurement: () => saveAndLeave(true),
  };
}
