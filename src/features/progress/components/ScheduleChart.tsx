import clsx from 'clsx';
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
import { useProgressText } from '../locales';

const BAR_CLASSES = {
  original: 'border border-dashed border-muted-foreground',
  planned: 'bg-muted-foreground/40',
  done: 'bg-chart-green',
  active: 'bg-chart-blue',
  forecast: 'bg-chart-blue/40',
};
const BAR_KINDS = [
  'planned',
  'done',
  'active',
  'forecast',
  'original',
] as const;

interface Props {
  stages: readonly Stage[];
  onStagePress: (stage: Stage) => void;
}

/** Each stage's plan above its actual or forecast dates, with a line for today. */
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
      <Legend hasOriginalPlan={stages.some(stage => stage.originalStart)} />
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
      <View className="flex-row items-center justify-between gap-2">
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
      <View className="h-2">
        <Bar
          kind="planned"
          {...scale.getSpan(stage.plannedStart, stage.plannedEnd)}
        />
        {originalStart !== null && originalEnd !== null && (
          <Bar kind="original" {...scale.getSpan(originalStart, originalEnd)} />
        )}
      </View>
      <View className="-mt-0.5 h-2.5">
        <Bar
          kind={state === 'done' ? 'done' : 'forecast'}
          {...scale.getSpan(forecastStart, forecastEnd)}
        />
        {state === 'active' && (
          <Bar
            kind="active"
            {...scale.getSpan(
              forecastStart,
              today < forecastEnd ? today : forecastEnd,
            )}
          />
        )}
      </View>
    </PressableArea>
  );
}

function Bar({
  kind,
  left,
  width,
}: {
  kind: keyof typeof BAR_CLASSES;
  left: number;
  width: number;
}) {
  return (
    <View
      className={clsx('absolute inset-y-0 min-w-1 rounded', BAR_CLASSES[kind])}
      style={{ left: `${left}%`, width: `${width}%` }}
    />
  );
}

function Legend({ hasOriginalPlan }: { hasOriginalPlan: boolean }) {
  const t = useProgressText();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1.5 border-t border-border pt-3">
      {BAR_KINDS.filter(kind => kind !== 'original' || hasOriginalPlan).map(
        kind => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={clsx('h-2 w-4 rounded', BAR_CLASSES[kind])} />
            <Text variant="caption" color="muted-foreground">
              {t(`schedule.legend.${kind}`)}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}
