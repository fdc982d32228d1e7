import Big from 'big.js';
import { z } from 'zod';
import { formatDecimal } from '../../../shared/domain/decimals';
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  createTextSchema,
  describeIssue,
  MAX_LINE_NOTE_LENGTH,
  MONEY_LIMITS,
  nameSchema,
} from '../../../shared/forms/fieldSchemas';
import { MAX_UNIT_LENGTH } from '../../../shared/pickers/prices/FormUnitField';
import type { PriceItem } from '../../../shared/queries/catalog';

export const priceItemSchema = z.object({
  name: nameSchema,
  category: nameSchema,
  unit: createTextSchema(MAX_UNIT_LENGTH).min(1, describeIssue('required')),
  unitPrice: createDecimalSchema(MONEY_LIMITS),
  note: createTextSchema(MAX_LINE_NOTE_LENGTH),
  // Typed as a percentage.
  wastageRate: createOptionalDecimalSchema({
    decimalCount: 2,
    min: '0',
    max: '100',
  }).transform(
    percentage => percentage && new Big(percentage).div(100).toFixed(),
  ),
  coveragePerUnit: createOptionalDecimalSchema({
    decimalCount: 3,
    min: '0.001',
    max: '100000',
  }),
});

export function getPriceItemFormValues(
  item?: PriceItem,
): z.input<typeof priceItemSchema> {
  return {
    name: item?.name ?? '',
    category: item?.category ?? '',
    unit: item?.unit ?? '',
    unitPrice: item?.unitPrice ?? '',
    note: item?.note ?? '',
    wastageRate: item?.wastageRate
      ? formatDecimal(new Big(item.wastageRate).times(100))
      : '',
    coveragePerUnit: item?.coveragePerUnit
      ? formatDecimal(item.coveragePerUnit)
      : '',
  };
}
