import type { Page } from '@playwright/test';
import { createRandomPhone } from '../support/api';
import { pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';

async function enterPartialCode(page: Page) {
  await page.getByLabel('Phone number').fill(createRandomPhone());
  await pressButtons(page, 'Send code');
  await page.getByLabel('Sign-in code').fill('482');
}

export const scenarios: Scenario[] = [
  { name: 'sign-in', signInAs: 'signed-out' },
  {
    name: 'server-error',
    signInAs: 'signed-out',
    async steps(page) {
      await pressButtons(page, 'Change');
      await page.getByLabel('Company server').fill('not an address');
      await pressButtons(page, 'Send code');
    },
  },
  { name: 'code', signInAs: 'signed-out', steps: enterPartialCode },
  {
    name: 'code-error',
    signInAs: 'signed-out',
    async steps(page) {
      await enterPartialCode(page);
      await pressButtons(page, 'Sign in');
    },
  },
  { name: 'join', signInAs: 'no-company' },
  {
    name: 'create',
    signInAs: 'no-company',
    steps: page => page.getByText('New company', { exact: true }).click(),
  },
];
