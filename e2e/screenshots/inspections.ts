import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createPngBytes } from '../../dev/fakes/createPngBytes';
import { unwrap } from '../support/api';
import { drawSignature, drawStroke } from '../support/browser/drawing';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import {
  createMeasuredProject,
  PROJECT_NAME as MEASURED_PROJECT_NAME,
} from '../support/budgets';
import {
  CHECKLIST_NAME,
  createDefect,
  createSite,
} from '../support/inspections';

const PROJECT_NAME = 'Riverside 12-1803';
const LONG_CHECKLIST_NAME = 'Final acceptance of the whole home';
const FIXED_DEFECT = 'No hollow or cracked wall tiles';
const REOPENED_DEFECT = 'Corners and pipe roots are reinforced';

async function createLongChecklist() {
  const { admin } = await createMeasuredProject();
  const items = Array.from({ length: 200 }, (_value, index) => ({
    id: randomUUID(),
    text: `${
      index + 1
    }. 卫生间及阳台防水层闭水试验不少于二十四小时，蓄水深度不低于二十毫米，楼下顶面无渗漏`,
    weight: 100,
    isCritical: index === 0,
  }));
  await unwrap(
    admin.api.POST('/checklist-templates', {
      body: { id: randomUUID(), name: LONG_CHECKLIST_NAME, items },
    }),
  );
  return admin;
}

async function createSiteWithDefect() {
  const site = await createSite();
  await createDefect(site);
  return site.admin;
}

function openTab(page: Page) {
  return page.getByRole('tab', { name: 'Inspections' }).click();
}

async function openDefects(page: Page, ...buttonNames: string[]) {
  await openTab(page);
  await page.getByRole('tab', { name: 'Defects' }).click();
  await pressButtons(page, ...buttonNames);
}

async function openSetup(page: Page) {
  await openProject(page, PROJECT_NAME, 'Inspections');
  await pressButtons(page, 'New inspection');
  await page.getByRole('radio', { name: 'Tiling', checked: true }).waitFor();
}

function answerItem(page: Page, text: string, name: string) {
  const options = page.getByRole('radiogroup', { name: text });
  return options.getByRole('radio', { name }).click();
}

async function annotateFailure(page: Page) {
  await openSetup(page);
  await pressButtons(page, 'Start inspection');
  await answerItem(page, FIXED_DEFECT, 'Fail');
  await page.getByLabel('Note').fill('Cracked tile left of the kitchen window');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Add photo', 'Take photo');
  const buffer = Buffer.from(createPngBytes(0xd9d2c3));
  await (
    await fileChooser
  ).setFiles({ name: 'wall.png', mimeType: 'image/png', buffer });
  await pressButtons(page, 'Mark the defect');
  await drawStroke(page, 'annotation-canvas', [
    [0.55, 0.4],
    [0.75, 0.4],
  ]);
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await drawStroke(page, 'annotation-canvas', [
    [0.15, 0.85],
    [0.38, 0.6],
  ]);
}

async function answerItems(page: Page, ...passedTexts: string[]) {
  await annotateFailure(page);
  await pressButtons(page, 'Done');
  for (const text of passedTexts) {
    await answerItem(page, text, 'Pass');
  }
}

async function finishInspection(page: Page) {
  await answerItems(page, 'Plumb', 'Flat', 'Lippage', 'Floor slopes');
  await pressButtons(page, 'Finish', 'Add customer signature');
  await drawSignature(page);
}

export const scenarios: Scenario[] = [
  { name: 'tab', signInAs: 'inspector', steps: openTab },
  { name: 'empty', signInAs: 'new-company', steps: openTab },
  { name: 'defects', signInAs: 'pm', steps: openDefects },
  { name: 'defects-empty', signInAs: 'new-company', steps: openDefects },
  {
    name: 'project-section',
    signInAs: 'pm',
    steps: page => openProject(page, PROJECT_NAME, 'Inspections'),
  },
  { name: 'setup', signInAs: 'inspector', steps: openSetup },
  {
    name: 'checklist',
    signInAs: 'inspector',
    steps: page => answerItems(page, 'Plumb'),
  },
  {
    name: 'checklist-incomplete',
    signInAs: 'inspector',
    async steps(page) {
      await openSetup(page);
      await pressButtons(page, 'Start inspection');
      await answerItem(page, FIXED_DEFECT, 'Pass');
      await answerItem(page, 'Plumb', 'Fail');
      await pressButtons(page, 'Next unanswered');
    },
  },
  { name: 'annotation', signInAs: 'inspector', steps: annotateFailure },
  { name: 'submission', signInAs: 'inspector', steps: finishInspection },
  {
    name: 'pending',
    signInAs: 'inspector',
    async steps(page) {
      await finishInspection(page);
      await page.context().setOffline(true);
      await pressButtons(page, 'Submit inspection');
    },
  },
  {
    name: 'detail',
    signInAs: 'admin',
    steps: page => openDefects(page, FIXED_DEFECT, 'View inspection'),
  },
  {
    name: 'defect-fixed',
    signInAs: 'inspector',
    steps: page => openDefects(page, FIXED_DEFECT),
  },
  {
    name: 'defect-open',
    signInAs: 'pm',
    steps: page => openDefects(page, REOPENED_DEFECT),
  },
  {
    name: 'defect-read-only',
    signInAs: 'reviewer',
    steps: page => openDefects(page, REOPENED_DEFECT),
  },
  {
    name: 'defect-photo',
    signInAs: 'pm',
    steps: page => openDefects(page, FIXED_DEFECT, 'View photo: Found'),
  },
  {
    name: 'defect-reopening',
    signInAs: 'inspector',
    steps: page => openDefects(page, FIXED_DEFECT, 'Reopen'),
  },
  {
    name: 'request-form',
    signInAs: 'pm',
    async steps(page) {
      await openProject(page, PROJECT_NAME, 'Inspections');
      await pressButtons(page, 'Request inspection');
    },
  },
  {
    name: 'request',
    signInAs: 'admin',
    async steps(page) {
      await openTab(page);
      await page.getByRole('button', { name: /^Tiling Riverside/ }).click();
    },
  },
  {
    name: 'project-picker',
    signInAs: 'inspector',
    async steps(page) {
      await openTab(page);
      await pressButtons(page, 'New inspection', 'Project');
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'checklist-200-items',
    signInAs: createLongChecklist,
    async steps(page) {
      await openProject(page, MEASURED_PROJECT_NAME, 'Inspections');
      await pressButtons(page, 'New inspection');
      await page.getByRole('radio', { name: LONG_CHECKLIST_NAME }).click();
      await pressButtons(page, 'Start inspection');
    },
  },
  {
    name: 'setup-errors',
    signInAs: 'inspector',
    async steps(page) {
      await openTab(page);
      await pressButtons(page, 'New inspection', 'Start inspection');
    },
  },
  {
    name: 'report',
    signInAs: 'inspector',
    async steps(page) {
      await openDefects(
        page,
        FIXED_DEFECT,
        'View inspection',
        'Inspection report',
      );
      await page.getByRole('img', { name: 'Page 1' }).waitFor();
    },
  },
  {
    name: 'voided',
    signInAs: createSiteWithDefect,
    async steps(page) {
      await openTab(page);
      await pressButtons(
        page,
        CHECKLIST_NAME,
        'More actions',
        'Void inspection',
      );
      await page.getByLabel('Reason').fill('Recorded for the wrong flat');
      await pressButtons(page, 'Void inspection');
      await page.getByText('This inspection is void').waitFor();
    },
  },
];
