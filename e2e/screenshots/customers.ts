import type { Page } from '@playwright/test';
import type { Scenario } from '../support/browser/scenarios';

function openList(page: Page) {
  return page.getByRole('tab', { name: 'Customers' }).click();
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name }).last().click();
  }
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
    steps: page => openCustomer(page, 'Wang Lei', 'Follow-up'),
  },
  {
    name: 'book-visit',
    signInAs: 'sales',
    async steps(page) {
      await openCustomer(page, 'Wu Qian', 'Book visit', 'Designer');
      await page.getByRole('radio', { name: 'Zhao Yi' }).click();
    },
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
];
