import type { FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from '../DateField';
import { useFieldBinding, type BoundProps } from './useFieldBinding';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<DateFieldProps, Values, Output>) {
  return <DateField {...fieldProps} {...useFieldBinding({ control, name })} />;
}
