import { useState, type ComponentProps } from 'react';
import { useDeviceServices } from '../ports/DeviceServices';
import type { DateTimePickerProps } from '../ports/views';
import { PickerField } from './PickerField';

interface Props
  extends Omit<ComponentProps<typeof PickerField>, 'onPress' | 'children'> {
  picker: Omit<DateTimePickerProps, 'onCancel'>;
}

/** Opens the phone's picker for DateField and TimeField. */
export function DateTimeField({ picker, ...fieldProps }: Props) {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField {...fieldProps} onPress={() => setIsOpen(true)}>
      {isOpen && (
        <DateTimePicker
          {...picker}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            picker.onConfirm(date);
          }}
        />
      )}
    </PickerField>
  );
}
