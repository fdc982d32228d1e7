import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { usePendingAction } from './hooks/usePendingAction';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorToken } from './theme/useThemeColors';

const VARIANT_CLASSES = {
  plain: '',
  outlined: 'border border-border bg-card',
  tinted: 'bg-info-surface',
};
const MAX_BADGE_COUNT = 99;

interface Props {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  /** Shown when above 0. Include it in `label` too. */
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tinted' ? 'info' : 'foreground',
  badgeCount = 0,
  isDisabled = false,
  className,
}: Props) {
  const { runAction } = usePendingAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={runAction}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} size={variant === 'plain' ? 22 : 20} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full border-2 border-background bg-primary px-1 py-px">
          <Text
            variant="caption"
            weight="semibold"
            color="primary-foreground"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
