import Big from 'big.js';
import { z } from 'zod';
import {
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  describeIssue,
  MAX_NAME_LENGTH,
  MONEY_LIMITS,
  nameSchema,
  QUANTITY_LIMITS,
  requiredNoteSchema,
} from '../../../shared/forms/fieldSchemas';
import { MAX_UNIT_LENGTH } from '../../../shared/pickers/prices/FormUnitField';
import type { ChangeLine } from './types';

export const LINE_DIRECTIONS = ['addition', 'removal'] as const;
const MAX_ADDED_DAY_COUNT = 365;
const MAX_LINE_COUNT = 200;

export const changeOrderSchema = z.object({
  reason: requiredNoteSchema,
  addedDays: createIntegerSchema(0, MAX_ADDED_DAY_COUNT),
  lines: z
    .array(z.custom<ChangeLine>())
    .max(MAX_LINE_COUNT, describeIssue('too_many_items', MAX_LINE_COUNT)),
});

export const freeLineSchema = z.object({
  direction: z.enum(LINE_DIRECTIONS),
  name: nameSchema,
  category: createTextSchema(MAX_NAME_LENGTH),
  unit: createTextSchema(MAX_UNIT_LENGTH).min(1, describeIssue('required')),
  qty: createDecimalSchema({ ...QUANTITY_LIMITS, min: '0.001' }),
  unitPrice: createDecimalSchema(MONEY_LIMITS),
});

/** Returns `qty`, negated for removed work. */
export function applyDirection(
  qty: string,
  direction: (typeof LINE_DIRECTIONS)[number],
): string {
  return direction === 'removal' ? `-${qty}` : qty;
}

export const freeLinePricingSchema = freeLineSchema
  .pick({ direction: true, qty: true, unitPrice: true })
  .transform(({ direction, qty, unitPrice }) => ({
    qty: applyDirection(qty, direction),
    unitPrice,
  }));

export function createRevisionSchema(contractQty: string) {
  return z.object({
    newQty: createDecimalSchema(QUANTITY_LIMITS).refine(
      qty => !new Big(qty).eq(contractQty),
      describeIssue('quantity_unchanged'),
    ),
  });
}
