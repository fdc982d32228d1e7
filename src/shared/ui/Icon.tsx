import type House from 'lucide-react-native/icons/house';
import { useThemeColors, type ColorToken } from './theme/useThemeColors';

export type IconComponent = typeof House;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
}

export function Icon({ icon: Glyph, size = 20, color = 'foreground' }: Props) {
  const colors = useThemeColors();
  return <Glyph aria-hidden size={size} color={colors[color]} />;
}
