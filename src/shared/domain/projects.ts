import type { Schemas } from '../infrastructure/api/types';

export type Project = Schemas['Project'];
export type ProjectSchedule = Schemas['ScheduleSummary'];

/** Returns whether the user may do `action`, which a cancelled project refuses. */
export function isProjectActionAvailable(
  { allowedActions, stage }: Project,
  action: Project['allowedActions'][number],
): boolean {
  return allowedActions.includes(action) && stage !== 'cancelled';
}

export function areAllStagesDone(schedule: ProjectSchedule): boolean {
  return schedule.currentStageState === 'done';
}

/** Returns whether the stages are done. An unverified defect may still keep the project in construction. */
export function isConstructionFinished({ stage, status }: Project): boolean {
  const areStagesDone =
    status.schedule !== null && areAllStagesDone(status.schedule);
  return stage === 'completed' || (stage === 'construction' && areStagesDone);
}
