import type { FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from '../NumberField';
import { useTextBinding, type BoundProps } from './useFieldBinding';

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<NumberFieldProps, Values, Output>) {
  return <NumberField {...fieldProps} {...useTextBinding({ control, name })} />;
}
