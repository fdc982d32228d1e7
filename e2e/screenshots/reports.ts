import type { Page } from '@playwright/test';
import type { Scenario } from '../support/browser/scenarios';
import { suspendRequests } from '../support/browser/states';

async function openReports(page: Page, scrollTarget = 'Signed value') {
  await page.getByRole('button', { name: 'Reports' }).click();
  await page
    .getByText(scrollTarget, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export const scenarios: Scenario[] = [
  { name: 'money', signInAs: 'admin', steps: page => openReports(page) },
  {
    name: 'funnel',
    signInAs: 'admin',
    steps: page => openReports(page, 'Quoted'),
  },
  {
    name: 'managers',
    signInAs: 'admin',
    steps: page => openReports(page, 'Stages on time'),
  },
  {
    name: 'empty',
    signInAs: 'new-company',
    steps: page => openReports(page, 'Nothing in this period'),
  },
  {
    name: 'custom-period',
    signInAs: 'admin',
    async steps(page) {
      await openReports(page);
      await page.getByText('Custom', { exact: true }).click();
    },
  },
  {
    name: 'loading',
    signInAs: 'admin',
    async steps(page) {
      await suspendRequests(page, /^\/reports\/summary$/);
      await page.getByRole('button', { name: 'Reports' }).click();
    },
  },
  {
    name: 'records',
    signInAs: 'admin',
    async steps(page) {
      await openReports(page);
      await page.getByText('Payments received').click();
    },
  },
];
