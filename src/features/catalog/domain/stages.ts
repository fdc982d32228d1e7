import { z } from 'zod';
import {
  createIntegerSchema,
  nameSchema,
} from '../../../shared/forms/fieldSchemas';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type StageTemplate = Schemas['StageTemplate'];
/** `id` identifies the stage only while it is edited. */
export type EditedStage = Schemas['StageTemplateItem'] & { id: string };

export const stageSchema = z.object({
  name: nameSchema,
  durationDays: createIntegerSchema(1, 365),
});

export function sumDurations(
  stages: readonly Schemas['StageTemplateItem'][],
): number {
  return stages.reduce((sum, { durationDays }) => sum + durationDays, 0);
}
