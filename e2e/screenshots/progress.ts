import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { completeFirstStage, createStartedJob } from '../support/progress';

const RIVERSIDE = 'Riverside 12-1803';

function openProgress(projectName: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await openProject(page, projectName, 'Progress');
    await pressButtons(page, ...buttonNames);
  };
}

async function openPendingStage(page: Page) {
  await openProgress(RIVERSIDE)(page);
  await page.getByRole('button', { name: /^Carpentry/ }).click();
}

async function createJobBetweenStages() {
  const job = await createStartedJob();
  await completeFirstStage(job);
  return job.manager;
}

export const scenarios: Scenario[] = [
  { name: 'stages', signInAs: 'pm', steps: openProgress(RIVERSIDE) },
  {
    name: 'stages-late-read-only',
    signInAs: 'designer',
    steps: openProgress('Maple Court 3-502'),
  },
  { name: 'empty', signInAs: 'pm', steps: openProgress('Sunrise 5-904') },
  {
    name: 'plan',
    signInAs: 'pm',
    steps: openProgress('Sunrise 5-904', 'Plan stages'),
  },
  {
    name: 'start',
    signInAs: 'pm',
    steps: openProgress('Cedar Heights 7-704', 'Start Demolition'),
  },
  {
    name: 'percent',
    signInAs: 'pm',
    steps: openProgress(RIVERSIDE, 'Update progress'),
  },
  {
    name: 'completion',
    signInAs: 'pm',
    steps: openProgress(RIVERSIDE, 'Complete'),
  },
  {
    name: 'stage-form',
    signInAs: 'pm',
    steps: openProgress(RIVERSIDE, 'Add stage'),
  },
  {
    name: 'stage-active',
    signInAs: 'pm',
    steps: openProgress(RIVERSIDE, 'Tiling Planned'),
  },
  {
    name: 'stage-delayed',
    signInAs: 'designer',
    steps: openProgress(RIVERSIDE, 'Plumbing and wiring'),
  },
  {
    name: 'site-log',
    signInAs: 'pm',
    steps: openProgress(RIVERSIDE, 'Post log'),
  },
  {
    name: 'schedule',
    signInAs: 'pm',
    steps: openProgress(RIVERSIDE, 'Schedule'),
  },
  {
    name: 'schedule-finished',
    signInAs: 'designer',
    steps: openProgress('Jade Bay 6-301', 'Schedule'),
  },
  {
    name: 'delay',
    signInAs: 'pm',
    steps: openProgress('Maple Court 3-502', 'Schedule', 'Record a delay'),
  },
  {
    name: 'stage-menu',
    signInAs: 'admin',
    steps: openProgress(RIVERSIDE, 'Tiling Planned', 'More actions'),
  },
  {
    name: 'stages-finished',
    signInAs: 'pm',
    steps: openProgress('Park Lane 1-1502'),
  },
  { name: 'stage-pending', signInAs: 'pm', steps: openPendingStage },
  {
    name: 'stage-done',
    signInAs: createJobBetweenStages,
    steps: openProgress(RIVERSIDE, 'Demolition'),
  },
  {
    name: 'undo',
    signInAs: 'admin',
    steps: openProgress(
      RIVERSIDE,
      'Tiling Planned',
      'More actions',
      'Undo start',
    ),
  },
  {
    name: 'site-log-pending',
    signInAs: 'pm',
    async steps(page) {
      await openProgress(RIVERSIDE, 'Tiling Planned')(page);
      await page.getByText('Floor screed').waitFor();
      await pressButtons(page, 'Post log');
      await page.getByLabel('What was done').fill('Bathroom floor grouted');
      await page.context().setOffline(true);
      await pressButtons(page, 'Save log');
    },
  },
  {
    name: 'schedule-legend',
    signInAs: 'designer',
    async steps(page) {
      await openProgress(RIVERSIDE, 'Schedule')(page);
      await page.getByText('The customer moved').scrollIntoViewIfNeeded();
    },
  },
];
