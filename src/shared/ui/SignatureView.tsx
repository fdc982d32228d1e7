import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUiText } from './locales';
import { useThemeColors } from './theme/useThemeColors';

/** Points as [x, y], each from 0 to 1, in a box twice as wide as it is high. */
export type Stroke = number[][];

const WIDTH = 400;
const HEIGHT = 200;

function getPathData(stroke: Stroke): string {
  const points = stroke.map(([x, y]) => `${x * WIDTH} ${y * HEIGHT}`);
  // Repeating the first point draws a single tap as a dot.
  return `M${points[0]} L${points.join(' ')}`;
}

export function SignatureView({ strokes }: { strokes: readonly Stroke[] }) {
  const t = useUiText();
  const colors = useThemeColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.name')}
      className="aspect-[2] w-full rounded-control bg-muted"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={strokes
            .filter(stroke => stroke.length > 0)
            .map(getPathData)
            .join(' ')}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
