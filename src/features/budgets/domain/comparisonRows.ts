import Big from 'big.js';
import { calculateLineAmount } from '../../../shared/domain/budgets';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { BudgetLine } from './budget';

export type Comparison = Schemas['BudgetComparison'];
export type ComparisonView = 'changes' | 'prices';

/** `difference` is the row's effect on the subtotal, against the previous version or the price list. */
export type ComparisonRow = { line: BudgetLine; difference: Big | null } & (
  | { type: 'added' | 'removed' | 'unlisted' }
  | { type: 'changed'; previous: BudgetLine }
  | { type: 'repriced'; listPrice: string }
);

export function createChangeRows({ changes }: Comparison): ComparisonRow[] {
  return changes.flatMap(({ previous, current }): ComparisonRow[] => {
    const difference = new Big(current?.amount ?? 0).minus(
      previous?.amount ?? 0,
    );
    if (previous && current) {
      return [{ type: 'changed', line: current, previous, difference }];
    }
    const line = current ?? previous;
    return line
      ? [{ type: current ? 'added' : 'removed', line, difference }]
      : [];
  });
}

export function createPriceRows({
  priceDifferences,
  unlistedLines,
}: Comparison): ComparisonRow[] {
  return [
    ...priceDifferences.map(({ line, listPrice }): ComparisonRow => {
      const difference = new Big(line.amount).minus(
        calculateLineAmount(line.qty, listPrice),
      );
      return { type: 'repriced', line, listPrice, difference };
    }),
    ...unlistedLines.map(
      (line): ComparisonRow => ({ type: 'unlisted', line, difference: null }),
    ),
  ];
}
