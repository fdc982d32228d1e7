import type { Schemas } from '../infrastructure/api/types';
import type { Tone } from '../ui/theme/tones';

/** The fields that designs, budgets and change orders share. */
export type Reviewable = Omit<
  Schemas['DesignSummary'],
  'title' | 'note' | 'files'
>;
export type ReviewState = Reviewable['state'];

export const REVIEW_STATE_TONES: Record<ReviewState, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'destructive',
};

/** Returns whether the user may do `action` now. A cancelled project is read-only. */
export function isActionAllowed(
  record: Reviewable,
  action: Reviewable['allowedActions'][number],
): boolean {
  return (
    record.projectStage !== 'cancelled' &&
    record.allowedActions.includes(action)
  );
}

export function canDecide(record: Reviewable): boolean {
  return record.state === 'submitted' && isActionAllowed(record, 'review');
}

export function isEditableDraft(record: Reviewable): boolean {
  return record.state === 'draft' && isActionAllowed(record, 'edit');
}

/** Returns the highest approved version. `versions` are ordered newest first. */
export function findCurrentVersion<Version extends Reviewable>(
  versions: readonly Version[],
): Version | undefined {
  return versions.find(version => version.state === 'approved');
}

/** Returns the version before `record` if it was rejected and `record` is not decided yet. */
export function findPreviousRejection(
  record: Reviewable,
  versions: readonly Reviewable[] = [],
): Reviewable | undefined {
  const previous = versions.find(({ version }) => version < record.version);
  return record.reviewedAt === null && previous?.state === 'rejected'
    ? previous
    : undefined;
}
