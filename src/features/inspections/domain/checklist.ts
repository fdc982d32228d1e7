import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { QueuedBody } from '../../../shared/infrastructure/sync/queuedBodies';
import type { Photo } from '../../../shared/media/photo';
import type { Annotation } from './annotations';

export type ChecklistTemplate = Schemas['ChecklistTemplate'];
export type ItemResult = Schemas['InspectionResult']['result'];
export type InspectionBody = QueuedBody<'inspection'>;

export interface Answer {
  itemId: string;
  text: string;
  weight: number;
  isCritical: boolean;
  result: ItemResult | null;
  note: string;
  photo: Photo | null;
  annotation: Annotation | null;
}

export interface InspectionDraft extends Omit<InspectionBody, 'results'> {
  id: string;
  answers: Answer[];
}

const BLANK_ANSWER = {
  isCritical: false,
  result: null,
  note: '',
  photo: null,
  annotation: null,
};

/** A project has one unfinished inspection on each phone. */
export function getDraftKey(projectId: string): string {
  return `inspection/${projectId}`;
}

export function createDraft(
  fields: Pick<InspectionDraft, 'id' | 'projectId' | 'stageId' | 'requestId'>,
  template: ChecklistTemplate,
): InspectionDraft {
  return {
    ...fields,
    templateId: template.id,
    templateName: template.name,
    templateUpdatedAt: template.updatedAt,
    answers: template.items.map(({ id: itemId, ...item }) => ({
      ...BLANK_ANSWER,
      ...item,
      itemId,
    })),
  };
}

export function convertBodyToDraft(
  id: string,
  { results, ...fields }: InspectionBody,
): InspectionDraft {
  const answers = results.map(result => ({ ...BLANK_ANSWER, ...result }));
  return { ...fields, id, answers };
}

/** A failure is complete only with its photo and note. */
export function isAnswerComplete({ result, photo, note }: Answer): boolean {
  return result === 'fail' ? Boolean(photo && note.trim()) : result !== null;
}

/** Drops the evidence of items whose answer was changed from `fail`. */
export function convertDraftToBody({
  id: _id,
  answers,
  ...fields
}: InspectionDraft): InspectionBody {
  const results = answers.map(
    ({ result, note, photo, annotation, ...item }) => {
      if (result === null) {
        throw new Error(`itemId=${item.itemId} has no result.`);
      }
      return result === 'fail'
        ? { ...item, result, note: note.trim(), photo, annotation }
        : { ...item, result };
    },
  );
  return { ...fields, results };
}
