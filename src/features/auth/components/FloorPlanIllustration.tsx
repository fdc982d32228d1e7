import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

const WALLS =
  'M84 176H52V48H282V176H110M176 48V118M176 144V176M176 112H192M216 112H282M232 112V142M232 166V176';
const DOOR_SWINGS =
  'M84 176V150A26 26 0 0 1 110 176M192 112V88A24 24 0 0 1 216 112M232 166H256A24 24 0 0 0 232 142';
const DIMENSION_LINES =
  'M52 28H282M52 23V33M176 23V33M282 23V33M302 48V176M297 48H307M297 112H307M297 176H307';

/** A furnished two-room flat with its dimension lines. */
export function FloorPlanIllustration() {
  const colors = useThemeColors();
  return (
    <View
      aria-hidden
      className="aspect-[7/4] max-h-64 w-full rounded-card bg-info-surface"
    >
      <Svg width="100%" height="100%" viewBox="0 0 350 200">
        <Rect x={52} y={48} width={230} height={128} fill={colors.card} />
        <G
          fill={colors['info-surface']}
          stroke={colors.info}
          strokeWidth={1.5}
          strokeLinejoin="round"
        >
          {/* Sofa and coffee table */}
          <Rect x={62} y={66} width={24} height={62} rx={5} />
          <Path d="M69 66V128M69 97H86" />
          <Rect x={97} y={82} width={16} height={30} rx={8} />
          {/* Dining table */}
          <Circle cx={146} cy={68} r={5} />
          <Circle cx={146} cy={112} r={5} />
          <Circle cx={146} cy={90} r={14} />
          {/* Bed */}
          <Rect x={226} y={60} width={50} height={40} rx={4} />
          <Path d="M260 60V100M268 66V76M268 84V94" />
          {/* Hob and bath */}
          <Rect x={186} y={155} width={36} height={15} rx={3} />
          <Circle cx={197} cy={162.5} r={3.5} />
          <Circle cx={211} cy={162.5} r={3.5} />
          <Rect x={260} y={120} width={16} height={38} rx={8} />
        </G>
        <Path
          d={DOOR_SWINGS + DIMENSION_LINES}
          fill="none"
          stroke={colors.info}
          strokeWidth={1.2}
        />
        <Path
          d={WALLS}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={4}
          strokeLinecap="square"
        />
        <G fill={colors.card} stroke={colors.info} strokeWidth={1.5}>
          <Rect x={84} y={45} width={60} height={6} />
          <Rect x={204} y={45} width={48} height={6} />
        </G>
      </Svg>
    </View>
  );
}
