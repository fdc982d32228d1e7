import type { Page } from '@playwright/test';
import type { Scenario } from '../support/browser/scenarios';
import { openFromMe } from './settings';

async function openInbox(page: Page) {
  await openFromMe()(page);
  await page
    .getByRole('button', { name: /^Notifications/ })
    .last()
    .click();
}

/** The test server has no SMTP relay, so the response is changed to offer the digest. */
async function openSettingsWithDigest(page: Page) {
  await page.route('**/notification-settings', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), isDigestAvailable: true };
    await route.fulfill({ response, json });
  });
  await openFromMe('Notification settings')(page);
}

export const scenarios: Scenario[] = [
  { name: 'inbox-manager', signInAs: 'pm', steps: openInbox },
  { name: 'inbox-designer', signInAs: 'designer', steps: openInbox },
  { name: 'inbox-empty', signInAs: 'new-company', steps: openInbox },
  { name: 'settings', signInAs: 'pm', steps: openSettingsWithDigest },
  {
    name: 'digest',
    signInAs: 'pm',
    async steps(page) {
      await openSettingsWithDigest(page);
      await page.getByRole('switch', { name: 'Daily summary' }).click();
      await page.getByRole('button', { name: 'Turn on' }).click();
    },
  },
];
