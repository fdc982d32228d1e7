import type { Scenario } from '../support/browser/scenarios';
import { refuseRequests, suspendRequests } from '../support/browser/states';
import { PROJECT_NAME } from '../support/budgets';
import {
  createLargeSignedJob,
  defineLedgerSection,
  EARLY_JOB,
  openLedger,
  RUNNING_JOB,
} from '../support/ledgerScenarios';

const createScenario = defineLedgerSection(RUNNING_JOB);
const openCosts = openLedger(RUNNING_JOB, 'Instalments', 'Costs');

export const scenarios: Scenario[] = [
  createScenario('entries', 'pm', 'Costs'),
  {
    name: 'categories',
    signInAs: 'pm',
    async steps(page) {
      await openCosts(page);
      await page.getByRole('tab', { name: 'Against budget' }).click();
    },
  },
  defineLedgerSection(EARLY_JOB)('empty', 'admin', 'Costs'),
  defineLedgerSection(PROJECT_NAME)('extreme', createLargeSignedJob, 'Costs'),
  createScenario('form', 'pm', 'Costs', 'Record cost'),
  {
    name: 'loading',
    signInAs: 'pm',
    async steps(page) {
      await suspendRequests(page, /cost-summary$/);
      await openCosts(page);
    },
  },
  {
    name: 'forbidden',
    signInAs: 'pm',
    async steps(page) {
      await refuseRequests(page, /cost-summary$/, 'forbidden');
      await openCosts(page);
    },
  },
];
