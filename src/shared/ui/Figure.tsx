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
  return (
    <View className={clsx(labelPosition === 'above' && 'flex-col-reverse')}>
      <Text
        variant={VALUE_VARIANTS[size]}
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
