import type { Page } from '@playwright/test';
import { pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { PROJECT_NAME } from '../support/budgets';
import {
  createJobWithChangeOrder,
  createLargeSignedJob,
  defineLedgerSection,
  openLedger,
  RUNNING_JOB,
} from '../support/ledgerScenarios';

const createScenario = defineLedgerSection(RUNNING_JOB, 'Changes');
const createLargeScenario = defineLedgerSection(PROJECT_NAME, 'Changes');

async function enterRevision(page: Page) {
  await openLedger(RUNNING_JOB, 'Changes', 'New change order')(page);
  await page.getByLabel('Reason').fill('The customer keeps the old floor.');
  await pressButtons(page, 'Revise quantity');
  await page.getByRole('button', { name: /m² ×/ }).first().click();
  await page.getByLabel('New quantity').fill('0');
}

export const scenarios: Scenario[] = [
  createScenario('list', 'pm'),
  createLargeScenario('empty', createLargeSignedJob),
  createScenario('confirmed', 'pm', 'Change order #1'),
  createScenario('document', 'pm', 'Change order #1', 'View PDF'),
  createScenario('review', 'reviewer', 'Change order #3'),
  ...(['draft', 'approved', 'rejected'] as const).map(status =>
    createLargeScenario(
      status,
      () => createJobWithChangeOrder(status),
      'Change order #1',
    ),
  ),
  createLargeScenario(
    'form-extreme',
    () => createJobWithChangeOrder('draft'),
    'Open the draft',
    'Edit draft',
  ),
  createScenario('line', 'pm', 'New change order', 'Enter a line'),
  createScenario('picker', 'pm', 'New change order', 'Revise quantity'),
  { name: 'revision', signInAs: 'pm', steps: enterRevision },
  {
    name: 'form',
    signInAs: 'pm',
    async steps(page) {
      await enterRevision(page);
      await pressButtons(page, 'Save line');
    },
  },
];
