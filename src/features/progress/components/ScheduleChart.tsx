import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { Card } from '../../../shared/ui/Card';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { createTimeScale, type TimeScale } from '../domain/timeScale';
import { ScheduleBar, ScheduleLegend } from './scheduleBars';

interface Props {
  stages: readonly Stage[];
  onStagePress: (stage: Stage) => void;
}

/** Each stage's actual or forecast dates above its plan, with a line for today. */
export function ScheduleChart({ stages, onStagePress }: Props) {
  const { today } = useCompanyDates();
  const formatDate = useChartDateFormatter();
  const scale = createTimeScale(stages);
  const todayPosition = scale.getPosition(today);

  return (
    <Card className="gap-3">
      <View>
        <View aria-hidden className="h-6 border-b border-border">
          {scale.ticks.map(({ date, left }) => (
            <View
              key={date}
              className="absolute inset-y-0 border-l border-border pl-1"
              style={{ left: `${left}%` }}
            >
              <Text
                variant="caption"
                color="muted-foreground"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {formatDate(date)}
              </Text>
            </View>
          ))}
        </View>
        {todayPosition !== null && <TodayLine position={todayPosition} />}
        {stages.map(stage => (
          <ChartRow
            key={stage.id}
            stage={stage}
            scale={scale}
            onPress={() => onStagePress(stage)}
          />
        ))}
        {todayPosition !== null && <View className="h-6" />}
      </View>
      <ScheduleLegend stages={stages} />
    </Card>
  );
}

/** Omits the year, for which the chart has no space. */
function useChartDateFormatter(): (date: string) => string {
  const tCommon = useCommonText();
  return date => format(parseISO(date), tCommon('datePatterns.withoutYear'));
}

function TodayLine({ position }: { position: number }) {
  const tCommon = useCommonText();
  return (
    <View
      className="absolute bottom-0 top-6 -ml-6 w-12 items-center"
      style={{ left: `${position}%` }}
    >
      <View className="w-px flex-1 bg-chart-red" />
      <Text
        variant="caption"
        weight="semibold"
        color="destructive"
        allowFontScaling={false}
      >
        {tCommon('today')}
      </Text>
    </View>
  );
}

function ChartRow({
  stage,
  scale,
  onPress,
}: {
  stage: Stage;
  scale: TimeScale;
  onPress: () => void;
}) {
  const { today } = useCompanyDates();
  const formatDate = useChartDateFormatter();
  const { state, originalStart, originalEnd, forecastStart, forecastEnd } =
    stage;
  return (
    <PressableArea onPress={onPress} className="gap-1 pb-1 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="metadata"
          weight="semibold"
          numberOfLines={1}
          className="shrink bg-card"
        >
          {stage.name}
        </Text>
        <Text
          variant="caption"
          color={
            forecastEnd > stage.plannedEnd ? 'warning' : 'muted-foreground'
          }
          className="bg-card"
        >
          {`${formatDate(forecastStart)} – ${formatDate(forecastEnd)}`}
        </Text>
      </View>
      <View className="h-2.5 rounded-full bg-muted-foreground/10">
        <ScheduleBar
          kind={state === 'done' ? 'done' : 'forecast'}
          {...scale.getSpan(forecastStart, forecastEnd)}
        />
        {state === 'active' && (
          <ScheduleBar
            kind="active"
            {...scale.getSpan(
              forecastStart,
              today < forecastEnd ? today : forecastEnd,
            )}
          />
        )}
      </View>
      <View className="-mt-0.5 h-1">
        <ScheduleBar
          kind="planned"
          {...scale.getSpan(stage.plannedStart, stage.plannedEnd)}
        />
      </View>
      {originalStart !== null && originalEnd !== null && (
        <View className="-mt-0.5 h-1">
          <ScheduleBar
            kind="original"
            {...scale.getSpan(originalStart, originalEnd)}
          />
        </View>
      )}
    </PressableArea>
  );
}
