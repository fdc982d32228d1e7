import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Task = Schemas['Task'];

export const TASK_GROUPS = ['overdue', 'today', 'upcoming'] as const;

/** Uses the phone's date, so that a cached list regroups on a day with no signal. */
export function getTaskGroup(
  { kind, dueOn }: Pick<Task, 'kind' | 'dueOn'>,
  today: string,
): (typeof TASK_GROUPS)[number] {
  if (dueOn && dueOn < today) {
    return 'overdue';
  }
  // Other work with a later due date, such as a defect, can be done today.
  return kind === 'visit' && dueOn !== today ? 'upcoming' : 'today';
}
