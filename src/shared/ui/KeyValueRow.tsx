import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from './Text';

interface Props {
  label: string;
  /** A string, or an element such as a StatusBadge. */
  value: ReactNode;
  valueColor?: TextColor;
  /** `row` is padded for a RowGroup. `plain` and the smaller `compact` have no padding. */
  variant?: 'row' | 'plain' | 'compact';
}

/** A value that does not fit beside the label moves under it. */
export function KeyValueRow({
  label,
  value,
  variant = 'row',
  valueColor = variant === 'compact' ? 'muted-foreground' : 'foreground',
}: Props) {
  const isCompact = variant === 'compact';
  const textVariant = isCompact ? 'metadata' : 'body';
  return (
    <View
      className={clsx(
        'flex-row flex-wrap justify-between gap-x-4 gap-y-0.5',
        variant === 'row' && 'px-4 py-3.5',
      )}
    >
      <Text
        variant={textVariant}
        color="muted-foreground"
        className="max-w-full"
      >
        {label}
      </Text>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text
          variant={textVariant}
          weight={isCompact ? 'regular' : 'medium'}
          color={valueColor}
          className="max-w-full grow text-right"
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
