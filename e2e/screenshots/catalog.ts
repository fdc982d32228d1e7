import type { Page } from '@playwright/test';
import { createCompany, unwrap } from '../support/api';
import type { Scenario } from '../support/browser/scenarios';

/** Opens Me, and presses the buttons whose names contain `names`. */
function openFromMe(...names: string[]) {
  return async (page: Page) => {
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    for (const name of names) {
      // A drag handle's name repeats the text of its row.
      await page
        .getByRole('button', { name: new RegExp(`^(?!Reorder).*${name}`) })
        .last()
        .click();
    }
  };
}

async function createCompanyWithoutCatalog() {
  const admin = await createCompany();
  const { api } = admin;
  const prices = await unwrap(
    api.GET('/price-items', { params: { query: { limit: 100 } } }),
  );
  for (const { id } of prices.items) {
    await unwrap(
      api.DELETE('/price-items/{price_item_id}', {
        params: { path: { price_item_id: id } },
      }),
    );
  }
  for (const { id } of (await unwrap(api.GET('/stage-templates'))).items) {
    await unwrap(
      api.DELETE('/stage-templates/{template_id}', {
        params: { path: { template_id: id } },
      }),
    );
  }
  return admin;
}

const BUTTONS_BY_SCENARIO = {
  prices: ['Price list'],
  'prices-menu': ['Price list', 'More actions'],
  'price-item': ['Price list', 'Kitchen cabinet'],
  'price-item-errors': ['Price list', 'Add price item', 'Save'],
  'stage-templates': ['Stage templates'],
  'stage-template': ['Stage templates', 'Full renovation'],
  stage: ['Stage templates', 'Full renovation', 'Day 1 to 5'],
  checklists: ['Checklist templates'],
  checklist: ['Checklist templates', 'Plumbing and wiring'],
  'checklist-item': ['Checklist templates', 'Plumbing and wiring', 'Earthing'],
  'checklist-errors': ['Checklist templates', 'New template', 'Save'],
  'budget-templates': ['Budget templates'],
  'budget-template': ['Budget templates', 'Standard flat'],
  'budget-line': ['Budget templates', 'Standard flat', 'Floor tiling'],
  picker: ['Budget templates', 'Standard flat', 'Add items'],
};

export const scenarios: Scenario[] = [
  ...Object.entries(BUTTONS_BY_SCENARIO).map(
    ([name, buttonNames]): Scenario => ({
      name,
      signInAs: 'admin',
      steps: openFromMe(...buttonNames),
    }),
  ),
  {
    name: 'prices-no-results',
    signInAs: 'admin',
    async steps(page) {
      await openFromMe('Price list')(page);
      await page.getByPlaceholder('Search items').fill('Skylight');
      await page.getByText('No results').waitFor();
    },
  },
  {
    name: 'prices-materials',
    signInAs: 'admin',
    async steps(page) {
      await openFromMe('Price list')(page);
      await page.getByText(/^Materials \d/).click();
      await page.getByText('Emulsion paint').waitFor();
    },
  },
  {
    name: 'prices-empty',
    signInAs: createCompanyWithoutCatalog,
    steps: openFromMe('Price list'),
  },
  {
    name: 'templates-empty',
    signInAs: createCompanyWithoutCatalog,
    steps: openFromMe('Stage templates'),
  },
];
