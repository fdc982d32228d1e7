import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  describeIssue,
  MAX_LINE_NOTE_LENGTH,
} from '../../../shared/forms/fieldSchemas';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type ChecklistTemplate = Schemas['ChecklistTemplate'];
export type ChecklistItem = Schemas['ChecklistItem'];

export const checklistItemSchema = z.object({
  text: createTextSchema(MAX_LINE_NOTE_LENGTH).min(
    1,
    describeIssue('required'),
  ),
  weight: createIntegerSchema(1, 100),
  isCritical: z.boolean(),
});

export function countCriticalItems(items: readonly ChecklistItem[]): number {
  return items.filter(item => item.isCritical).length;
}
