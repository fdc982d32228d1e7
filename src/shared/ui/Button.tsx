import clsx from 'clsx';
import { useContext } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { IsInButtonRowContext } from './ButtonRow';
import { useIsSpinnerVisible } from './hooks/useIsSpinnerVisible';
import { usePendingAction } from './hooks/usePendingAction';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useThemeColors } from './theme/useThemeColors';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'primary-foreground' },
  secondary: { className: 'border border-border bg-card', color: 'foreground' },
  destructive: { className: 'bg-destructive-surface', color: 'destructive' },
  text: { className: '', color: 'info' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is loading and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a `label` that is ambiguous alone, such as "Start" in a list. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const isInRow = useContext(IsInButtonRowContext);
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const isSpinnerVisible = useIsSpinnerVisible(isBusy);
  const { color, className: variantClass } = VARIANTS[variant];
  const isText = variant === 'text';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      onPress={runAction}
      className={clsx(
        'flex-row items-center justify-center rounded-control active:opacity-70',
        isText ? 'min-h-11 min-w-11 gap-1' : 'min-h-12 gap-2 px-3 py-1',
        variantClass,
        isInRow && !isText && 'min-w-[30%] shrink grow',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isSpinnerVisible ? (
        <ActivityIndicator
          aria-hidden
          testID="button-spinner"
          color={colors[color]}
        />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text
        variant={isText ? 'control' : 'body'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
