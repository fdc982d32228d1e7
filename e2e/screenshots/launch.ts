import type { Scenario } from '../support/browser/scenarios';

export const scenarios: Scenario[] = [
  { name: 'signed-out', signInAs: 'signed-out' },
  { name: 'new-company', signInAs: 'new-company' },
  {
    name: 'restored-session',
    signInAs: 'sales',
    steps: page => page.reload(),
  },
];
