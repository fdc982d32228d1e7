import { createCompany } from '../support/api';
import { pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { createCustomer } from '../support/customers';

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
