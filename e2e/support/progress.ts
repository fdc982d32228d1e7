import { randomUUID } from 'node:crypto';
import { addDaysToDate, getLocalDate } from '../../src/shared/domain/dates';
import {
  addMember,
  createCompany,
  unwrap,
  uploadPhoto,
  type Member,
} from './api';
import { createProject } from './projectRecords';

export const TODAY = getLocalDate(new Date(), 'Asia/Shanghai');

/** Creates a project with one five-day stage for each of `stageNames`, from today. */
export async function createJob(stageNames = ['Demolition', 'Tiling']) {
  const admin = await createCompany();
  const manager = await addMember(admin, ['pm']);
  const { id: projectId } = await createProject(admin, {
    pmId: manager.user.id,
  });
  const stageIds = stageNames.map(() => randomUUID());
  for (const [index, name] of stageNames.entries()) {
    const plannedStart = addDaysToDate(TODAY, index * 5);
    const plannedEnd = addDaysToDate(plannedStart, 4);
    await unwrap(
      manager.api.POST('/stages', {
        body: {
          id: stageIds[index],
          projectId,
          name,
          plannedStart,
          plannedEnd,
        },
      }),
    );
  }
  return { admin, manager, projectId, stageId: stageIds[0] };
}

export async function createStartedJob(stageNames?: string[]) {
  const job = await createJob(stageNames);
  await unwrap(
    job.manager.api.POST('/stages/{stage_id}/start', {
      params: { path: { stage_id: job.stageId } },
      body: {},
    }),
  );
  return job;
}

type Job = Awaited<ReturnType<typeof createJob>>;

export function completeFirstStage({ manager, stageId }: Job) {
  return unwrap(
    manager.api.POST('/stages/{stage_id}/complete', {
      params: { path: { stage_id: stageId } },
      body: { acceptsUnresolvedDefects: true },
    }),
  );
}

export async function listStages({ manager, projectId }: Job) {
  return (
    await unwrap(
      manager.api.GET('/stages', { params: { query: { projectId } } }),
    )
  ).items;
}

export async function createStageDefect({ admin, projectId, stageId }: Job) {
  const item = {
    id: randomUUID(),
    text: 'No hollow tiles',
    weight: 1,
    isCritical: false,
  };
  const template = await unwrap(
    admin.api.POST('/checklist-templates', {
      body: { id: randomUUID(), name: 'Tiling check', items: [item] },
    }),
  );
  const { id: itemId, ...itemFields } = item;
  const { key: photo } = await uploadPhoto(admin);
  await unwrap(
    admin.api.POST('/inspections', {
      body: {
        id: randomUUID(),
        projectId,
        stageId,
        templateId: template.id,
        templateName: template.name,
        results: [
          { ...itemFields, itemId, result: 'fail', note: 'By the door', photo },
        ],
      },
    }),
  );
}

/** Records a paper contract of ¥100,000 that was signed today. */
export async function recordSignedContract(admin: Member, projectId: string) {
  const { key } = await uploadPhoto(admin);
  await unwrap(
    admin.api.POST('/contracts/record-existing', {
      body: {
        id: randomUUID(),
        projectId,
        signingDate: TODAY,
        durationDays: 90,
        amount: '100000',
        photos: [key],
      },
    }),
  );
}
