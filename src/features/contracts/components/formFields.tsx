import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { PhotoField } from '../../../shared/media/PhotoField';
import { Chip } from '../../../shared/ui/Chip';
import type { FieldProps } from '../../../shared/ui/FieldFrame';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import {
  useFieldBinding,
  type ControlProps,
} from '../../../shared/ui/form/useFieldBinding';
import type { Option } from '../../../shared/ui/Option';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { useContractText } from '../locales';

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

/** A text field with `categories` as one-tap choices, so that names match the budget's. */
export function FormCategoryField<Values extends FieldValues, Output>({
  categories,
  ...controlProps
}: ControlProps<Values, Output> & { categories: readonly string[] }) {
  const t = useContractText();
  const { field } = useController(controlProps);
  const choices = [...new Set(categories)].filter(Boolean);
  return (
    <View className="gap-2">
      <FormTextField {...controlProps} label={t('fields.category')} />
      {choices.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {choices.map(category => (
            <Chip
              key={category}
              role="radio"
              label={category}
              isSelected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
