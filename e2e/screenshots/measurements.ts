import type { Page } from '@playwright/test';
import { createCompany } from '../support/api';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { suspendRequests } from '../support/browser/states';
import { createMeasurement } from '../support/measurements';
import { createProject } from '../support/projectRecords';

async function openMeasurement(page: Page, ...buttonNames: string[]) {
  await openProject(page, 'Orchid Garden 4-1101');
  await pressButtons(page, '6 rooms', ...buttonNames);
}

async function startMeasurement(page: Page, ...buttonNames: string[]) {
  await page
    .getByRole('button', { name: /Chen Jing/ })
    .first()
    .click();
  await pressButtons(page, 'Start measuring', ...buttonNames);
}

async function fillNewRoom(page: Page, valuesByLabel: Record<string, string>) {
  await startMeasurement(page, 'Add room', 'Measure this room');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

async function createProjectWithLaterMeasurement() {
  const admin = await createCompany();
  const { customer } = await createProject(admin);
  await createMeasurement(admin, customer.id);
  return admin;
}

export const scenarios: Scenario[] = [
  {
    name: 'customer-section',
    signInAs: 'designer',
    async steps(page) {
      await page.getByRole('tab', { name: 'Customers' }).click();
      await page.getByPlaceholder('Search name').fill('Wang Lei');
      await pressButtons(page, 'Wang Lei');
      await page.getByText('6 rooms').waitFor();
    },
  },
  {
    name: 'narrow-room',
    signInAs: 'designer',
    steps: page => openMeasurement(page, 'Balcony'),
  },
  { name: 'rooms', signInAs: 'designer', steps: page => openMeasurement(page) },
  {
    name: 'room',
    signInAs: 'designer',
    steps: page => openMeasurement(page, 'Living room'),
  },
  {
    name: 'irregular-room',
    signInAs: 'designer',
    steps: page => openMeasurement(page, 'Kitchen'),
  },
  {
    name: 'opening',
    signInAs: 'designer',
    steps: page => openMeasurement(page, 'Living room', 'Window'),
  },
  {
    name: 'read-only-rooms',
    signInAs: 'pm',
    steps: page => openMeasurement(page),
  },
  {
    name: 'read-only-room',
    signInAs: 'pm',
    steps: page => openMeasurement(page, 'Kitchen'),
  },
  {
    name: 'empty',
    signInAs: 'designer',
    steps: page => startMeasurement(page),
  },
  {
    name: 'new-room',
    signInAs: 'designer',
    steps: page => startMeasurement(page, 'Add room'),
  },
  {
    name: 'room-errors',
    signInAs: 'designer',
    steps: page =>
      fillNewRoom(page, { Length: '3500', Width: '3', Height: '7' }),
  },
  {
    name: 'draft',
    signInAs: 'designer',
    async steps(page) {
      await fillNewRoom(page, { Length: '4', Width: '3.5', Height: '2.8' });
      await pressButtons(page, 'Next room', 'Measure this room', 'All rooms');
    },
  },
  {
    name: 'project-card',
    signInAs: 'designer',
    async steps(page) {
      await openProject(page, 'Lakeview 2-601');
      await page.getByText('6 rooms').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'link',
    signInAs: createProjectWithLaterMeasurement,
    async steps(page) {
      await openProject(page, 'Riverside 12-1803');
      await pressButtons(page, 'Link a measurement');
      await page.getByText('New measurement').waitFor();
    },
  },
  {
    name: 'link-loading',
    signInAs: createProjectWithLaterMeasurement,
    async steps(page) {
      await openProject(page, 'Riverside 12-1803');
      await page.getByText('No measurement is linked').waitFor();
      await suspendRequests(page, /^\/(measurements|appointments)$/);
      await pressButtons(page, 'Link a measurement');
    },
  },
  {
    name: 'link-error',
    signInAs: createProjectWithLaterMeasurement,
    async steps(page) {
      await openProject(page, 'Riverside 12-1803');
      await page.getByText('No measurement is linked').waitFor();
      await page.route('**/measurements?*', route => route.abort());
      await pressButtons(page, 'Link a measurement');
      await page.getByText('Reload measurements').waitFor();
    },
  },
  {
    name: 'unfinished-exit',
    signInAs: 'designer',
    steps: page =>
      startMeasurement(
        page,
        'Add room',
        'Measure this room',
        'All rooms',
        'Back',
      ),
  },
  {
    name: 'sheet',
    signInAs: 'designer',
    async steps(page) {
      await openMeasurement(page, 'Measurement sheet');
      await page.getByRole('button', { name: 'Share' }).waitFor();
    },
  },
];
