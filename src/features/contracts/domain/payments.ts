import Big from 'big.js';
import {
  roundToHundredths,
  sumDecimals,
} from '../../../shared/domain/decimals';
import { isNegative, isPositive } from '../../../shared/money/amounts';
import type { Ledger } from '../../../shared/money/types';
import { isInstalmentDue } from '../../../shared/queries/contracts';
import type { Payment } from './types';

export interface AmountSuggestion {
  reason: 'due' | 'nextInstalment' | 'outstanding' | 'refundDue';
  amount: string;
}

export function calculateDueAmount({
  instalments,
}: Pick<Ledger, 'instalments'>): string {
  return roundToHundredths(
    sumDecimals(
      instalments
        .filter(isInstalmentDue)
        .map(({ unpaidAmount }) => unpaidAmount),
    ),
  );
}

export function getDefaultPaymentKind({
  balance,
  contract,
}: Ledger): Payment['kind'] {
  if (isNegative(balance)) {
    return 'refund';
  }
  return contract?.state === 'signed' ? 'payment' : 'deposit';
}

/** Returns the distinct amounts that a payment of `kind` is likely to have. */
export function listAmountSuggestions(
  ledger: Ledger,
  kind: Payment['kind'],
): AmountSuggestion[] {
  const balance = ledger.balance ?? '0';
  const nextInstalment = ledger.instalments.find(({ unpaidAmount }) =>
    isPositive(unpaidAmount),
  );
  const candidates: AmountSuggestion[] =
    kind === 'refund'
      ? [{ reason: 'refundDue', amount: new Big(balance).neg().toFixed(2) }]
      : [
          { reason: 'due', amount: calculateDueAmount(ledger) },
          {
            reason: 'nextInstalment',
            amount: nextInstalment?.unpaidAmount ?? '0',
          },
          { reason: 'outstanding', amount: balance },
        ];
  return candidates.filter(
    ({ amount }, index) =>
      isPositive(amount) &&
      candidates.findIndex(other => other.amount === amount) === index,
  );
}
