import { View } from 'react-native';
import { Figure } from '../../../shared/ui/Figure';
import type { LiveFigures } from '../domain/roomEvaluation';
import { useMeasurementText } from '../locales';

const FIGURE_NAMES = ['floor', 'wall', 'perimeter'] as const;

/** Equal columns, so that the figures keep their position while they change. */
export function RoomFigures({ figures }: { figures: LiveFigures }) {
  const t = useMeasurementText();
  return (
    <View className="flex-row">
      {FIGURE_NAMES.map(name => {
        const label = t(`figures.${name}`);
        const value = figures[name] ?? '—';
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            className="flex-1"
          >
            <Figure align="center" label={label} value={value} />
          </View>
        );
      })}
    </View>
  );
}
