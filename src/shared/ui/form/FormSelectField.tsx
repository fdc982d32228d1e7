import type { FieldValues } from 'react-hook-form';
import { SelectField, type SelectFieldProps } from '../SelectField';
import { useFieldBinding, type BoundProps } from './useFieldBinding';

interface Props extends Omit<SelectFieldProps<string>, 'onClear'> {
  /** The form value is then an array. */
  isMultiple?: boolean;
  /** Adds a button that sets the value to null, or to [] with `isMultiple`. */
  isClearable?: boolean;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...fieldProps
}: BoundProps<Props, Values, Output>) {
  const binding = useFieldBinding({ control, name });
  const clearValue = () => binding.onChange(fieldProps.isMultiple ? [] : null);
  return (
    <SelectField<string>
      {...fieldProps}
      {...binding}
      onClear={isClearable ? clearValue : undefined}
    />
  );
}
