import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { PROJECT_NAME } from '../support/budgets';
import {
  createLargeJob,
  createLargeSignedJob,
  defineLedgerSection,
  EARLY_JOB,
  openLedger,
  RUNNING_JOB,
} from '../support/ledgerScenarios';
import { openFromMe } from './settings';

const createRunningScenario = defineLedgerSection(RUNNING_JOB);
const createPaymentScenario = defineLedgerSection(RUNNING_JOB, 'Payments');
const createUnsignedScenario = defineLedgerSection('Cedar Heights 7-704');
const createEarlyScenario = defineLedgerSection(EARLY_JOB);
const createLargeScenario = defineLedgerSection(PROJECT_NAME);
const createLargePaymentScenario = defineLedgerSection(
  PROJECT_NAME,
  'Payments',
);

async function voidContract(page: Page) {
  await openLedger(
    PROJECT_NAME,
    'Instalments',
    'Contract',
    'More actions',
    'Void contract',
  )(page);
  await page.getByLabel('Reason').fill('Signed with the wrong amount.');
  await pressButtons(page, 'Void contract');
  await page.getByText(/^Voided on/).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'card',
    signInAs: 'pm',
    steps: page => openProject(page, RUNNING_JOB),
  },
  createRunningScenario('instalments', 'admin'),
  defineLedgerSection('Jade Bay 6-301')('read-only', 'inspector'),
  createEarlyScenario('empty', 'admin'),
  createEarlyScenario('existing', 'admin', 'Record an existing contract'),
  createLargeScenario('approved', createLargeJob),
  createLargeScenario('form', createLargeJob, 'Create contract'),
  createLargeScenario(
    'large',
    createLargeJob,
    'Create contract',
    'Continue to signing',
  ),
  createLargeScenario('instalments-extreme', createLargeSignedJob),
  createUnsignedScenario('unsigned', 'sales'),
  createUnsignedScenario('draft', 'admin', 'Review and sign'),
  createUnsignedScenario(
    'signing',
    'admin',
    'Review and sign',
    'Sign contract',
  ),
  createRunningScenario('signed', 'admin', 'Contract'),
  { name: 'voided', signInAs: createLargeSignedJob, steps: voidContract },
  createRunningScenario('instalment', 'pm', 'Concealed work'),
  createRunningScenario(
    'trigger',
    'pm',
    'Final payment',
    'Change when it falls due',
  ),
  createRunningScenario('statement', 'pm', 'Statement'),
  createPaymentScenario('payments', 'pm'),
  defineLedgerSection(EARLY_JOB, 'Payments')('payments-empty', 'admin'),
  createLargePaymentScenario('payments-extreme', createLargeSignedJob),
  createPaymentScenario('payment', 'admin', 'Bank transfer'),
  createLargePaymentScenario(
    'payment-extreme',
    createLargeSignedJob,
    'WeChat Pay',
  ),
  createPaymentScenario(
    'payment-voiding',
    'admin',
    'Bank transfer',
    'More actions',
    'Void entry',
  ),
  createPaymentScenario('payment-voided', 'admin', 'Voided'),
  createPaymentScenario('payment-form', 'pm', 'Record payment'),
  createLargePaymentScenario(
    'payment-form-errors',
    createLargeSignedJob,
    'Record payment',
    'Save',
  ),
  {
    name: 'schedule',
    signInAs: 'admin',
    steps: openFromMe('Instalment schedule'),
  },
  {
    name: 'schedule-item',
    signInAs: 'admin',
    steps: openFromMe('Instalment schedule', 'Concealed work'),
  },
];
