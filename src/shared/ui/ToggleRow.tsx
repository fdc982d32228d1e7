import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

export interface ToggleRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

interface Props extends ToggleRowProps {
  role: 'switch' | 'checkbox' | 'radio';
  indicator: ReactNode;
}

/** The layout of SwitchRow, CheckboxRow and RadioRow: the whole row is the control. */
export function ToggleRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
  isDisabled,
  role,
  indicator,
}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:opacity-60',
        isDisabled && 'opacity-50',
      )}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="metadata" color="muted-foreground">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {indicator}
    </Pressable>
  );
}
