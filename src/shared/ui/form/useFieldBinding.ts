import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The props of a field, with `control` and `name` replacing its value props. */
export type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> &
  ControlProps<Values, Output>;

/** Returns the value props of a text field. */
export function useTextBinding<Values extends FieldValues, Output>({
  control,
  name,
}: ControlProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

/** Returns the value props of a picker or a group of chips. */
export function useFieldBinding<Values extends FieldValues, Output>({
  control,
  name,
}: ControlProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
