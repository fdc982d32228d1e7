import type { Ledger } from './types';

type ProjectAction = Ledger['allowedActions'][number];

/** Returns whether the user may do `action`, which a cancelled project does not accept. */
export function canChangeTerms(
  {
    allowedActions,
    projectStage,
  }: Pick<Ledger, 'allowedActions' | 'projectStage'>,
  action: ProjectAction,
): boolean {
  return projectStage !== 'cancelled' && allowedActions.includes(action);
}
