import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';

async function openTab(page: Page, name: string, ...buttonNames: string[]) {
  await page.getByRole('tab', { name, exact: true }).click();
  await pressButtons(page, ...buttonNames);
}

function openPriceImport(page: Page) {
  return openTab(page, 'Me', 'Price list', 'More actions', 'Import a');
}

/** Without `text`, the file is the sample called `name`. */
async function chooseFile(page: Page, name: string, text?: string) {
  const buffer = text
    ? Buffer.from(text)
    : readFileSync(
        path.join(ROOT_DIRECTORY, 'server/tests/imports/samples', name),
      );
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Choose file'),
  ]);
  await chooser.setFiles({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  });
  await page.getByText(/Step 2 of 3|couldn’t be read/).waitFor();
}

async function previewFile(page: Page, name: string, text?: string) {
  await chooseFile(page, name, text);
  await pressButtons(page, 'Preview');
  await page.getByText('Step 3 of 3').waitFor();
}

function createPriceScenario(
  name: string,
  steps: (page: Page) => Promise<unknown>,
): Scenario {
  return {
    name,
    signInAs: 'admin',
    steps: page => openPriceImport(page).then(() => steps(page)),
  };
}

export const scenarios: Scenario[] = [
  { name: 'file', signInAs: 'admin', steps: openPriceImport },
  createPriceScenario('unreadable', page =>
    chooseFile(page, 'prices.xls', '<html></html>'),
  ),
  createPriceScenario('columns', page =>
    chooseFile(page, 'prices-merged-header.xlsx'),
  ),
  createPriceScenario('ambiguous', page =>
    chooseFile(page, '价格.csv', '名称,单位,单价,报价\n室内门,樘,1200,1450'),
  ),
  createPriceScenario('skipped-rows', page =>
    previewFile(page, 'prices-merged-header.xlsx'),
  ),
  createPriceScenario('updated-prices', page =>
    previewFile(
      page,
      'prices.csv',
      'category,name,unit,price,note\nInstallation,Skirting,m,29.5,Supplied and fitted\nTiling,Grouting,m2,28,',
    ),
  ),
  createPriceScenario('up-to-date', page =>
    previewFile(
      page,
      'prices.csv',
      'category,name,unit,price,note\nInstallation,Skirting,m,27,Supplied and fitted',
    ),
  ),
  createPriceScenario('no-rows', page =>
    previewFile(page, 'prices.csv', 'name,unit,price\nTotal,,80'),
  ),
  {
    name: 'customers',
    signInAs: 'sales',
    async steps(page) {
      await openTab(page, 'Customers', 'Import a spreadsheet');
      await previewFile(page, 'customers.xlsx');
    },
  },
  {
    name: 'budget',
    signInAs: 'designer',
    async steps(page) {
      await openProject(page, 'Orchid Garden 4-1101', 'Budget');
      await pressButtons(page, 'Open budget', 'Add lines', 'Import');
      await previewFile(page, 'quotation-by-room.xlsx');
    },
  },
  {
    name: 'company-export',
    signInAs: 'admin',
    steps: page => openTab(page, 'Me', 'Export'),
  },
];
