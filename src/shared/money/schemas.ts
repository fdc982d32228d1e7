import { z } from 'zod';
import {
  createDecimalSchema,
  createTextSchema,
  MAX_LINE_NOTE_LENGTH,
  MONEY_LIMITS,
} from '../forms/fieldSchemas';
import type { Photo } from '../media/photo';

export const MAX_AGREEMENT_PHOTO_COUNT = 30;

export const amountSchema = createDecimalSchema({
  ...MONEY_LIMITS,
  min: '0.01',
});
export const photosSchema = z.array(z.custom<Photo>());

/** The fields that a payment and a cost share. */
export const entrySchema = z.object({
  amount: amountSchema,
  note: createTextSchema(MAX_LINE_NOTE_LENGTH),
  photos: photosSchema,
});
