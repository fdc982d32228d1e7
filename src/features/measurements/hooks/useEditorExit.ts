import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import type { Measurement } from '../domain/measurement';
import { findIncompleteRoom } from '../domain/roomEvaluation';
import { useMeasurementText } from '../locales';
import type { MeasurementDraft } from './useMeasurementDraft';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface Options {
  measurement: Measurement;
  draft: MeasurementDraft;
  hasChanges: boolean;
  /** Set while a room is open: going back then shows the list of rooms. */
  closeRoom: (() => void) | undefined;
  /** Resolves with whether the changes were queued. */
  saveChanges: () => Promise<boolean>;
  clearDraft: () => Promise<void>;
}

/** Keeps changes when the user leaves the editor. Returns a function that leaves unconditionally. */
export function useEditorExit({
  measurement,
  draft,
  hasChanges,
  closeRoom,
  saveChanges,
  clearDraft,
}: Options): () => void {
  const t = useMeasurementText();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isLeaveAllowedRef = useRef(false);

  /** Complete changes are queued, and incomplete ones stay on the phone. Resolves with whether to leave. */
  async function persistChanges(): Promise<boolean> {
    const isNeverSaved =
      !measurement.updatedAt && measurement.rooms.length === 0;
    if (isNeverSaved && draft.rooms.length + draft.photos.length === 0) {
      await clearDraft();
      return true;
    }
    const cancelLabel = t('editor.keepMeasuring');
    const incompleteRoom = findIncompleteRoom(draft.rooms);
    if (incompleteRoom) {
      return confirm({
        title: t('editor.leaveTitle', { name: incompleteRoom.name }),
        message: t('editor.leaveMessage'),
        confirmLabel: t('editor.leave'),
        cancelLabel,
      });
    }
    // A draft budget may follow a submitted measurement, so its changes are never saved unasked.
    const shouldSave =
      !measurement.isSubmitted ||
      (await confirm({
        title: t('editor.saveTitle'),
        message: t('editor.saveMessage'),
        confirmLabel: t('editor.saveAndLeave'),
        cancelLabel,
      }));
    return shouldSave && saveChanges();
  }

  usePreventRemove(
    hasChanges || closeRoom !== undefined,
    async ({ data: { action } }) => {
      if (closeRoom && BACK_ACTION_TYPES.includes(action.type)) {
        closeRoom();
      } else if (
        isLeaveAllowedRef.current ||
        !hasChanges ||
        (await persistChanges())
      ) {
        navigation.dispatch(action);
      }
    },
  );

  return () => {
    isLeaveAllowedRef.current = true;
    navigation.goBack();
  };
}
