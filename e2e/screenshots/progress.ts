import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { enlargeText } from '../support/browser/states';

const RIVERSIDE = 'Riverside 12-1803';

function openProgress(projectName: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await openProject(page, projectName, 'Progress');
    await pressButtons(page, ...buttonNames);
  };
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
    name: 'stages-large-text',
    signInAs: 'pm',
    async steps(page) {
      await openProgress(RIVERSIDE)(page);
      await enlargeText(page);
    },
  },
  {
    name: 'stage-menu',
    signInAs: 'admin',
    steps: openProgress(RIVERSIDE, 'Tiling Planned', 'More actions'),
  },
];
