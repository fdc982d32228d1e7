import type { FieldValues } from 'react-hook-form';
import { TimeField, type TimeFieldProps } from '../TimeField';
import { useFieldBinding, type BoundProps } from './useFieldBinding';

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<TimeFieldProps, Values, Output>) {
  return <TimeField {...fieldProps} {...useFieldBinding({ control, name })} />;
}
