import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FilterChips } from '../../ui/FilterChips';
import {
  useTextBinding,
  type ControlProps,
} from '../../ui/form/useFieldBinding';
import { TextField } from '../../ui/TextField';
import { usePricePickerText } from './locales';

interface Props<Values extends FieldValues, Output>
  extends ControlProps<Values, Output> {
  label: string;
  suggestions: readonly string[];
}

/** A text field that one of `suggestions` fills with a tap. */
export function FormSuggestionField<Values extends FieldValues, Output>({
  label,
  suggestions,
  ...controlProps
}: Props<Values, Output>) {
  const t = usePricePickerText();
  const binding = useTextBinding(controlProps);
  return (
    <View className="gap-2">
      <TextField label={label} autoCapitalize="none" {...binding} />
      {suggestions.length > 0 && (
        <FilterChips
          accessibilityLabel={t('suggestions', { label })}
          options={suggestions.map(value => ({ value, label: value }))}
          value={binding.value}
          onChange={binding.onChangeText}
        />
      )}
    </View>
  );
}
