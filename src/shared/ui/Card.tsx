import clsx from 'clsx';
import type { ReactNode } from 'react';
import { PressableArea } from './PressableArea';
import { TONES, type Tone } from './theme/tones';

interface Props {
  /** A pressable card must not contain other controls. */
  onPress?: () => unknown;
  accessibilityLabel?: string;
  outlineTone?: Tone;
  hasPadding?: boolean;
  /** Layout of the children, such as `gap-3`. There is no default gap. */
  className?: string;
  children: ReactNode;
}

export function Card({
  outlineTone,
  hasPadding = true,
  className,
  ...areaProps
}: Props) {
  return (
    <PressableArea
      className={clsx(
        'overflow-hidden rounded-card border bg-card',
        outlineTone ? TONES[outlineTone].borderClass : 'border-border',
        hasPadding && 'p-4',
        className,
      )}
      {...areaProps}
    />
  );
}
