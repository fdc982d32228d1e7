import { randomUUID } from 'node:crypto';
import { addMember, createCompany, unwrap, uploadPhoto } from './api';
import { createProject } from './projectRecords';

export const PROJECT_NAME = 'Riverside 12-1803';
export const CHECKLIST_NAME = 'Wall check';
export const ITEM_TEXTS = ['No hollow tiles', 'Plumb', 'Flat'];

/** Creates a project with its team and a checklist of three items of weight 1. */
export async function createSite({ isFirstItemCritical = false } = {}) {
  const admin = await createCompany();
  const [manager, inspector] = await Promise.all([
    addMember(admin, ['pm'], 'Deng Kai'),
    addMember(admin, ['inspector'], 'Fan Wei'),
  ]);
  const project = await createProject(admin, { pmId: manager.user.id });
  const items = ITEM_TEXTS.map((text, index) => ({
    id: randomUUID(),
    text,
    weight: 1,
    isCritical: isFirstItemCritical && index === 0,
  }));
  const template = await unwrap(
    admin.api.POST('/checklist-templates', {
      body: { id: randomUUID(), name: CHECKLIST_NAME, items },
    }),
  );
  return { admin, manager, inspector, projectId: project.id, template };
}

export type Site = Awaited<ReturnType<typeof createSite>>;

/** Submits an inspection whose first item fails, and returns the id of its defect. */
export async function createDefect(
  { inspector, projectId, template }: Site,
  capturedAt?: string,
): Promise<string> {
  const { key: photo } = await uploadPhoto(inspector);
  const results = template.items.map(({ id: itemId, ...item }, index) =>
    index === 0
      ? { ...item, itemId, result: 'fail' as const, note: 'Hollow', photo }
      : { ...item, itemId, result: 'pass' as const },
  );
  const { defects } = await unwrap(
    inspector.api.POST('/inspections', {
      body: {
        id: randomUUID(),
        projectId,
        templateId: template.id,
        templateName: template.name,
        results,
        capturedAt,
      },
    }),
  );
  return defects[0].id;
}

export async function listDefects({ admin, projectId }: Site) {
  const params = { query: { projectId } };
  return (await unwrap(admin.api.GET('/defects', { params }))).items;
}

/** Requests an inspection of the whole project from any inspector. */
export function createRequest({ manager, projectId }: Site) {
  const body = { id: randomUUID(), projectId, dueDate: '2030-03-01' };
  return unwrap(manager.api.POST('/inspection-requests', { body }));
}
