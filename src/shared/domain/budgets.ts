import Big from 'big.js';
import { roundToHundredths, sumDecimals } from './decimals';

// Budget arithmetic. Change orders use it too, with negative quantities for removals.

export interface Totals {
  subtotal: string;
  fee: string;
  tax: string;
  total: string;
}

export function calculateLineAmount(qty: string, unitPrice: string): string {
  return roundToHundredths(new Big(qty).times(unitPrice));
}

/** Tax applies to the rounded fee, so that the total is the sum of the printed figures. */
export function calculateTotals(
  amounts: readonly string[],
  feeRate: string,
  taxRate: string,
): Totals {
  const subtotal = sumDecimals(amounts);
  const fee = roundToHundredths(subtotal.times(feeRate));
  const tax = roundToHundredths(subtotal.plus(fee).times(taxRate));
  return {
    subtotal: roundToHundredths(subtotal),
    fee,
    tax,
    total: roundToHundredths(subtotal.plus(fee).plus(tax)),
  };
}
