import Big from 'big.js';
import {
  calculateLineAmount,
  calculateTotals,
} from '../../../shared/domain/budgets';
import { roundToHundredths } from '../../../shared/domain/decimals';
import {
  calculateBaseQuantity,
  calculateOrderQuantity,
} from '../../../shared/domain/quantities';
import type { Budget, BudgetLine, Property } from './budget';

// These repeat the server's calculation for edits that it has not received yet.

/** A formula whose room is gone becomes manual and keeps its last quantity. */
export function recalculateLine(
  line: BudgetLine,
  property: Property,
): BudgetLine {
  const { formula } = line;
  if (!formula) {
    return {
      ...line,
      baseQty: null,
      amount: calculateLineAmount(line.qty, line.unitPrice),
    };
  }
  const rooms = property.rooms.filter(
    room => !formula.roomId || room.id === formula.roomId,
  );
  if (formula.roomId && rooms.length === 0) {
    return recalculateLine(
      {
        ...line,
        qtyMode: 'manual',
        formula: null,
        roomId: null,
        isRoomDeleted: true,
      },
      property,
    );
  }
  const baseQty = calculateBaseQuantity(formula.kind, rooms, {
    heightM: formula.heightM,
    propertyAreaM2: property.propertyAreaM2,
  });
  const qty = calculateOrderQuantity(
    baseQty,
    line.wastageRate,
    line.coveragePerUnit,
  );
  return {
    ...line,
    baseQty,
    qty,
    amount: calculateLineAmount(qty, line.unitPrice),
  };
}

/** A discount above the new total is lowered to it. */
export function recalculateTotals(draft: Budget): Budget {
  const feeRate = draft.feeRateOverride ?? draft.companyFeeRate;
  const taxRate = draft.taxRateOverride ?? draft.companyTaxRate;
  const totals = calculateTotals(
    draft.lines.map(line => line.amount),
    feeRate,
    taxRate,
  );
  const discount = new Big(draft.discount).gt(totals.total)
    ? totals.total
    : draft.discount;
  return {
    ...draft,
    ...totals,
    feeRate,
    taxRate,
    discount,
    amountPayable: roundToHundredths(new Big(totals.total).minus(discount)),
    lineCount: draft.lines.length,
  };
}
