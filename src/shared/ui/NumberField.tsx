import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'multiline'> {
  /** Shows the pad without a decimal point. */
  isInteger?: boolean;
}

/** The value is the text as typed; the form's schema parses it. */
export function NumberField({ isInteger, ...fieldProps }: NumberFieldProps) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // With any other type, iOS adds its own toolbar above a number pad.
      returnKeyType="default"
      autoCorrect={false}
      isEmphasized
      {...fieldProps}
    />
  );
}
