import { z } from 'zod';
import { parseDecimal } from '../../../shared/domain/decimals';
import {
  createDecimalSchema,
  createIntegerSchema,
  describeIssue,
  getDecimalError,
  nameSchema,
} from '../../../shared/forms/fieldSchemas';
import {
  amountSchema,
  entrySchema,
  photosSchema,
} from '../../../shared/money/schemas';

export const PAYMENT_KINDS = ['payment', 'deposit', 'refund'] as const;
export const PAYMENT_METHODS = [
  'bank_transfer',
  'wechat',
  'alipay',
  'cash',
  'card',
  'other',
] as const;
export const TRIGGERS = ['date', 'stage_start', 'stage_completion'] as const;

const MAX_DAY_COUNT = 1000;
const DAY_LIMITS = { decimalCount: 0, min: '0', max: String(MAX_DAY_COUNT) };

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

export const paymentSchema = entrySchema.extend({
  kind: z.enum(PAYMENT_KINDS),
  paidOn: z.string(),
  method: z.enum(PAYMENT_METHODS),
});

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
export const scheduleItemSchema = z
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
