import { View } from 'react-native';
import { Chip } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './Option';
import { isValueSelected, selectValue, type Selection } from './selection';

export interface ChoiceChipsProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
}

/** A form field for a few short options. */
export function ChoiceChips<Value extends string>(
  props: ChoiceChipsProps<Value> & Selection<Value>,
) {
  const { label, error, hint, className, options, isMultiple } = props;
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isValueSelected(props, option.value)}
            onPress={() => selectValue(props, option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
