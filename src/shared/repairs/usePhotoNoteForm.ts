import { useState } from 'react';
import { getFieldErrorMessage } from '../errors/errorMessages';
import { useErrorToast } from '../errors/useErrorToast';
import { useDraft } from '../infrastructure/sync/useDraft';
import type { Photo } from '../media/photo';
import { useMediaUpload } from '../media/useMediaUpload';

interface PhotoNote {
  photos: Photo[];
  note: string;
}

export interface PhotoNoteOptions {
  draftKey: string;
  requiredField: keyof PhotoNote;
  /** Sends the write once the photos are uploaded. */
  onSubmit: (values: { photoKeys: string[]; note: string }) => Promise<unknown>;
}

const EMPTY_VALUES: PhotoNote = { photos: [], note: '' };

/** Photos and a note for an online-only write. Both stay on the phone until it succeeds. */
export function usePhotoNoteForm({
  draftKey,
  requiredField,
  onSubmit,
}: PhotoNoteOptions) {
  const showError = useErrorToast();
  const { uploadPhoto } = useMediaUpload();
  const { value, setValue, clearDraft } = useDraft(
    draftKey,
    () => EMPTY_VALUES,
  );
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const values = { ...value, note: value.note.trim() };
  const isValid = values[requiredField].length > 0;

  function getError(field: keyof PhotoNote) {
    return isErrorVisible && !isValid && field === requiredField
      ? getFieldErrorMessage('required')
      : undefined;
  }

  async function submit() {
    setIsErrorVisible(!isValid);
    if (!isValid) {
      return;
    }
    try {
      const photoKeys = await Promise.all(values.photos.map(uploadPhoto));
      await onSubmit({ photoKeys, note: values.note });
      setValue(EMPTY_VALUES);
      await clearDraft();
    } catch (error) {
      showError(error);
    }
  }

  return {
    submit,
    photoFieldProps: {
      photos: value.photos,
      error: getError('photos'),
      onChange: (photos: Photo[]) =>
        setValue(current => ({ ...current, photos })),
    },
    noteFieldProps: {
      value: value.note,
      error: getError('note'),
      onChangeText: (note: string) =>
        setValue(current => ({ ...current, note })),
    },
  };
}

export type PhotoNoteForm = ReturnType<typeof usePhotoNoteForm>;
