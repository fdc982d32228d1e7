import type { Scenario } from '../support/browser/scenarios';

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
    name: 'quick-actions',
    signInAs: 'admin',
    steps: page => page.getByRole('button', { name: 'Quick actions' }).click(),
  },
];
