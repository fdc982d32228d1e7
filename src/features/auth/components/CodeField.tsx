import clsx from 'clsx';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { Text } from '../../../shared/ui/Text';
import { CODE_LENGTH } from '../domain/codes';

interface Props {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** One cell for each digit. An invisible input covers them, so paste and autofill work. */
export function CodeField({ label, value, error, onChangeText }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function renderCell(index: number) {
    const isActive = isFocused && index === activeIndex;
    const validBorderClass = isActive ? 'border-chart-blue' : 'border-border';
    return (
      <View
        key={index}
        className={clsx(
          'h-14 flex-1 items-center justify-center rounded-control bg-card',
          isActive ? 'border-2' : 'border',
          error ? 'border-destructive' : validBorderClass,
        )}
      >
        <Text variant="figure" isTabular>
          {value[index]}
        </Text>
      </View>
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => renderCell(index))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          className="absolute inset-0 text-transparent"
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

// iOS sends no touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.02 } });
