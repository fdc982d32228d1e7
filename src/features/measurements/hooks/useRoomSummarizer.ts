import { calculateBaseQuantity } from '../../../shared/domain/quantities';
import { joinDetails } from '../../../shared/domain/text';
import type { Room } from '../domain/measurement';
import { useMeasurementText } from '../locales';

/** Returns a function that gives text such as `6 rooms · 78.42 m²`. */
export function useRoomSummarizer(): (rooms: readonly Room[]) => string {
  const t = useMeasurementText();
  return rooms =>
    joinDetails(
      t('roomCount', { count: rooms.length }),
      `${calculateBaseQuantity('floor', rooms)}\u00A0m²`,
    );
}
