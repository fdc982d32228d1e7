import Big from 'big.js';
import { z } from 'zod';
import { parseDecimal, sumDecimals } from '../../../shared/domain/decimals';
import {
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  describeIssue,
  getDecimalError,
  MAX_LINE_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MONEY_LIMITS,
  nameSchema,
  QUANTITY_LIMITS,
  requiredNoteSchema,
} from '../../../shared/forms/fieldSchemas';
import type { Photo } from '../../../shared/media/photo';
import { MAX_UNIT_LENGTH } from '../../../shared/pickers/prices/FormUnitField';
import type { ChangeLine } from './types';

export const PAYMENT_KINDS = ['payment', 'deposit', 'refund'] as const;
export const PAYMENT_METHODS = [
  'bank_transfer',
  'wechat',
  'alipay',
  'cash',
  'card',
  'other',
] as const;
export const COST_KINDS = ['material', 'labour', 'other'] as const;
export const TRIGGERS = ['date', 'stage_start', 'stage_completion'] as const;
export const LINE_DIRECTIONS = ['addition', 'removal'] as const;
export const MAX_AGREEMENT_PHOTO_COUNT = 30;
export const MAX_SCHEDULE_ITEM_COUNT = 12;

const MAX_DAY_COUNT = 1000;
const MAX_ADDED_DAY_COUNT = 365;
const MAX_LINE_COUNT = 200;
const DAY_LIMITS = { decimalCount: 0, min: '0', max: String(MAX_DAY_COUNT) };

const amountSchema = createDecimalSchema({ ...MONEY_LIMITS, min: '0.01' });
const photosSchema = z.array(z.custom<Photo>());
const entryNoteSchema = createTextSchema(MAX_LINE_NOTE_LENGTH);

export const durationSchema = createIntegerSchema(1, MAX_DAY_COUNT);

export const contractSchema = z.object({
  signingDate: z.string(),
  durationDays: durationSchema,
  amount: z.string(),
  photos: photosSchema,
});

export const existingContractSchema = contractSchema.extend({
  amount: amountSchema,
  photos: photosSchema.min(1, describeIssue('required')),
});

export const paymentSchema = z.object({
  kind: z.enum(PAYMENT_KINDS),
  amount: amountSchema,
  paidOn: z.string(),
  method: z.enum(PAYMENT_METHODS),
  note: entryNoteSchema,
  photos: photosSchema,
});

export const costSchema = z.object({
  kind: z.enum(COST_KINDS),
  amount: amountSchema,
  incurredOn: z.string(),
  category: nameSchema,
  payee: nameSchema,
  note: entryNoteSchema,
  photos: photosSchema,
});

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

export function createRevisionSchema(contractQty: string) {
  return z.object({
    newQty: createDecimalSchema(QUANTITY_LIMITS).refine(
      qty => !new Big(qty).eq(contractQty),
      describeIssue('quantity_unchanged'),
    ),
  });
}

export const triggerSchema = z
  .object({
    trigger: z.enum(TRIGGERS),
    triggerDate: z.string(),
    stageId: z.string().nullable(),
  })
  .refine(({ trigger, stageId }) => trigger === 'date' || stageId !== null, {
    path: ['stageId'],
    ...describeIssue('required'),
  });

/** Only the field that the trigger uses is validated, because the other is hidden. */
const scheduleItemSchema = z
  .object({
    name: nameSchema,
    percentage: createDecimalSchema({
      decimalCount: 2,
      min: '0.01',
      max: '100',
    }),
    trigger: z.enum(TRIGGERS),
    daysAfterSigning: z.string(),
    stageName: z.string(),
  })
  .refine(({ trigger, stageName }) => trigger === 'date' || stageName !== '', {
    path: ['stageName'],
    ...describeIssue('required'),
  })
  .transform((item, context) => {
    if (item.trigger !== 'date') {
      return { ...item, daysAfterSigning: 0 };
    }
    const message = getDecimalError(item.daysAfterSigning, DAY_LIMITS);
    if (message) {
      context.addIssue({ code: 'custom', message, path: ['daysAfterSigning'] });
    }
    return {
      ...item,
      stageName: '',
      daysAfterSigning: Number(parseDecimal(item.daysAfterSigning)),
    };
  });

export const scheduleSchema = z.object({ items: z.array(scheduleItemSchema) });

/** Sums the typed percentages, leaving out those that are not numbers yet. */
export function sumPercentages(items: readonly { percentage: string }[]): Big {
  return sumDecimals(items.map(item => parseDecimal(item.percentage) ?? 0));
}
