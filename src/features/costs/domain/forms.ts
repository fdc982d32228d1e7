import { z } from 'zod';
import { nameSchema } from '../../../shared/forms/fieldSchemas';
import { entrySchema } from '../../../shared/money/schemas';

export const COST_KINDS = ['material', 'labour', 'other'] as const;

export const costSchema = entrySchema.extend({
  kind: z.enum(COST_KINDS),
  incurredOn: z.string(),
  category: nameSchema,
  payee: nameSchema,
});
