import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export interface AmountLinesProps {
  title: string;
  /** An AmountText. */
  amount: ReactNode;
  subtitle?: string;
  /** Under the amount. A string is shown as metadata. */
  detail?: ReactNode;
}

/** A title beside its amount, and a subtitle beside a detail. Each pair wraps separately. */
export function AmountLines({
  title,
  amount,
  subtitle,
  detail,
}: AmountLinesProps) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-3">
        <Text weight="semibold" className="grow basis-2/5">
          {title}
        </Text>
        <View className="ml-auto max-w-full">{amount}</View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
        {subtitle ? (
          <Text
            variant="metadata"
            color="muted-foreground"
            className="grow basis-2/5"
          >
            {subtitle}
          </Text>
        ) : null}
        <View className={clsx('max-w-full', subtitle && 'ml-auto')}>
          {typeof detail === 'string' ? (
            <Text variant="metadata" color="muted-foreground" isTabular>
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
      </View>
    </View>
  );
}
