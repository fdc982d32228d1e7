import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';

const WITH_DRAFT = 'Lakeview 2-601';
const WITH_SUBMISSION = 'Willow Bank 2-803';
const WITH_APPROVAL = 'Orchid Garden 4-1101';

function openDesigns(projectName: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await openProject(page, projectName, 'Designs');
    await pressButtons(page, ...buttonNames);
  };
}

export const scenarios: Scenario[] = [
  { name: 'section', signInAs: 'designer', steps: openDesigns(WITH_APPROVAL) },
  {
    name: 'draft',
    signInAs: 'designer',
    steps: openDesigns(WITH_DRAFT, 'First layout'),
  },
  {
    name: 'form',
    signInAs: 'designer',
    steps: openDesigns(WITH_DRAFT, 'First layout', 'Edit draft'),
  },
  {
    name: 'review',
    signInAs: 'reviewer',
    steps: openDesigns(WITH_SUBMISSION, 'Open kitchen layout'),
  },
  {
    name: 'rejection',
    signInAs: 'reviewer',
    steps: openDesigns(
      WITH_SUBMISSION,
      'Open kitchen layout',
      'Reject',
      'Confirm rejection',
    ),
  },
  {
    name: 'rejected',
    signInAs: 'designer',
    steps: openDesigns(WITH_APPROVAL, 'First layout'),
  },
];
