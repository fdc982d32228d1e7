import { format, parse } from 'date-fns';
import { useEffect, useRef, type SyntheticEvent } from 'react';
import type { DateTimePickerProps } from '../../../src/shared/ports/views';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, INPUT_FORMATS.date) : undefined;

  const handleSubmit = (event: SyntheticEvent) => {
    event.preventDefault();
    const chosen = parse(inputRef.current!.value, INPUT_FORMATS[mode], value);
    if (mode === 'date') {
      // The phone's date picker keeps the time of day.
      chosen.setHours(value.getHours(), value.getMinutes());
    }
    onConfirm(chosen);
  };

  return (
    <dialog
      ref={dialogRef}
      className="picker-dialog"
      aria-label={`Choose a ${mode}`}
      onCancel={onCancel}
      onClick={event => event.stopPropagation()}
    >
      <form onSubmit={handleSubmit}>
        <input
          ref={inputRef}
          type={mode}
          required
          aria-label={mode}
          defaultValue={format(value, INPUT_FORMATS[mode])}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
        />
        <input type="button" value="Cancel" onClick={onCancel} />
        <input type="submit" value="OK" />
      </form>
    </dialog>
  );
}
