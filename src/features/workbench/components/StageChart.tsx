import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useCommonText } from '../../../shared/locales';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { useWorkbenchText } from '../locales';

const SEGMENTS = [
  { stage: 'design', color: 'chart-violet' },
  { stage: 'quoting', color: 'chart-amber' },
  { stage: 'construction', color: 'chart-blue' },
  { stage: 'completed', color: 'chart-green' },
] as const;
const BAR_HEIGHT = 12;
const SEGMENT_GAP = 2;
/** The first of the two columns holds the longest label. */
const NARROW_LEGEND_CLASSES = [
  'w-[53%] flex-row flex-wrap items-center gap-x-1',
  'w-[47%] flex-row flex-wrap items-center gap-x-1',
];

interface Props {
  counts: Schemas['Workbench']['projectCounts'];
  onPress: () => void;
}

/** Renders nothing for a company with no projects. */
export function StageChart({ counts, onPress }: Props) {
  const t = useWorkbenchText();
  const tCommon = useCommonText();
  const colors = useThemeColors();
  const isNarrow = useIsNarrow();
  const [barWidth, setBarWidth] = useState(0);
  const sumCounts = (endIndex: number) =>
    SEGMENTS.slice(0, endIndex).reduce(
      (sum, { stage }) => sum + counts[stage],
      0,
    );
  const totalCount = sumCounts(SEGMENTS.length);
  if (totalCount === 0) {
    return null;
  }
  const widthPerProject = (barWidth + SEGMENT_GAP) / totalCount;

  return (
    <Card className="gap-3" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold" className="shrink">
          {t('chart.title')}
        </Text>
        <Text variant="metadata" color="muted-foreground">
          {t('chart.total', { count: totalCount })}
        </Text>
      </View>
      <View
        aria-hidden
        className="overflow-hidden rounded-full"
        onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          {SEGMENTS.map(({ stage, color }, index) => (
            <Rect
              key={stage}
              x={sumCounts(index) * widthPerProject}
              width={Math.max(0, counts[stage] * widthPerProject - SEGMENT_GAP)}
              height={BAR_HEIGHT}
              fill={colors[color]}
            />
          ))}
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-between gap-y-1">
        {SEGMENTS.map(({ stage, color }, index) => (
          <View
            key={stage}
            className={isNarrow ? NARROW_LEGEND_CLASSES[index % 2] : 'pr-1'}
          >
            <View className="flex-row items-center gap-1.5">
              <Svg aria-hidden width={8} height={8}>
                <Circle cx={4} cy={4} r={4} fill={colors[color]} />
              </Svg>
              <Text weight="semibold" isTabular>
                {counts[stage]}
              </Text>
            </View>
            <Text variant="label" weight="regular" color="muted-foreground">
              {tCommon(`projectStages.${stage}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
