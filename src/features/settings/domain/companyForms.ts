import { z } from 'zod';
import {
  createIntegerSchema,
  describeIssue,
  nameSchema,
  noteSchema,
} from '../../../shared/forms/fieldSchemas';
import { optionalRateSchema } from '../../../shared/forms/rateSchemas';
import type { Photo } from '../../../shared/media/photo';

const warrantyYearsSchema = createIntegerSchema(1, 50);

const rateSchema = optionalRateSchema.pipe(z.string(describeIssue('required')));

export const profileSchema = z.object({
  name: nameSchema,
  timeZone: z.string(),
});

export const ratesSchema = z.object({
  feeRate: rateSchema,
  taxRate: rateSchema,
});

export const documentSettingsSchema = z.object({
  logo: z.custom<Photo | null>(),
  language: z.enum(['en', 'zh']),
  quotationTerms: noteSchema,
  warrantyYears: warrantyYearsSchema,
  waterproofingWarrantyYears: warrantyYearsSchema,
});
