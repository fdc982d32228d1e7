import clsx from 'clsx';
import { View } from 'react-native';
import { Text, type TextColor } from './Text';

const VALUE_VARIANTS = {
  small: 'body',
  medium: 'figure',
  large: 'title',
} as const;
const ALIGNMENT_CLASSES = {
  start: 'text-left',
  center: 'text-center',
  end: 'text-right',
};

/** A longer value, such as ¥9,999,999.99, uses the next smaller size. */
const MAX_FULL_SIZE_LENGTH = 12;
const LONG_VALUE_VARIANTS = {
  small: 'control',
  medium: 'heading',
  large: 'figure',
} as const;

export interface FigureProps {
  value: string | number;
  label: string;
  color?: TextColor;
  size?: keyof typeof VALUE_VARIANTS;
  align?: keyof typeof ALIGNMENT_CLASSES;
  labelPosition?: 'above' | 'below';
}

export function Figure({
  value,
  label,
  color,
  size = 'medium',
  align = 'start',
  labelPosition = 'below',
}: FigureProps) {
  const variants =
    String(value).length > MAX_FULL_SIZE_LENGTH
      ? LONG_VALUE_VARIANTS
      : VALUE_VARIANTS;
  return (
    <View className={clsx(labelPosition === 'above' && 'flex-col-reverse')}>
      <Text
        variant={variants[size]}
        weight={size === 'small' ? 'semibold' : 'bold'}
        color={color}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        className={ALIGNMENT_CLASSES[align]}
      >
        {value}
      </Text>
      <Text
        variant="metadata"
        color="muted-foreground"
        className={ALIGNMENT_CLASSES[align]}
      >
        {label}
      </Text>
    </View>
  );
}
