import type { Page } from '@playwright/test';

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name }).last().click();
  }
}

export function openProjectList(page: Page) {
  return page.getByRole('tab', { name: 'Projects' }).click();
}

/** Finds the project by a search, and opens it at the tab `sectionName`. */
export async function openProject(
  page: Page,
  name: string,
  sectionName = 'Overview',
) {
  await openProjectList(page);
  await page.getByRole('checkbox', { name: 'All' }).click();
  await pressButtons(page, 'Search projects');
  const searchResponse = page.waitForResponse(/\/projects\?.*searchText/);
  await page.getByPlaceholder('Search project').fill(name);
  await searchResponse;
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .last()
    .click();
  await page.getByRole('tab', { name: sectionName }).last().click();
}
