import type { Page } from '@playwright/test';
import { createCompany, unwrap } from '../support/api';
import { pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { refuseRequests, suspendRequests } from '../support/browser/states';
import { createCustomer } from '../support/customers';
import { createProject } from '../support/projectRecords';

function openList(page: Page) {
  return page.getByRole('tab', { name: 'Customers' }).click();
}

async function openCustomer(
  page: Page,
  name: string,
  ...buttonNames: string[]
) {
  await openList(page);
  await page.getByPlaceholder('Search name').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^\\w* ?${name}`) })
    .click();
  await page.getByText('Timeline').waitFor();
  await pressButtons(page, ...buttonNames);
}

const CUSTOMER_PATH = /^\/customers\/[\w-]{36}$/;

/** Opens a customer who has no task, so that the app has not prefetched their record. */
async function openUncachedCustomer(page: Page) {
  await openList(page);
  await page.getByPlaceholder('Search name').fill('Ding Lan');
  await pressButtons(page, 'Ding Lan');
}

async function openVisitForm(page: Page) {
  await openCustomer(page, 'Wu Qian', 'Book visit', 'Designer');
  await page.getByRole('radio', { name: 'Zhao Yi' }).click();
}

async function createFirstCustomer() {
  const admin = await createCompany();
  await createCustomer(admin);
  return admin;
}

async function archiveCustomer() {
  const admin = await createCompany();
  const { customer } = await createProject(admin);
  const params = { path: { customer_id: customer.id } };
  await unwrap(admin.api.DELETE('/customers/{customer_id}', { params }));
  return admin;
}

export const scenarios: Scenario[] = [
  { name: 'list', signInAs: 'sales', steps: openList },
  { name: 'empty', signInAs: 'new-company', steps: openList },
  {
    name: 'no-results',
    signInAs: 'sales',
    async steps(page) {
      await openList(page);
      await page.getByPlaceholder('Search name').fill('zzz');
      await page.getByText('No results').waitFor();
    },
  },
  {
    name: 'form-errors',
    signInAs: 'sales',
    async steps(page) {
      await openList(page);
      await pressButtons(page, 'Add customer');
      await page.getByLabel('Phone', { exact: true }).fill('12345');
      await pressButtons(page, 'Save customer');
    },
  },
  {
    name: 'detail',
    signInAs: 'sales',
    steps: page => openCustomer(page, 'Wang Lei'),
  },
  {
    name: 'detail-masked-long-name',
    signInAs: 'designer',
    steps: page => openCustomer(page, 'Ouyang'),
  },
  {
    name: 'follow-up',
    signInAs: 'sales',
    async steps(page) {
      await openCustomer(page, 'Wang Lei', 'Follow-up');
      await page.getByRole('radio', { name: '3 days' }).click();
    },
  },
  {
    name: 'detail-new',
    signInAs: createFirstCustomer,
    steps: page => openCustomer(page, 'Wang Lei'),
  },
  {
    name: 'detail-with-project',
    signInAs: 'admin',
    steps: page => openCustomer(page, 'Sun Hao'),
  },
  {
    name: 'detail-lost',
    signInAs: 'sales',
    steps: page => openCustomer(page, 'He Bin'),
  },
  {
    name: 'detail-archived',
    signInAs: archiveCustomer,
    async steps(page) {
      await openList(page);
      await page.getByText('Archived').click();
      await pressButtons(page, 'Sun Hao');
    },
  },
  {
    name: 'status',
    signInAs: 'sales',
    steps: page => openCustomer(page, 'Chen Jing', 'Status'),
  },
  {
    name: 'lost-reason',
    signInAs: 'sales',
    async steps(page) {
      await openCustomer(page, 'Chen Jing', 'Status');
      await page.getByRole('radio', { name: 'Lost' }).click();
    },
  },
  {
    name: 'visit-owner',
    signInAs: 'sales',
    steps: page => openCustomer(page, 'Chen Jing', '10:30'),
  },
  {
    name: 'book-visit-overlap',
    signInAs: 'sales',
    async steps(page) {
      await openVisitForm(page);
      await page.getByRole('radio', { name: '1 visit' }).first().click();
    },
  },
  {
    name: 'book-visit',
    signInAs: 'sales',
    steps: openVisitForm,
  },
  {
    name: 'visit',
    signInAs: 'designer',
    steps: page => pressButtons(page, 'Measure for Chen Jing'),
  },
  {
    name: 'history',
    signInAs: 'admin',
    steps: page => openCustomer(page, 'Sun Hao', 'More actions', 'History'),
  },
  {
    name: 'reassignment',
    signInAs: 'admin',
    async steps(page) {
      await openList(page);
      await pressButtons(page, 'More actions', 'Reassign customers');
      await page.getByRole('checkbox').nth(1).click();
    },
  },
  {
    name: 'load-error',
    signInAs: 'sales',
    async steps(page) {
      await page.route('**/customers**', route => route.abort());
      await openList(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'loading',
    signInAs: 'sales',
    async steps(page) {
      await suspendRequests(page, CUSTOMER_PATH);
      await openUncachedCustomer(page);
    },
  },
  ...(['not_found', 'forbidden'] as const).map(
    (code): Scenario => ({
      name: code === 'not_found' ? 'gone' : code,
      signInAs: 'sales',
      async steps(page) {
        await refuseRequests(page, CUSTOMER_PATH, code);
        await openUncachedCustomer(page);
      },
    }),
  ),
  {
    name: 'offline',
    signInAs: 'sales',
    async steps(page) {
      await openCustomer(page, 'Chen Jing');
      await page.context().setOffline(true);
    },
  },
  {
    name: 'edit',
    signInAs: 'sales',
    steps: page =>
      openCustomer(page, 'Wang Lei', 'More actions', 'Edit customer'),
  },
];
