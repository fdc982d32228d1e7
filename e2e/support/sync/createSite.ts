import { randomUUID } from 'node:crypto';
import { createRandomPhone, unwrap, type Member } from '../api';
import { createMeasurement } from '../measurements';

export function createCustomer({ api }: Member, name: string) {
  const body = { id: randomUUID(), name, phone: createRandomPhone() };
  return unwrap(api.POST('/customers', { body }));
}

/** Creates a measured customer and their project, whose only stage, Tiling, has started. */
export async function createSite(
  admin: Member,
  manager: Member,
  name = 'Riverside 12-1803',
) {
  const { api } = admin;
  const customer = await createCustomer(admin, 'Sun Hao');
  const customerId = customer.id;
  const measurement = await createMeasurement(admin, customerId);
  const project = await unwrap(
    api.POST('/projects', {
      body: { id: randomUUID(), customerId, name, pmId: manager.user.id },
    }),
  );
  const today = new Date().toISOString().slice(0, 10);
  const stageId = randomUUID();
  await unwrap(
    api.POST('/stages', {
      body: {
        id: stageId,
        projectId: project.id,
        name: 'Tiling',
        plannedStart: today,
        plannedEnd: today,
      },
    }),
  );
  await unwrap(
    api.POST('/stages/{stage_id}/start', {
      params: { path: { stage_id: stageId } },
      body: {},
    }),
  );
  return { customer, measurement, project, stageId };
}

export type Site = Awaited<ReturnType<typeof createSite>>;
