import { useColorScheme } from 'nativewind';
import colors from './colors.json';

export type ColorToken = keyof typeof colors.light;

/** Returns the active palette, for props that take a colour value instead of a class name. */
export function useThemeColors(): Record<ColorToken, string> {
  const { colorScheme } = useColorScheme();
  return colors[colorScheme ?? 'light'];
}
