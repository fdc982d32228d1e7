import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Visit = Schemas['Appointment'];

/** A measurement and the travel to the next one. */
const VISIT_DURATION_MS = 2 * 60 * 60 * 1000;

export function findOverlappingVisit<Item extends { at: string }>(
  visits: readonly Item[],
  at: string,
): Item | undefined {
  return visits.find(
    visit =>
      Math.abs(Date.parse(visit.at) - Date.parse(at)) < VISIT_DURATION_MS,
  );
}
