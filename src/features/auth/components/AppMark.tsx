import Svg, { G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

const SIZE = 48;

export function AppMark() {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={17}
        fill={colors.primary}
      />
      <G
        fill={colors['primary-foreground']}
        stroke={colors['primary-foreground']}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        <Path d="M51.5,31L32,47V75H51.5V61.5L62,64V53L51.5,55.5Z" />
        <Path
          d="M56,31L76,47V75H56V67.2L66.5,69.7V47.3L56,49.8Z"
          opacity={0.7}
        />
      </G>
    </Svg>
  );
}
