import { expect, test } from '@playwright/test';
import { addMember, createCompany, unwrap } from '../support/api';
import { attachPicture } from '../support/browser/attachPicture';
import { openApp } from '../support/browser/openApp';
import { pressButtons } from '../support/browser/projects';
import { createSite } from '../support/sync/createSite';

test('acceptance check 9: a site log with a photo is pending in airplane mode, and syncs when back online', async ({
  page,
  context,
}) => {
  const admin = await createCompany();
  const manager = await addMember(admin, ['pm']);
  const { project, stageId } = await createSite(admin, manager);
  await openApp(page, manager.phone);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await pressButtons(page, project.name);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await pressButtons(page, 'Post log');

  await context.setOffline(true);
  await pressButtons(page, 'Add photo');
  await attachPicture(page, 'Take photo');
  await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await pressButtons(page, 'Save log');
  await expect(page.getByText('Offline · 1 pending')).toBeVisible();

  await context.setOffline(false);
  const listSiteLogs = async () =>
    (
      await unwrap(
        admin.api.GET('/site-logs', { params: { query: { stageId } } }),
      )
    ).items;
  await expect
    .poll(listSiteLogs)
    .toMatchObject([{ photos: [{ key: expect.any(String) }] }]);
  await expect(page.getByText(/pending|Offline/i)).toHaveCount(0);
});
