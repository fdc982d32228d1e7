import { z } from 'zod';
import { formatDecimal } from '../../../shared/domain/decimals';
import {
  createOptionalDecimalSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
  phoneSchema,
} from '../../../shared/forms/fieldSchemas';
import { CUSTOMER_SOURCES, type Customer } from './customer';

export const customerSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  address: createTextSchema(MAX_NAME_LENGTH),
  areaM2: createOptionalDecimalSchema({
    decimalCount: 2,
    min: '0.01',
    max: '100000',
  }),
  source: z.enum(CUSTOMER_SOURCES),
  budgetRange: createTextSchema(MAX_NAME_LENGTH),
  notes: noteSchema,
});

export function getCustomerFormValues(
  customer?: Customer,
): z.input<typeof customerSchema> {
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    areaM2: customer?.areaM2 ? formatDecimal(customer.areaM2) : '',
    source: customer?.source ?? 'other',
    budgetRange: customer?.budgetRange ?? '',
    notes: customer?.notes ?? '',
  };
}
