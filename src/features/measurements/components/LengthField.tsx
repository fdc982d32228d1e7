import { useState } from 'react';
import {
  NumberField,
  type NumberFieldProps,
} from '../../../shared/ui/NumberField';
import { getLengthError } from '../domain/lengths';

/** Text on the way to a valid length, such as `0` or `0.` before `0.9`. */
const INCOMPLETE_PATTERN = /^[0０]*[.。]?[0０]*$/;

interface Props extends NumberFieldProps {
  value: string;
  maxM: string;
  /** Makes a blank value an error. */
  isRequired?: boolean;
}

/** A length in metres that reports its error while it is typed. */
export function LengthField({ maxM, isRequired, ...fieldProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const text = fieldProps.value.trim();
  const isErrorVisible = text
    ? !(isFocused && INCOMPLETE_PATTERN.test(text))
    : isRequired;
  return (
    <NumberField
      unit="m"
      selectTextOnFocus
      error={(isErrorVisible && getLengthError(text, maxM)) || undefined}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...fieldProps}
    />
  );
}
