import clsx from 'clsx';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

/** WCAG's 200%. At the 357% that iOS allows, the header and footer leave no space for the body. */
export const MAX_FONT_SCALE = 2;

const VARIANTS = {
  title: { size: 'text-title', weight: 'bold' },
  figure: { size: 'text-figure', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  control: { size: 'text-control', weight: 'medium' },
  metadata: { size: 'text-metadata', weight: 'regular' },
  label: { size: 'text-label', weight: 'semibold' },
  caption: { size: 'text-caption', weight: 'medium' },
} as const;

const WEIGHT_CLASSES = {
  regular: 'font-sans',
  medium: 'font-sans-medium',
  semibold: 'font-sans-semibold',
  bold: 'font-sans-bold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  'primary-foreground': 'text-primary-foreground',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
  violet: 'text-violet',
  teal: 'text-teal',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
  /** Gives every digit the same width, so that amounts align in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  isTabular = false,
  className,
  style,
  ...textProps
}: Props) {
  return (
    <NativeText
      className={clsx(
        VARIANTS[variant].size,
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      style={[isTabular && styles.tabular, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      testID={
        textProps.allowFontScaling === false ? 'unscaled-text' : undefined
      }
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
