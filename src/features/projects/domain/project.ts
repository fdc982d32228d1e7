import { countDaysBetween } from '../../../shared/domain/dates';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Project = Schemas['Project'];
export type ProjectSummary = Schemas['ProjectSummary'];
export type ProjectStage = Project['stage'];
export type ProjectSchedule = Schemas['ScheduleSummary'];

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

export function isEditable({ allowedActions, stage }: Project): boolean {
  return allowedActions.includes('edit') && stage !== 'cancelled';
}

export function areAllStagesDone(schedule: ProjectSchedule): boolean {
  return schedule.currentStageState === 'done';
}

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
