import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Text } from '../../../shared/ui/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

/** The app's mark above a title and one sentence. */
export function AuthHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  const colors = useThemeColors();
  return (
    <View className="gap-2 pb-5 pt-12">
      <Svg aria-hidden width={64} height={64} viewBox="18 18 72 72">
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
      <Text role="heading" variant="title" className="mt-4">
        {title}
      </Text>
      <Text color="muted-foreground">{message}</Text>
    </View>
  );
}
