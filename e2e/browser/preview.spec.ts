import { expect, test } from '@playwright/test';
import { getServerUrl } from '../support/startServer';

test('the preview panel offers the demo logins', async ({ page }) => {
  await page.goto(
    `${process.env.MORTISE_PREVIEW_URL}?serverUrl=${getServerUrl()}`,
  );

  await expect(page.getByRole('button', { name: /Li Na/ })).toBeVisible();
});
