import { z } from 'zod';
import { addDaysToDate } from '../../../shared/domain/dates';
import {
  createIntegerSchema,
  createTextSchema,
  describeIssue,
  MAX_LINE_NOTE_LENGTH,
  nameSchema,
  noteSchema,
  selectionSchema,
} from '../../../shared/forms/fieldSchemas';
import { isPhoto, type Photo } from '../../../shared/media/photo';
import type { Stage } from './stage';

const MAX_DELAY_DAYS = 365;
const NEW_STAGE_DAYS = 5;

export const MAX_SITE_LOG_PHOTOS = 30;
export const DELAY_CAUSES = [
  'materials',
  'customer',
  'rework',
  'crew',
  'weather',
  'building',
] as const;

export const planSchema = z.object({
  templateId: selectionSchema,
  startDate: selectionSchema,
});

export const stageSchema = z.object({
  name: nameSchema,
  plannedStart: selectionSchema,
  plannedEnd: selectionSchema,
});

export const startSchema = z.object({ actualStart: selectionSchema });

export const percentSchema = z.object({ percent: createIntegerSchema(0, 100) });

export const completionSchema = z.object({ actualEnd: selectionSchema });

export const delaySchema = z.object({
  days: createIntegerSchema(1, MAX_DELAY_DAYS),
  reason: createTextSchema(MAX_LINE_NOTE_LENGTH).min(
    1,
    describeIssue('required'),
  ),
  shiftsLaterStages: z.boolean(),
});

export const siteLogSchema = z
  .object({
    id: z.string(),
    text: noteSchema,
    roomName: z.string(),
    photos: z.array(z.custom<Photo>(isPhoto)),
  })
  .refine(({ text, photos }) => text !== '' || photos.length > 0, {
    path: ['text'],
    ...describeIssue('site_log_empty'),
  });

/** A new stage follows the last one, and does not start in the past. */
export function getNewStageValues(
  stages: readonly Stage[],
  today: string,
): z.input<typeof stageSchema> {
  const lastStage = stages[stages.length - 1];
  const dayAfterLastStage = lastStage
    ? addDaysToDate(lastStage.actualEnd ?? lastStage.plannedEnd, 1)
    : today;
  const plannedStart = dayAfterLastStage > today ? dayAfterLastStage : today;
  return {
    name: '',
    plannedStart,
    plannedEnd: addDaysToDate(plannedStart, NEW_STAGE_DAYS - 1),
  };
}
