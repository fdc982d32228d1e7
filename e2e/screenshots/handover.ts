import type { Page } from '@playwright/test';
import { drawSignature } from '../support/browser/drawing';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import {
  completeFirstStage,
  createStageDefect,
  createStartedJob,
} from '../support/progress';

const COMPLETED_PROJECT_NAME = 'Park Lane 1-1502';
const HANDED_OVER_PROJECT_NAME = 'Jade Bay 6-301';

async function openWarranty(page: Page, ...buttonNames: string[]) {
  await openProject(page, HANDED_OVER_PROJECT_NAME);
  await page.getByText('Wardrobe door sticks').scrollIntoViewIfNeeded();
  await pressButtons(page, ...buttonNames);
}

async function createBlockedProject() {
  const job = await createStartedJob(['Tiling']);
  await createStageDefect(job);
  await completeFirstStage(job);
  return job.manager;
}

export const scenarios: Scenario[] = [
  {
    name: 'ready',
    signInAs: 'pm',
    steps: page => openProject(page, COMPLETED_PROJECT_NAME),
  },
  {
    name: 'form',
    signInAs: 'pm',
    async steps(page) {
      await openProject(page, COMPLETED_PROJECT_NAME);
      await pressButtons(page, 'Hand over');
      await page.getByText('Renovation work').waitFor();
      await drawSignature(page);
    },
  },
  { name: 'warranty', signInAs: 'pm', steps: openWarranty },
  {
    name: 'ticket-form',
    signInAs: 'pm',
    steps: page => openWarranty(page, 'New ticket', 'Save ticket'),
  },
  {
    name: 'ticket',
    signInAs: 'pm',
    steps: page => openWarranty(page, 'Damp wall'),
  },
  {
    name: 'ticket-resolution',
    signInAs: 'pm',
    steps: page => openWarranty(page, 'Damp wall', 'Resolve ticket'),
  },
  {
    name: 'ticket-read-only',
    signInAs: 'designer',
    steps: page => openWarranty(page, 'Wardrobe door'),
  },
  {
    name: 'blocked',
    signInAs: createBlockedProject,
    steps: page => openProject(page, 'Riverside 12-1803'),
  },
  {
    name: 'certificate',
    signInAs: 'pm',
    async steps(page) {
      await openWarranty(page, 'Handover certificate');
      await page.getByRole('img', { name: 'Page 1' }).waitFor();
    },
  },
];
