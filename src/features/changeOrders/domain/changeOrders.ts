import Big from 'big.js';
import { v4 as createUuid } from 'uuid';
import {
  calculateLineAmount,
  calculateTotals,
} from '../../../shared/domain/budgets';
import {
  roundToHundredths,
  sumDecimals,
} from '../../../shared/domain/decimals';
import { isNegative } from '../../../shared/money/amounts';
import type { PriceItem } from '../../../shared/queries/catalog';
import type { ChangeLine, ChangeOrder, ContractSummary } from './types';

export type ChangeTotals = Pick<
  ChangeOrder,
  'subtotal' | 'fee' | 'tax' | 'returnedDiscount' | 'amount'
>;

type ContractTerms = Pick<
  ContractSummary,
  'subtotal' | 'discount' | 'feeRate' | 'taxRate'
>;

export function createLineFromPriceItem({
  category,
  name,
  unit,
  unitPrice,
}: PriceItem): ChangeLine {
  return {
    id: createUuid(),
    contractLineId: null,
    groupName: '',
    category,
    name,
    unit,
    unitPrice,
    qty: '1',
  };
}

/** Prices `lines` at the contract's rates. Removals return their share of its discount. */
export function calculateChangeTotals(
  lines: readonly Pick<ChangeLine, 'qty' | 'unitPrice'>[],
  contract: ContractTerms,
): ChangeTotals {
  const amounts = lines.map(line =>
    calculateLineAmount(line.qty, line.unitPrice),
  );
  const { total, ...totals } = calculateTotals(
    amounts,
    contract.feeRate,
    contract.taxRate,
  );
  const returnedDiscount = calculateReturnedDiscount(amounts, contract);
  return {
    ...totals,
    returnedDiscount,
    amount: roundToHundredths(new Big(total).plus(returnedDiscount)),
  };
}

function calculateReturnedDiscount(
  amounts: readonly string[],
  { subtotal, discount }: ContractTerms,
): string {
  const removedAmount = sumDecimals(amounts.filter(isNegative)).abs();
  return roundToHundredths(
    removedAmount.gte(subtotal)
      ? discount
      : removedAmount.times(discount).div(subtotal),
  );
}
