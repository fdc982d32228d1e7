import type { FieldValues } from 'react-hook-form';
import {
  useFieldBinding,
  type ControlProps,
} from '../../../shared/ui/form/useFieldBinding';
import type { Option } from '../../../shared/ui/Option';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';

export function FormSegmentedControl<Values extends FieldValues, Output>({
  options,
  ...controlProps
}: ControlProps<Values, Output> & { options: readonly Option<string>[] }) {
  const { value, onChange } = useFieldBinding(controlProps);
  return (
    <SegmentedControl options={options} value={value} onChange={onChange} />
  );
}
