import clsx from 'clsx';
import { View } from 'react-native';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { useProgressText } from '../locales';

const BAR_CLASSES = {
  done: 'h-2.5 bg-chart-green',
  active: 'h-2.5 bg-chart-blue',
  forecast: 'h-2.5 bg-chart-blue/60',
  planned: 'h-1 bg-muted-foreground/60',
  original: 'h-1 bg-chart-amber',
};

type BarKind = keyof typeof BAR_CLASSES;

interface BarProps {
  kind: BarKind;
  /** Percentages of the chart's width. */
  left: number;
  width: number;
}

export function ScheduleBar({ kind, left, width }: BarProps) {
  return (
    <View
      className={clsx('absolute min-w-1 rounded-full', BAR_CLASSES[kind])}
      style={{ left: `${left}%`, width: `${width}%` }}
    />
  );
}

/** Returns the kinds of bar that the chart of `stages` draws. */
function listBarKinds(stages: readonly Stage[]): BarKind[] {
  return (
    [
      stages.some(({ state }) => state === 'done') && 'done',
      stages.some(({ state }) => state === 'active') && 'active',
      stages.some(({ state }) => state !== 'done') && 'forecast',
      'planned',
      stages.some(({ originalStart }) => originalStart !== null) && 'original',
    ] as const
  ).filter(kind => kind !== false);
}

export function ScheduleLegend({ stages }: { stages: readonly Stage[] }) {
  const t = useProgressText();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row flex-wrap gap-y-1.5 border-t border-border pt-3">
      {listBarKinds(stages).map(kind => (
        <View
          key={kind}
          className={clsx(
            'flex-row items-center gap-1.5',
            isNarrow ? 'min-w-[50%]' : 'min-w-[33%]',
          )}
        >
          <View className={clsx('w-4 rounded-full', BAR_CLASSES[kind])} />
          <Text variant="caption" color="muted-foreground">
            {t(`schedule.legend.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
