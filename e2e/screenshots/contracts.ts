import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import {
  enlargeText,
  refuseRequests,
  suspendRequests,
} from '../support/browser/states';
import {
  approveBudget,
  createDraft,
  createLine,
  createMeasuredProject,
  PROJECT_NAME,
  submitBudget,
} from '../support/budgets';

const RUNNING_JOB = 'Riverside 12-1803';
const UNSIGNED_JOB = 'Cedar Heights 7-704';
const EARLY_JOB = 'Lakeview 2-601';

/** Opens the project's ledger at `sectionName`, and presses each of `buttonNames`. */
function openLedger(
  projectName: string,
  sectionName = 'Instalments',
  ...buttonNames: string[]
) {
  return async (page: Page) => {
    await openProject(page, projectName);
    await pressButtons(page, 'Contract amount');
    await page.getByRole('tab', { name: sectionName }).click();
    await pressButtons(page, ...buttonNames);
  };
}

function createScenario(
  name: string,
  signInAs: Scenario['signInAs'],
  ...path: Parameters<typeof openLedger>
): Scenario {
  return { name, signInAs, steps: openLedger(...path) };
}

/** Returns the admin of a project with an approved budget of almost ¥10 million. */
async function createLargeJob() {
  const { admin, reviewer, project } = await createMeasuredProject();
  const { id } = await createDraft(admin, project.id, [
    createLine({ qty: '74321.5' }),
  ]);
  await submitBudget(admin, id);
  await approveBudget(reviewer, id);
  return admin;
}

export const scenarios: Scenario[] = [
  {
    name: 'card',
    signInAs: 'pm',
    steps: page => openProject(page, RUNNING_JOB),
  },
  createScenario('instalments', 'admin', RUNNING_JOB),
  createScenario('read-only', 'inspector', 'Jade Bay 6-301'),
  createScenario('empty', 'admin', EARLY_JOB),
  createScenario('approved', createLargeJob, PROJECT_NAME),
  createScenario(
    'form',
    createLargeJob,
    PROJECT_NAME,
    'Instalments',
    'Create contract',
  ),
  createScenario(
    'large',
    createLargeJob,
    PROJECT_NAME,
    'Instalments',
    'Create contract',
    'Continue to signing',
  ),
  createScenario('unsigned', 'sales', UNSIGNED_JOB),
  createScenario(
    'existing',
    'admin',
    EARLY_JOB,
    'Instalments',
    'Record an existing contract',
  ),
  createScenario(
    'draft',
    'admin',
    UNSIGNED_JOB,
    'Instalments',
    'Open contract',
  ),
  createScenario(
    'signing',
    'admin',
    UNSIGNED_JOB,
    'Instalments',
    'Open contract',
    'Sign contract',
  ),
  createScenario('signed', 'admin', RUNNING_JOB, 'Instalments', 'Contract'),
  createScenario(
    'instalment',
    'pm',
    RUNNING_JOB,
    'Instalments',
    'Concealed work',
  ),
  createScenario(
    'trigger',
    'pm',
    RUNNING_JOB,
    'Instalments',
    'Final payment',
    'Change when it falls due',
  ),
  createScenario('statement', 'pm', RUNNING_JOB, 'Instalments', 'Statement'),
  createScenario('payments', 'pm', RUNNING_JOB, 'Payments'),
  createScenario('payment', 'admin', RUNNING_JOB, 'Payments', 'Bank transfer'),
  createScenario(
    'payment-voiding',
    'admin',
    RUNNING_JOB,
    'Payments',
    'Bank transfer',
    'More actions',
    'Void entry',
  ),
  createScenario(
    'payment-form',
    'pm',
    RUNNING_JOB,
    'Payments',
    'Record payment',
  ),
  createScenario('changes', 'pm', RUNNING_JOB, 'Changes'),
  createScenario(
    'change-confirmed',
    'pm',
    RUNNING_JOB,
    'Changes',
    'Change order #1',
  ),
  createScenario(
    'change-review',
    'reviewer',
    RUNNING_JOB,
    'Changes',
    'Change order #3',
  ),
  createScenario(
    'change-line',
    'pm',
    RUNNING_JOB,
    'Changes',
    'New change order',
    'Enter a line',
  ),
  createScenario(
    'change-picker',
    'pm',
    RUNNING_JOB,
    'Changes',
    'New change order',
    'Revise quantity',
  ),
  {
    name: 'change-form',
    signInAs: 'pm',
    async steps(page) {
      await openLedger(RUNNING_JOB, 'Changes', 'New change order')(page);
      await page.getByLabel('Reason').fill('The customer keeps the old floor.');
      await pressButtons(page, 'Revise quantity');
      await page.getByRole('button', { name: /m² ×/ }).first().click();
      await page.getByLabel('New quantity').fill('0');
      await pressButtons(page, 'Save line');
    },
  },
  createScenario('costs', 'pm', RUNNING_JOB, 'Instalments', 'Costs'),
  createScenario('costs-empty', 'admin', EARLY_JOB, 'Instalments', 'Costs'),
  createScenario(
    'cost-form',
    'pm',
    RUNNING_JOB,
    'Instalments',
    'Costs',
    'Record cost',
  ),
  {
    name: 'schedule',
    signInAs: 'admin',
    async steps(page) {
      await page.getByRole('tab', { name: 'Me', exact: true }).click();
      await pressButtons(page, 'Instalment schedule');
    },
  },
  {
    name: 'large-text',
    signInAs: 'pm',
    async steps(page) {
      await openLedger(RUNNING_JOB)(page);
      await enlargeText(page);
    },
  },
  {
    name: 'loading',
    signInAs: 'pm',
    async steps(page) {
      await suspendRequests(page, /cost-summary$/);
      await openLedger(RUNNING_JOB, 'Instalments', 'Costs')(page);
    },
  },
  {
    name: 'forbidden',
    signInAs: 'pm',
    async steps(page) {
      await refuseRequests(page, /cost-summary$/, 'forbidden');
      await openLedger(RUNNING_JOB, 'Instalments', 'Costs')(page);
    },
  },
];
