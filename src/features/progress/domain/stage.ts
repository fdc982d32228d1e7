import { countDaysBetween } from '../../../shared/domain/dates';
import {
  isProjectActionAvailable,
  type Project,
} from '../../../shared/domain/projects';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Stage = Schemas['StageOverview'];

/** A stage with what its actions need to know about the rest of the project. */
export interface StageContext {
  project: Project;
  stages: readonly Stage[];
  stage: Stage;
}

export interface StageSheetProps extends StageContext {
  onClose: () => void;
}

export function canManageStages(project: Project): boolean {
  return isProjectActionAvailable(project, 'manage_stages');
}

/** Returns the first unfinished stage before `stage`, which must be completed before it starts. */
export function findBlockingStage({
  stages,
  stage,
}: StageContext): Stage | undefined {
  return stages.find(
    ({ order, state }) => order < stage.order && state !== 'done',
  );
}

/** Returns whether the project's latest transition is the start or completion of `stage`. */
export function isLatestTransition({ stages, stage }: StageContext): boolean {
  return (
    stages.filter(({ state }) => state !== 'pending').pop()?.id === stage.id
  );
}

/** Returns the stage after `stage` if `stage` is done and that one is pending. */
export function findStartableNextStage({
  stages,
  stage,
}: StageContext): Stage | undefined {
  return stage.state === 'done'
    ? stages.find(
        ({ order, state }) => order === stage.order + 1 && state === 'pending',
      )
    : undefined;
}

export function countOverdueDays(
  { state, plannedEnd }: Stage,
  today: string,
): number {
  return state === 'done'
    ? 0
    : Math.max(0, countDaysBetween(plannedEnd, today));
}

export function countTemplateDays({ items }: Schemas['StageTemplate']): number {
  return items.reduce((sum, item) => sum + item.durationDays, 0);
}
