import type { Page } from '@playwright/test';
import type { Scenario } from '../support/browser/scenarios';
import {
  restartWithoutCache,
  suspendRequests,
} from '../support/browser/states';
import { getServerUrl } from '../support/startServer';

function answerRequests(
  page: Page,
  path: string,
  status: number,
  json: object,
) {
  return page.route(getServerUrl() + path, route =>
    route.fulfill({
      status,
      json,
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'starting',
    signInAs: 'sales',
    async steps(page) {
      await suspendRequests(page, /^\/me$/);
      await restartWithoutCache(page);
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'start-failed',
    signInAs: 'sales',
    async steps(page) {
      await page.route(`${getServerUrl()}/me`, route => route.abort());
      await restartWithoutCache(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    // A deactivated user's session ends in the same way.
    name: 'session-expired',
    signInAs: 'sales',
    async steps(page) {
      const error = { code: 'unauthorized', message: 'The session has ended.' };
      await answerRequests(page, '/me', 401, error);
      await answerRequests(page, '/auth/refresh', 401, error);
      await page.reload();
      await page.getByText('You were signed out').waitFor();
    },
  },
  {
    name: 'crash',
    signInAs: 'sales',
    async steps(page) {
      await answerRequests(page, '/workbench', 200, {});
      await page.reload();
      await page.getByRole('button', { name: 'Restart Mortise' }).waitFor();
    },
  },
];
