import { screen } from '@testing-library/react-native';
import { createCompany, unwrap, type Member } from './api';
import {
  approveBudget,
  createDraft,
  createLine,
  submitBudget,
} from './budgets';
import { signContract } from './contracts';
import { pressText } from './interactions';
import { createProject } from './projectRecords';
import { openProject } from './projects';
import { renderApp } from './renderApp';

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

export async function openLedger(member: Member, projectName: string) {
  const app = await renderApp({ member });
  await openProject(projectName);
  await pressText('Contract amount');
  await screen.findByText('Contract and payments');
  return app;
}

export async function openSignedLedger() {
  const { admin, project } = await createApprovedJob();
  await signContract(admin, project.id);
  return { admin, project, ...(await openLedger(admin, project.name)) };
}
