import type { Page } from '@playwright/test';
import type { Scenario } from '../support/browser/scenarios';
import { enlargeText } from '../support/browser/states';

const ROLES = [
  'admin',
  'sales',
  'designer',
  'reviewer',
  'pm',
  'inspector',
] as const;

function runQuickAction(name: string) {
  return async (page: Page) => {
    await page.getByRole('button', { name: 'Quick actions' }).click();
    await page.getByRole('button', { name }).click();
  };
}

export const scenarios: Scenario[] = [
  ...ROLES.map(role => ({ name: role, signInAs: role })),
  { name: 'empty', signInAs: 'new-company' },
  {
    name: 'quick-actions',
    signInAs: 'admin',
    steps: page => page.getByRole('button', { name: 'Quick actions' }).click(),
  },
  {
    name: 'choose-customer',
    signInAs: 'designer',
    steps: runQuickAction('Measure a home'),
  },
  {
    name: 'choose-site',
    signInAs: 'pm',
    steps: runQuickAction('Post a site log'),
  },
  { name: 'large-text', signInAs: 'pm', steps: enlargeText },
];
