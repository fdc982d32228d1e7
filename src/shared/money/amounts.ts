import Big from 'big.js';
import { formatMoney } from '../domain/decimals';

export function isNegative(amount: string | null): boolean {
  return amount !== null && new Big(amount).lt(0);
}

export function isPositive(amount: string | null): boolean {
  return amount !== null && new Big(amount).gt(0);
}

export function isZero(amount: string): boolean {
  return new Big(amount).eq(0);
}

export function formatUnsignedMoney(amount: string): string {
  return formatMoney(new Big(amount).abs());
}

/** Returns `part` as a percentage of `whole`, for a progress bar. */
export function calculatePercent(part: string, whole: string): number {
  if (!isPositive(whole)) {
    return isPositive(part) ? 100 : 0;
  }
  return new Big(part).times(100).div(whole).round(0, Big.roundDown).toNumber();
}
