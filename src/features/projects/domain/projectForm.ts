import { z } from 'zod';
import type { Project } from '../../../shared/domain/projects';
import {
  createOptionalDecimalSchema,
  MONEY_LIMITS,
  nameSchema,
} from '../../../shared/forms/fieldSchemas';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export const projectSchema = z.object({
  name: nameSchema,
  designerId: z.string().nullable(),
  pmId: z.string().nullable(),
  contractAmount: createOptionalDecimalSchema(MONEY_LIMITS),
});

export type ProjectFormValues = z.input<typeof projectSchema>;
export type ProjectFormOutput = z.output<typeof projectSchema>;

export function getProjectFormValues({
  name,
  designerId,
  pmId,
  contractAmount,
}: Project): ProjectFormValues {
  return { name, designerId, pmId, contractAmount: contractAmount ?? '' };
}

export function getConversionValues(
  customer: Schemas['Customer'],
): ProjectFormValues {
  return {
    name: customer.address || customer.name,
    designerId: null,
    pmId: null,
    contractAmount: '',
  };
}
