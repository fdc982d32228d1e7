import Big from 'big.js';
import { z } from 'zod';
import {
  createDecimalSchema,
  createIntegerSchema,
  nameSchema,
  noteSchema,
} from '../../../shared/forms/fieldSchemas';
import type { Photo } from '../../../shared/media/photo';

const warrantyYearsSchema = createIntegerSchema(1, 50);

/** Converts a typed percentage, such as `3.41`, to the API's rate. */
const percentageSchema = createDecimalSchema({
  decimalCount: 2,
  min: '0',
  max: '100',
}).transform(percentage => new Big(percentage).div(100).toFixed());

export function formatPercentageInput(rate: string): string {
  return new Big(rate).times(100).toFixed();
}

export const profileSchema = z.object({
  name: nameSchema,
  timeZone: z.string(),
});

export const ratesSchema = z.object({
  feeRate: percentageSchema,
  taxRate: percentageSchema,
});

export const documentSettingsSchema = z.object({
  logo: z.custom<Photo | null>(),
  language: z.enum(['en', 'zh']),
  quotationTerms: noteSchema,
  warrantyYears: warrantyYearsSchema,
  waterproofingWarrantyYears: warrantyYearsSchema,
});
