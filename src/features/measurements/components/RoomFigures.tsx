import clsx from 'clsx';
import { View } from 'react-native';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Text } from '../../../shared/ui/Text';
import type { LiveFigures } from '../domain/roomEvaluation';
import { useMeasurementText } from '../locales';

const FIGURE_NAMES = ['floor', 'wall', 'perimeter'] as const;

/** Equal columns, so that the figures keep their position while they change. */
export function RoomFigures({ figures }: { figures: LiveFigures }) {
  const t = useMeasurementText();
  const isNarrow = useIsNarrow();
  return (
    <View className={clsx('flex-row', isNarrow && '-mx-3')}>
      {FIGURE_NAMES.map(name => {
        const label = t(`figures.${name}`);
        const value = figures[name] ?? '—';
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            className="flex-1 items-center"
          >
            <Text
              variant={isNarrow ? 'heading' : 'figure'}
              weight="bold"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
            <Text
              variant={isNarrow ? 'caption' : 'metadata'}
              weight="regular"
              color="muted-foreground"
              className="text-center"
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
