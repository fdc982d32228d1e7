import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { unwrap } from './api';
import { openProject, pressButtons } from './browser/projects';
import type { Scenario } from './browser/scenarios';
import {
  approveBudget,
  createDraft,
  createLine,
  createMeasuredProject,
  submitBudget,
} from './budgets';
import { recordCost, recordPayment, signContract } from './contracts';

/** Projects of the demo company. */
export const RUNNING_JOB = 'Riverside 12-1803';
export const EARLY_JOB = 'Lakeview 2-601';

const LONG_NAME = '全屋定制实木衣柜及嵌入式酒柜 Bespoke solid oak wardrobes';

/** Opens the project's ledger at `sectionName`, and presses each of `buttonNames`. */
export function openLedger(
  projectName: string,
  sectionName = 'Instalments',
  ...buttonNames: string[]
) {
  return async (page: Page) => {
    await openProject(page, projectName);
    await pressButtons(page, 'Contract amount');
    await page.getByRole('tab', { name: sectionName }).click();
    await pressButtons(page, ...buttonNames);
  };
}

/** Returns a factory of scenarios that start in one section of the project's ledger. */
export function defineLedgerSection(
  projectName: string,
  sectionName = 'Instalments',
) {
  return (
    name: string,
    signInAs: Scenario['signInAs'],
    ...buttonNames: string[]
  ): Scenario => ({
    name,
    signInAs,
    steps: openLedger(projectName, sectionName, ...buttonNames),
  });
}

/** Creates a project named PROJECT_NAME with an approved budget of almost ¥10 million. */
async function createLargeBudget() {
  const { admin, reviewer, project } = await createMeasuredProject();
  const { id } = await createDraft(admin, project.id, [
    createLine({ qty: '74321.5' }),
  ]);
  await submitBudget(admin, id);
  await approveBudget(reviewer, id);
  return { admin, reviewer, project };
}

export async function createLargeJob() {
  return (await createLargeBudget()).admin;
}

export async function createLargeSignedJob() {
  const { admin, project } = await createLargeBudget();
  await signContract(admin, project.id);
  await recordPayment(admin, project.id, {
    amount: '4999999.99',
    note: LONG_NAME,
  });
  await recordCost(admin, project.id, {
    amount: '9999999.99',
    payee: LONG_NAME,
  });
  return admin;
}

export async function createJobWithChangeOrder(
  status: 'draft' | 'approved' | 'rejected',
) {
  const { admin, reviewer, project } = await createLargeBudget();
  await signContract(admin, project.id);
  const line = {
    id: randomUUID(),
    name: LONG_NAME,
    unit: 'm²',
    qty: '1250.125',
    unitPrice: '6800',
  };
  const body = {
    id: randomUUID(),
    projectId: project.id,
    reason: 'The customer orders built-in furniture for every floor.',
    addedDays: 45,
    lines: [line],
  };
  await unwrap(admin.api.POST('/change-orders', { body }));
  if (status !== 'draft') {
    const params = { path: { change_order_id: body.id } };
    const decision = status === 'approved' ? 'approve' : 'reject';
    await unwrap(
      admin.api.POST('/change-orders/{change_order_id}/submit', { params }),
    );
    await unwrap(
      reviewer.api.POST(`/change-orders/{change_order_id}/${decision}`, {
        params,
        body: { comment: 'Check the area against the drawings.' },
      }),
    );
  }
  return admin;
}
