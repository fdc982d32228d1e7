import { Text, type TextColor } from '../ui/Text';

interface Props {
  children: string;
  color?: TextColor;
  /** Strikes out an amount that does not count. */
  isVoided?: boolean;
}

export function AmountText({ children, color, isVoided }: Props) {
  return (
    <Text
      weight="semibold"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      color={isVoided ? 'muted-foreground' : color}
      className={isVoided ? 'line-through' : undefined}
    >
      {children}
    </Text>
  );
}
