import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createCompany, unwrap } from '../support/api';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { createMeasurement } from '../support/measurements';

const WITHOUT_DESIGNS = 'Riverside 12-1803';
const WITH_DRAFT = 'Lakeview 2-601';
const WITH_SUBMISSION = 'Willow Bank 2-803';
const WITH_APPROVAL = 'Orchid Garden 4-1101';

function openDesigns(projectName: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await openProject(page, projectName, 'Designs');
    await pressButtons(page, ...buttonNames);
  };
}

async function createCompanyWithProject() {
  const admin = await createCompany();
  const customerId = randomUUID();
  await unwrap(
    admin.api.POST('/customers', {
      body: { id: customerId, name: 'Sun Hao', phone: '13800138000' },
    }),
  );
  await createMeasurement(admin, customerId);
  await unwrap(
    admin.api.POST('/projects', {
      body: { id: randomUUID(), customerId, name: WITHOUT_DESIGNS },
    }),
  );
  return admin;
}

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    signInAs: createCompanyWithProject,
    steps: openDesigns(WITHOUT_DESIGNS),
  },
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
