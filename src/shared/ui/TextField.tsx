import clsx from 'clsx';
import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FocusedFieldContext } from './keyboard/FieldScrollView';
import { MAX_FONT_SCALE, Text } from './Text';
import { useThemeColors } from './theme/useThemeColors';

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'style'> {
  /** A suffix, such as "m²". */
  unit?: string;
  /** Content inside the border, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows the text larger and heavier, as for numbers. */
  isEmphasized?: boolean;
  ref?: Ref<TextInput>;
}

/** The return key moves to the next field, unless `onSubmitEditing` is given. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  className,
  unit,
  leading,
  trailing,
  isEmphasized,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  const { multiline, editable = true, onSubmitEditing } = inputProps;
  const validBorderClass = isFocused ? 'border-chart-blue' : 'border-border';

  function trackFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    if (
      focusedFieldRef &&
      (hasFocus || focusedFieldRef.current === boxRef.current)
    ) {
      focusedFieldRef.current = hasFocus ? boxRef.current : null;
    }
  }

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      className={className}
    >
      <View
        ref={boxRef}
        className={clsx(
          'flex-row items-center gap-2 rounded-control',
          isFocused ? 'border-2 px-[11px]' : 'border px-3 py-px',
          error ? 'border-destructive' : validBorderClass,
          editable ? 'bg-card' : 'bg-muted',
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors['muted-foreground']}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={multiline ? 'top' : 'center'}
          {...(!multiline && !onSubmitEditing && NEXT_FIELD_PROPS)}
          {...inputProps}
          onFocus={event => {
            trackFocus(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            trackFocus(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-0 text-foreground',
            isEmphasized && inputProps.value
              ? 'font-sans-semibold text-[17px]'
              : 'font-sans text-[15px]',
            multiline ? 'max-h-40 min-h-24 py-2.5' : 'min-h-11 py-0',
          )}
        />
        {unit ? (
          <Text variant="metadata" color="muted-foreground">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
