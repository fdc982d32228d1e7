import type { Page } from '@playwright/test';
import { fetchDevLogins } from '../../../dev/runner/devLogins';
import type { Role } from '../api';
import { getServerUrl } from '../startServer';

/** Opens the app without the preview's panel. With `phone`, it signs in as that user. */
export async function openApp(page: Page, phone?: string) {
  const url = new URL('app.html', process.env.MORTISE_PREVIEW_URL);
  url.searchParams.set('serverUrl', getServerUrl());
  if (phone) {
    url.searchParams.set('signInAs', phone);
  }
  await page.goto(url.href);
}

/** Returns the phone of the demo login that has `role` and the fewest other roles. */
export async function getDemoPhone(role: Role): Promise<string> {
  const [login] = (await fetchDevLogins(getServerUrl()))
    .filter(({ roles }) => roles.includes(role))
    .sort((first, second) => first.roles.length - second.roles.length);
  if (!login) {
    throw new Error(`The demo company has no login with the role "${role}".`);
  }
  return login.phone;
}
