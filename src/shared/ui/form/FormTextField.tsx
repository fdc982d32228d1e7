import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';
import { useTextBinding, type BoundProps } from './useFieldBinding';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<TextFieldProps, Values, Output>) {
  return <TextField {...fieldProps} {...useTextBinding({ control, name })} />;
}
