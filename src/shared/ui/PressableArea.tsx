import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePendingAction } from './hooks/usePendingAction';

interface Props {
  onPress?: () => unknown;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

/** A button when `onPress` is given, and a plain view otherwise. */
export function PressableArea({
  onPress,
  accessibilityLabel,
  className,
  children,
}: Props) {
  const { runAction } = usePendingAction(onPress);
  if (!onPress) {
    return <View className={className}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={runAction}
      className={clsx('active:opacity-60', className)}
    >
      {children}
    </Pressable>
  );
}
