export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** Returns `values` with `value` added, or removed if it is present. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
