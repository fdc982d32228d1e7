import { z } from 'zod';
import { formatDecimal } from '../../../shared/domain/decimals';
import {
  createDecimalSchema,
  createTextSchema,
  describeIssue,
  MAX_LINE_NOTE_LENGTH,
  MONEY_LIMITS,
  nameSchema,
} from '../../../shared/forms/fieldSchemas';
import {
  coverageSchema,
  formatPercentInput,
  optionalRateSchema,
} from '../../../shared/forms/rateSchemas';
import { MAX_UNIT_LENGTH } from '../../../shared/pickers/prices/FormUnitField';
import type { PriceItem } from '../../../shared/queries/catalog';

export const priceItemSchema = z.object({
  name: nameSchema,
  category: nameSchema,
  unit: createTextSchema(MAX_UNIT_LENGTH).min(1, describeIssue('required')),
  unitPrice: createDecimalSchema(MONEY_LIMITS),
  note: createTextSchema(MAX_LINE_NOTE_LENGTH),
  wastageRate: optionalRateSchema,
  coveragePerUnit: coverageSchema,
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
    wastageRate: formatPercentInput(item?.wastageRate ?? null),
    coveragePerUnit: item?.coveragePerUnit
      ? formatDecimal(item.coveragePerUnit)
      : '',
  };
}
