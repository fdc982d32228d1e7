import { View } from 'react-native';
import Svg, {
  G,
  Line,
  Path,
  Polygon,
  Rect,
  Text as SvgText,
} from 'react-native-svg';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { formatDimensions } from '../domain/lengths';
import type { FloorPlan } from '../domain/roomEvaluation';
import {
  createSketchLayout,
  formatPolygonPoints,
  type Span,
} from '../domain/sketch';
import { useMeasurementText } from '../locales';
import { DimensionLines, LABEL_FONT } from './DimensionLines';

const VIEW_WIDTH = 318;
const VIEW_HEIGHT = 172;
const MAX_PLAN_LENGTH = 210;
const MAX_PLAN_WIDTH = 140;
const TOP_MARGIN = 27;
const WALL_WIDTH = 5;
const AREA_LABEL_SIZE = { width: 76, height: 24 };
const WIDTH_LABEL_SHIFT = 8;
const PLACEHOLDER_PLAN = { lengthM: '4', widthM: '3' };

interface Props {
  /** Undefined until the length and width are known. */
  plan: FloorPlan | undefined;
  floorArea: string | undefined;
}

export function RoomSketch({ plan, floorArea }: Props) {
  const t = useMeasurementText();
  const colors = useThemeColors();
  const layout = createSketchLayout(
    plan ?? PLACEHOLDER_PLAN,
    MAX_PLAN_LENGTH,
    MAX_PLAN_WIDTH,
  );
  const { length, width, extent } = layout;
  const points = formatPolygonPoints(layout.outline);
  // The plan is left of the centre to leave space for the width's label.
  const left = (VIEW_WIDTH - extent) / 2 - (plan ? WIDTH_LABEL_SHIFT : 0);
  const top = TOP_MARGIN + (MAX_PLAN_WIDTH - width) / 2;
  // The area is centred, unless a door's swing reaches the centre.
  const swingTop = width - Math.max(0, ...layout.doors.map(door => door.size));
  const areaY = Math.min(width / 2, swingTop - AREA_LABEL_SIZE.height / 2);
  const hasSpaceForArea =
    length >= AREA_LABEL_SIZE.width && areaY >= AREA_LABEL_SIZE.height / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={
        plan
          ? t('room.sketch', {
              size: formatDimensions(plan.lengthM, plan.widthM),
            })
          : t('room.emptySketch')
      }
    >
      <Svg
        width="100%"
        height={VIEW_HEIGHT}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G transform={`translate(${left} ${top})`}>
          {plan ? (
            <>
              <Polygon
                points={points}
                fill={colors['info-surface']}
                stroke={colors.foreground}
                strokeWidth={WALL_WIDTH}
              />
              {layout.windows.map(({ left: x, size }, index) => (
                <Rect
                  key={index}
                  x={x}
                  y={-3}
                  width={size}
                  height={6}
                  fill={colors.card}
                  stroke={colors.info}
                  strokeWidth={1.5}
                />
              ))}
              {layout.doors.map((door, index) => (
                <DoorSwing key={index} door={door} wallY={width} />
              ))}
              <DimensionLines plan={plan} layout={layout} />
              {floorArea !== undefined && hasSpaceForArea && (
                <SvgText
                  {...LABEL_FONT}
                  x={length / 2}
                  y={areaY + 5}
                  fontSize={14}
                  fill={colors.info}
                >
                  {t('area', { area: floorArea })}
                </SvgText>
              )}
            </>
          ) : (
            <>
              <Polygon
                points={points}
                fill={colors.muted}
                stroke={colors['muted-foreground']}
                strokeWidth={1.5}
                strokeDasharray="6 5"
              />
              <SvgText
                {...LABEL_FONT}
                x={length / 2}
                y={width / 2 + 4}
                fill={colors['muted-foreground']}
              >
                {t('room.emptySketch')}
              </SvgText>
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}

function DoorSwing({
  door: { left, size },
  wallY,
}: {
  door: Span;
  wallY: number;
}) {
  const colors = useThemeColors();
  const radius = Math.min(size, wallY);
  return (
    <>
      <Line
        x1={left}
        y1={wallY}
        x2={left + size}
        y2={wallY}
        stroke={colors['info-surface']}
        strokeWidth={WALL_WIDTH + 1}
      />
      <Path
        d={`M${left} ${wallY}v${-radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}`}
        fill="none"
        stroke={colors.info}
        strokeWidth={1.5}
      />
    </>
  );
}
