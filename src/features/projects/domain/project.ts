import { countDaysBetween } from '../../../shared/domain/dates';
import type { Project, ProjectSchedule } from '../../../shared/domain/projects';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type ProjectSummary = Schemas['ProjectSummary'];
export type ProjectStage = Project['stage'];

export const PROJECT_STAGES = [
  'design',
  'quoting',
  'construction',
  'completed',
  'cancelled',
] as const;
export const PROJECT_SECTIONS = [
  'overview',
  'designs',
  'budget',
  'progress',
  'inspections',
] as const;

/** Returns the 1-based day of construction, and the number of days up to the forecast end. */
export function getConstructionDay(
  { start, forecastEnd }: ProjectSchedule,
  today: string,
) {
  return {
    number: countDaysBetween(start, today) + 1,
    total: countDaysBetween(start, forecastEnd) + 1,
  };
}
