import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Text, type TextColor } from './Text';

interface Props {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  /** An Avatar, IconTile or Icon. */
  leading?: ReactNode;
  /** Badges or text, stacked at the right, or under the text when that would be too narrow. A string is shown as metadata. */
  trailing?: ReactNode;
  /** A control with its own press handler, outside the pressable area of the row. */
  action?: ReactNode;
  /** By default, a pressable row without `trailing` or `action` has one. */
  hasChevron?: boolean;
  onPress?: () => unknown;
  accessibilityLabel?: string;
  /** Further content under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  accessibilityLabel,
  children,
}: Props) {
  return (
    <View className="flex-row items-center">
      <PressableArea
        onPress={onPress}
        accessibilityLabel={accessibilityLabel}
        className={clsx(
          'min-h-[52px] flex-1 flex-row items-center gap-3 py-3 pl-4',
          action ? 'pr-2' : 'pr-4',
        )}
      >
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="grow basis-24 gap-0.5">
            <Text weight="semibold" color={titleColor} numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="metadata"
                color="muted-foreground"
                numberOfLines={3}
              >
                {subtitle}
              </Text>
            ) : null}
            {children}
          </View>
          {trailing ? (
            <View className="ml-auto max-w-full items-end gap-1">
              {typeof trailing === 'string' ? (
                <Text
                  variant="metadata"
                  color="muted-foreground"
                  className="max-w-36 text-right"
                >
                  {trailing}
                </Text>
              ) : (
                trailing
              )}
            </View>
          ) : null}
        </View>
        {hasChevron && (
          <Icon icon={ChevronRight} size={18} color="muted-foreground" />
        )}
      </PressableArea>
      {action ? (
        <View className="flex-row items-center pr-3">{action}</View>
      ) : null}
    </View>
  );
}
