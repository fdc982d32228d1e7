import type { FieldValues } from 'react-hook-form';
import { PhotoField } from '../../../shared/media/PhotoField';
import type { FieldProps } from '../../../shared/ui/FieldFrame';
import {
  useFieldBinding,
  type ControlProps,
} from '../../../shared/ui/form/useFieldBinding';
import type { Option } from '../../../shared/ui/Option';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';

export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> & FieldProps & { maxCount: number }) {
  const { value, ...binding } = useFieldBinding({ control, name });
  return <PhotoField {...fieldProps} {...binding} photos={value} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  options,
  ...controlProps
}: ControlProps<Values, Output> & { options: readonly Option<string>[] }) {
  const { value, onChange } = useFieldBinding(controlProps);
  return (
    <SegmentedControl options={options} value={value} onChange={onChange} />
  );
}
