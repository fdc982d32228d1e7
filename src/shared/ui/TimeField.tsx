import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Clock from 'lucide-react-native/icons/clock';
import { DateTimeField } from './DateTimeField';
import type { PickerFieldBaseProps } from './PickerField';

const INITIAL_TIME = '09:00';
// A date without a daylight-saving transition, so that every time exists.
const REFERENCE_DATE = '2001-01-15';

export interface TimeFieldProps extends PickerFieldBaseProps {
  /** 'HH:mm' */
  value: string | null;
  onChange: (value: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  return (
    <DateTimeField
      {...fieldProps}
      icon={Clock}
      valueText={value}
      picker={{
        mode: 'time',
        value: parseISO(`${REFERENCE_DATE}T${value || INITIAL_TIME}`),
        onConfirm: pickedTime => onChange(format(pickedTime, 'HH:mm')),
      }}
    />
  );
}
