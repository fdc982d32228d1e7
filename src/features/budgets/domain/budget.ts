import Big from 'big.js';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Budget = Schemas['Budget'];
export type BudgetSummary = Schemas['BudgetSummary'];
export type BudgetLine = Schemas['BudgetLine'];
export type Room = Budget['rooms'][number];
export type Adjustments = Pick<
  Budget,
  'feeRateOverride' | 'taxRateOverride' | 'discount'
>;

/** What formulas are calculated from. */
export type Property = Pick<Budget, 'rooms' | 'propertyAreaM2'>;

export const MAX_BUDGET_LINES = 2000;

export function hasDiscount(budget: BudgetSummary): boolean {
  return new Big(budget.discount).gt(0);
}
