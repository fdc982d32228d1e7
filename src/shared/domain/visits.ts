import type { Schemas } from '../infrastructure/api/types';

/** Returns the booked visit that a new measurement completes: the user's own, or else the first. */
export function findVisitToMeasure(
  visits: readonly Schemas['Appointment'][],
  userId: string,
): Schemas['Appointment'] | undefined {
  return visits.find(({ designerId }) => designerId === userId) ?? visits[0];
}
