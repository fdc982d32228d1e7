import { randomUUID } from 'node:crypto';
import { createCompany, unwrap, type Member } from './api';
import {
  approveBudget,
  createDraft,
  createLine,
  submitBudget,
} from './budgets';
import { createProject } from './projectRecords';

/**
 * Creates a company whose admin is also its only reviewer, and a project with an approved budget:
 * 100 m² of floor tiles at ¥100, which is ¥11,000.00 after the fee, tax and a ¥124 discount.
 */
export async function createApprovedJob() {
  const admin = await createCompany({ roles: ['reviewer'] });
  const project = await createProject(admin);
  const line = createLine({
    name: 'Floor tiles',
    unitPrice: '100',
    qty: '100',
  });
  const { id, updatedAt } = await createDraft(admin, project.id, [line]);
  await unwrap(
    admin.api.PATCH('/budgets/{budget_id}', {
      params: { path: { budget_id: id } },
      body: { updatedAt, discount: '124' },
    }),
  );
  await submitBudget(admin, id);
  await approveBudget(admin, id);
  return { admin, project };
}

export async function signContract({ api }: Member, projectId: string) {
  const id = randomUUID();
  await unwrap(
    api.POST('/contracts', {
      body: { id, projectId, signingDate: '2024-03-01', durationDays: 90 },
    }),
  );
  return unwrap(
    api.POST('/contracts/{contract_id}/sign', {
      params: { path: { contract_id: id } },
      body: {
        signature: [
          [
            [0.2, 0.5],
            [0.8, 0.5],
          ],
        ],
      },
    }),
  );
}
