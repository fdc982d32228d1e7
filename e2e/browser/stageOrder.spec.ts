import { expect, test } from '@playwright/test';
import { getDemoPhone, openApp } from '../support/browser/openApp';
import { openProject } from '../support/browser/projects';

const LONG_PRESS_MS = 500;

test('dragging a pending stage changes the order', async ({ page }) => {
  await openApp(page, await getDemoPhone('pm'));
  await openProject(page, 'Cedar Heights 7-704', 'Progress');
  const reorderResponse = page.waitForResponse(
    response =>
      response.url().endsWith('/stages/reorder') &&
      response.request().method() === 'POST',
  );
  // react-native-sortables ignores touches until it positions the rows, 100 ms after their layout.
  await page
    .locator('[style*="position: absolute"]')
    .getByRole('button', { name: 'Reorder Painting' })
    .waitFor();
  const target = await page
    .getByRole('button', { name: 'Reorder Painting' })
    .boundingBox();

  await page.getByRole('button', { name: 'Reorder Carpentry' }).hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(
    target!.x + target!.width / 2,
    target!.y + target!.height,
    { steps: 20 },
  );
  await page.mouse.up();

  const { items } = await (await reorderResponse).json();
  expect(items.slice(4, 6)).toMatchObject([
    { name: 'Painting' },
    { name: 'Carpentry' },
  ]);
});
