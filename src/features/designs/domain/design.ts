import { z } from 'zod';
import {
  describeIssue,
  nameSchema,
  noteSchema,
} from '../../../shared/forms/fieldSchemas';
import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Design = Schemas['Design'];
export type DesignSummary = Schemas['DesignSummary'];
export type DesignFile = Schemas['MediaFile'];

const MAX_FILE_COUNT = 50;

export const designSchema = z.object({
  title: nameSchema,
  note: noteSchema,
  files: z
    .array(z.custom<DesignFile>())
    .max(MAX_FILE_COUNT, describeIssue('too_many_items', MAX_FILE_COUNT))
    .transform(getFileKeys),
});

export function getDesignFormValues(design: Design | undefined) {
  return {
    title: design?.title ?? '',
    note: design?.note ?? '',
    files: design?.files ?? [],
  };
}

export function getFileKeys(files: readonly { key: string }[]): string[] {
  return files.map(file => file.key);
}

export function countRemainingFiles(files: readonly DesignFile[]): number {
  return MAX_FILE_COUNT - files.length;
}

export function isPdf(file: DesignFile): boolean {
  return file.mimeType === 'application/pdf';
}
