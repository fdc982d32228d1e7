import { Path, Rect, Text as SvgText } from 'react-native-svg';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { formatDimensions } from '../domain/lengths';
import type { FloorPlan } from '../domain/roomEvaluation';
import type { SketchLayout } from '../domain/sketch';

export const LABEL_FONT = {
  fontFamily: 'Inter-SemiBold',
  fontSize: 12,
  textAnchor: 'middle',
} as const;

const LENGTH_LINE_Y = -17;
const WIDTH_LINE_OFFSET = 30;
const LABEL_SIZE = { width: 54, height: 18 };

/** The length above a sketch and the width to its right. */
export function DimensionLines({
  plan,
  layout,
}: {
  plan: FloorPlan;
  layout: SketchLayout;
}) {
  const colors = useThemeColors();
  const { length, width, extent } = layout;
  const x = extent + WIDTH_LINE_OFFSET;
  const y = LENGTH_LINE_Y;
  return (
    <>
      <Path
        d={`M0 ${y}h${length}M0 ${y - 4}v8M${length} ${
          y - 4
        }v8M${x} 0v${width}M${x - 4} 0h8M${x - 4} ${width}h8`}
        stroke={colors['muted-foreground']}
        strokeWidth={1}
      />
      <DimensionLabel x={length / 2} y={y} lengthM={plan.lengthM} />
      <DimensionLabel x={x} y={width / 2} lengthM={plan.widthM} />
    </>
  );
}

/** Centred on (`x`, `y`), over a gap in the line. */
function DimensionLabel({
  x,
  y,
  lengthM,
}: {
  x: number;
  y: number;
  lengthM: string;
}) {
  const colors = useThemeColors();
  return (
    <>
      <Rect
        x={x - LABEL_SIZE.width / 2}
        y={y - LABEL_SIZE.height / 2}
        {...LABEL_SIZE}
        fill={colors.card}
      />
      <SvgText
        {...LABEL_FONT}
        x={x}
        y={y + 4}
        fill={colors['muted-foreground']}
      >
        {formatDimensions(lengthM)}
      </SvgText>
    </>
  );
}
