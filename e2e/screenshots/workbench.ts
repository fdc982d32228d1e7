import { pressButtons } from '../support/browser/projects';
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
