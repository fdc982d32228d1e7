import { useState } from 'react';
import { PickerField, type PickerFieldBaseProps } from './PickerField';
import { isValueSelected, type Selection } from './selection';
import { SelectSheet, type SelectContentProps } from './SelectSheet';

export interface SelectFieldProps<Value extends string>
  extends PickerFieldBaseProps,
    SelectContentProps<Value> {
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

export function SelectField<Value extends string>(
  props: SelectFieldProps<Value> & Selection<Value>,
) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = props.options
    .filter(option => isValueSelected(props, option.value))
    .map(option => option.label)
    .join(' · ');
  return (
    <PickerField
      {...props}
      valueText={valueText}
      onPress={() => setIsOpen(true)}
    >
      <SelectSheet<Value>
        {...props}
        title={props.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}
