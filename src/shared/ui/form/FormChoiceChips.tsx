import type { FieldValues } from 'react-hook-form';
import { ChoiceChips, type ChoiceChipsProps } from '../ChoiceChips';
import { useFieldBinding, type BoundProps } from './useFieldBinding';

interface Props extends ChoiceChipsProps<string> {
  /** The form value is then an array. */
  isMultiple?: boolean;
}

export function FormChoiceChips<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<Props, Values, Output>) {
  return (
    <ChoiceChips<string>
      {...fieldProps}
      {...useFieldBinding({ control, name })}
    />
  );
}
