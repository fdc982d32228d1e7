import type { FieldValues } from 'react-hook-form';
import type { Option } from '../Option';
import { SegmentedControl } from '../SegmentedControl';
import { useFieldBinding, type ControlProps } from './useFieldBinding';

export function FormSegmentedControl<Values extends FieldValues, Output>({
  options,
  ...controlProps
}: ControlProps<Values, Output> & { options: readonly Option<string>[] }) {
  const { value, onChange } = useFieldBinding(controlProps);
  return (
    <SegmentedControl options={options} value={value} onChange={onChange} />
  );
}
