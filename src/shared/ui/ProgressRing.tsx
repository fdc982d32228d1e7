import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import {
  clampPercent,
  getProgressAccessibilityProps,
  type ProgressProps,
} from './progress';
import { Text } from './Text';
import { useThemeColors, type ColorToken } from './theme/useThemeColors';

const STROKE_WIDTH = 8;

interface Props extends ProgressProps {
  /** Replaces the percentage in the centre. */
  text?: string;
  color?: ColorToken;
  size?: number;
}

export function ProgressRing({
  text,
  color = 'chart-blue',
  size = 76,
  ...progress
}: Props) {
  const colors = useThemeColors();
  const percent = clampPercent(progress.percent);
  const center = size / 2;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      {...getProgressAccessibilityProps(progress)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.muted} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="heading" weight="bold" allowFontScaling={false}>
          {text ?? `${percent}%`}
        </Text>
      </View>
    </View>
  );
}
