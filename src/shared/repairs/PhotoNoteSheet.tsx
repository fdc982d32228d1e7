import { PhotoField } from '../media/PhotoField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { usePhotoNoteForm, type PhotoNoteOptions } from './usePhotoNoteForm';

interface Props extends Omit<PhotoNoteOptions, 'requiredField'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  noteLabel: string;
  maxNoteLength: number;
  photoLabel: string;
  maxPhotoCount: number;
  submitLabel: string;
}

/** Asks for a note and optional photos. Closing it keeps them as a draft. */
export function PhotoNoteSheet({ draftKey, onSubmit, ...props }: Props) {
  const form = usePhotoNoteForm({
    draftKey,
    requiredField: 'note',
    onSubmit: values => onSubmit(values).then(props.onClose),
  });
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={props.title}
      footer={<Button label={props.submitLabel} onPress={form.submit} />}
    >
      <TextField
        label={props.noteLabel}
        multiline
        maxLength={props.maxNoteLength}
        {...form.noteFieldProps}
      />
      <PhotoField
        label={props.photoLabel}
        maxCount={props.maxPhotoCount}
        {...form.photoFieldProps}
      />
    </Sheet>
  );
}
