import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';

const PROJECT_WITH_BUDGET = 'Cedar Heights 7-704';

async function openQuotation(page: Page, format: 'PDF' | 'Excel') {
  await openProject(page, PROJECT_WITH_BUDGET, 'Budget');
  await pressButtons(
    page,
    'Open budget',
    'More actions',
    `Quotation ${format}`,
  );
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
}

async function openPhotoSources(page: Page) {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page
    .getByRole('button', { name: /stage \d+ of/ })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await pressButtons(page, 'Post log', 'Add photo');
}

export const scenarios: Scenario[] = [
  {
    name: 'pdf',
    signInAs: 'designer',
    steps: page => openQuotation(page, 'PDF'),
  },
  {
    name: 'spreadsheet',
    signInAs: 'designer',
    steps: page => openQuotation(page, 'Excel'),
  },
  {
    name: 'pdf-error',
    signInAs: 'designer',
    async steps(page) {
      await page.route(/\/files\/page-/, route => route.abort());
      await openQuotation(page, 'PDF');
    },
  },
  { name: 'photo-sources', signInAs: 'pm', steps: openPhotoSources },
  {
    name: 'camera-denied',
    signInAs: 'pm',
    async steps(page) {
      await page.evaluate(() =>
        localStorage.setItem('preview:camera-denied', 'true'),
      );
      await openPhotoSources(page);
      await pressButtons(page, 'Take photo');
    },
  },
];
