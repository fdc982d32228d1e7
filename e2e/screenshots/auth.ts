import { createRandomPhone } from '../support/api';
import type { Scenario } from '../support/browser/scenarios';

export const scenarios: Scenario[] = [
  { name: 'sign-in', signInAs: 'signed-out' },
  {
    name: 'code',
    signInAs: 'signed-out',
    async steps(page) {
      await page.getByLabel('Phone number').fill(createRandomPhone());
      await page.getByRole('button', { name: 'Send code' }).click();
      await page.getByLabel('Sign-in code').waitFor();
    },
  },
  { name: 'join', signInAs: 'no-company' },
  {
    name: 'create',
    signInAs: 'no-company',
    steps: page => page.getByText('New company', { exact: true }).click(),
  },
];
