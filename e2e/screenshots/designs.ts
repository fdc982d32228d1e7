import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createCompany, unwrap } from '../support/api';
import { attachPicture } from '../support/browser/attachPicture';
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
  {
    name: 'form-new',
    signInAs: createCompanyWithProject,
    steps: openDesigns(WITHOUT_DESIGNS, 'Add design', 'Save draft'),
  },
  {
    name: 'upload-failed',
    signInAs: createCompanyWithProject,
    async steps(page) {
      await openDesigns(WITHOUT_DESIGNS, 'Add design')(page);
      await page.route('**/media', route => route.abort());
      await attachPicture(page, 'Add files');
      await page.getByRole('button', { name: 'Retry picture.png' }).waitFor();
    },
  },
  {
    name: 'draft-without-files',
    signInAs: createCompanyWithProject,
    async steps(page) {
      await openDesigns(WITHOUT_DESIGNS, 'Add design')(page);
      await page
        .getByRole('textbox', { name: 'Title' })
        .fill(
          '现代简约风格开放式厨房与双卫干湿分离改造方案 Open kitchen and two bathrooms',
        );
      await pressButtons(page, 'Save draft');
      await page.getByText('No drawings yet').waitFor();
    },
  },
  {
    name: 'approval',
    signInAs: 'reviewer',
    steps: openDesigns(WITH_SUBMISSION, 'Open kitchen layout', 'Approve'),
  },
  {
    name: 'approved',
    signInAs: 'designer',
    steps: openDesigns(WITH_APPROVAL, 'Open kitchen layout'),
  },
];
