import Big from 'big.js';
import { addDaysToDate } from '../../../shared/domain/dates';
import { roundToHundredths } from '../../../shared/domain/decimals';

const DEFECT_DUE_DAYS = 3;

interface WeightedResult {
  result: string | null;
  weight: number;
}

function sumWeights(items: readonly WeightedResult[], result: string): number {
  return items
    .filter(item => item.result === result)
    .reduce((sum, item) => sum + item.weight, 0);
}

/** Returns null if no item has passed or failed. */
export function calculateScore(
  items: readonly WeightedResult[],
): string | null {
  const passedWeight = sumWeights(items, 'pass');
  const applicableWeight = passedWeight + sumWeights(items, 'fail');
  return applicableWeight === 0
    ? null
    : roundToHundredths(new Big(100 * passedWeight).div(applicableWeight));
}

export function hasCriticalFailure(
  items: readonly { result: string | null; isCritical?: boolean }[],
): boolean {
  return items.some(item => item.isCritical && item.result === 'fail');
}

export function formatScore(score: string | null): string {
  return score ?? '—';
}

export function calculateDueDate(inspectionDate: string): string {
  return addDaysToDate(inspectionDate, DEFECT_DUE_DAYS);
}
