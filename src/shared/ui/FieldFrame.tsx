import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
  /** Layout of the whole field, such as `flex-1`. */
  className?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="metadata" weight="medium" color="muted-foreground">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="metadata"
          color="destructive"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="metadata" color="muted-foreground">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
