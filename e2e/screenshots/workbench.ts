import { createCompany } from '../support/api';
import { pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import {
  restartWithoutCache,
  suspendRequests,
} from '../support/browser/states';
import {
  createDraft,
  createLine,
  createMeasuredProject,
  rejectBudget,
  submitBudget,
} from '../support/budgets';
import { createCustomer } from '../support/customers';
import { getServerUrl } from '../support/startServer';

const ROLES = [
  'admin',
  'sales',
  'designer',
  'reviewer',
  'pm',
  'inspector',
] as const;

export const scenarios: Scenario[] = [
  ...ROLES.map(role => ({ name: role, signInAs: role })),
  { name: 'empty', signInAs: 'new-company' },
  {
    name: 'first-customer',
    async signInAs() {
      const admin = await createCompany();
      await createCustomer(admin);
      return admin;
    },
  },
  {
    name: 'revision',
    async signInAs() {
      const { designer, reviewer, project } = await createMeasuredProject();
      const budget = await createDraft(designer, project.id, [createLine()]);
      await submitBudget(designer, budget.id);
      await rejectBudget(reviewer, budget.id, 'Add the skirting');
      return designer;
    },
    steps: page => page.getByText('Revise budget v1').waitFor(),
  },
  {
    name: 'loading',
    signInAs: 'new-company',
    async steps(page) {
      await suspendRequests(page, /^\/workbench$/);
      await restartWithoutCache(page);
      await page.getByRole('button', { name: 'Reports' }).waitFor();
    },
  },
  {
    name: 'error',
    signInAs: 'new-company',
    async steps(page) {
      // Each language change refetches. A 4xx status is not retried, so the error returns at once.
      await page.route(`${getServerUrl()}/workbench`, route =>
        route.fulfill({
          status: 408,
          headers: { 'Access-Control-Allow-Origin': '*' },
        }),
      );
      await restartWithoutCache(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'quick-actions',
    signInAs: 'admin',
    steps: page => pressButtons(page, 'Quick actions'),
  },
  {
    name: 'choose-customer',
    signInAs: 'designer',
    steps: page => pressButtons(page, 'Measure a home'),
  },
  {
    name: 'choose-site',
    signInAs: 'pm',
    steps: page => pressButtons(page, 'Post a site log'),
  },
];
