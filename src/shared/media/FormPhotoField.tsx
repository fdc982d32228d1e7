import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../ui/FieldFrame';
import { useFieldBinding, type ControlProps } from '../ui/form/useFieldBinding';
import { PhotoField } from './PhotoField';

export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> & FieldProps & { maxCount: number }) {
  const { value, ...binding } = useFieldBinding({ control, name });
  return <PhotoField {...fieldProps} {...binding} photos={value} />;
}
