import { toggleValue } from './Option';

/** The value props of a control that selects one option or, with `isMultiple`, several. */
export type Selection<Value extends string> =
  | {
      isMultiple?: false;
      value: Value | null;
      onChange: (value: Value) => void;
    }
  | {
      isMultiple: true;
      value: readonly Value[];
      onChange: (values: Value[]) => void;
    };

export function isValueSelected<Value extends string>(
  selection: Selection<Value>,
  value: Value,
): boolean {
  return selection.isMultiple
    ? selection.value.includes(value)
    : selection.value === value;
}

export function selectValue<Value extends string>(
  selection: Selection<Value>,
  value: Value,
): void {
  if (selection.isMultiple) {
    selection.onChange(toggleValue(selection.value, value));
  } else {
    selection.onChange(value);
  }
}
