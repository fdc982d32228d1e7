import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import Calendar from 'lucide-react-native/icons/calendar';
import { DateTimeField } from './DateTimeField';
import { useUiText } from './locales';
import type { PickerFieldBaseProps } from './PickerField';

/** Every date is a 'yyyy-MM-dd' string. */
export interface DateFieldProps extends PickerFieldBaseProps {
  value: string | null;
  /** Receives null only when `isClearable`. */
  onChange: (value: string | null) => void;
  isClearable?: boolean;
  minDate?: string;
  maxDate?: string;
}

export function DateField({
  value,
  onChange,
  isClearable,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps) {
  const t = useUiText();
  const date = value ? parseISO(value) : startOfToday();
  const minimumDate = minDate ? parseISO(minDate) : undefined;
  const maximumDate = maxDate ? parseISO(maxDate) : undefined;
  return (
    <DateTimeField
      {...fieldProps}
      icon={Calendar}
      valueText={value && format(date, t('datePattern'))}
      onClear={isClearable ? () => onChange(null) : undefined}
      picker={{
        mode: 'date',
        value: max([
          min([date, maximumDate ?? date]),
          minimumDate ?? new Date(0),
        ]),
        minimumDate,
        maximumDate,
        onConfirm: pickedDate => onChange(format(pickedDate, 'yyyy-MM-dd')),
      }}
    />
  );
}
