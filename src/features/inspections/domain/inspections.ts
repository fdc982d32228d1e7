import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { LocalWrite } from '../../../shared/infrastructure/sync/localWrites';
import type { Tone } from '../../../shared/ui/theme/tones';
import { calculateScore, hasCriticalFailure } from './scores';

export type Inspection = Schemas['Inspection'];
export type InspectionRequest = Schemas['InspectionRequest'];
export type Defect = Schemas['Defect'];

/** What is known of an inspection both on the server and in the sync queue. */
export type InspectionOverview = Pick<
  Schemas['InspectionSummary'],
  | 'id'
  | 'projectId'
  | 'templateName'
  | 'at'
  | 'score'
  | 'hasCriticalFailure'
  | 'failureCount'
  | 'voidedAt'
> &
  Partial<Pick<Schemas['InspectionSummary'], 'project' | 'inspector'>>;

export const OUTCOME_TONES = {
  passed: 'success',
  hasDefects: 'warning',
  notPassed: 'destructive',
  notScored: 'neutral',
  voided: 'neutral',
} as const satisfies Record<string, Tone>;

export const DEFECT_STATE_TONES = {
  open: 'destructive',
  fixed: 'warning',
  verified: 'success',
  voided: 'neutral',
} as const satisfies Record<Defect['state'], Tone>;

export function getOutcome(
  inspection: InspectionOverview,
): keyof typeof OUTCOME_TONES {
  if (inspection.voidedAt) {
    return 'voided';
  }
  if (inspection.hasCriticalFailure) {
    return 'notPassed';
  }
  if (inspection.failureCount > 0) {
    return 'hasDefects';
  }
  return inspection.score === null ? 'notScored' : 'passed';
}

export function createLocalOverview({
  id,
  body,
  capturedAt,
}: LocalWrite<'inspection'>): InspectionOverview {
  const failures = body.results.filter(item => item.result === 'fail');
  return {
    id,
    projectId: body.projectId,
    templateName: body.templateName,
    at: capturedAt,
    score: calculateScore(body.results),
    hasCriticalFailure: hasCriticalFailure(body.results),
    failureCount: failures.length,
    voidedAt: null,
  };
}

export function isUnresolved({ state }: Pick<Defect, 'state'>): boolean {
  return state === 'open' || state === 'fixed';
}
