import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  /** Omit it when `children` is a card with its own title. */
  title?: string;
  /** Metadata after `children`, such as the author or the dates. */
  subtitle?: string;
  /** A string is shown as metadata, such as the time. */
  trailing?: ReactNode;
  /** Omits the line to the next item. */
  isLast?: boolean;
  children?: ReactNode;
}

/** Put items in a parent without a gap, so that their lines join. */
export function TimelineItem({
  icon,
  tone = 'neutral',
  title,
  subtitle,
  trailing,
  isLast = false,
  children,
}: Props) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            TONES[tone].surfaceClass,
          )}
        >
          <Icon icon={icon} size={14} color={TONES[tone].color} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1 gap-1', !isLast && 'pb-4')}>
        {title ? (
          <View className="min-h-6 flex-row items-baseline gap-2 pt-0.5">
            <Text weight="semibold" className="flex-1">
              {title}
            </Text>
            {typeof trailing === 'string' ? (
              <Text variant="metadata" color="muted-foreground">
                {trailing}
              </Text>
            ) : (
              trailing
            )}
          </View>
        ) : null}
        {children}
        {subtitle ? (
          <Text variant="metadata" color="muted-foreground" className="-mt-0.5">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
