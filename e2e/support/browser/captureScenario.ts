import type { Browser, Page, Request } from '@playwright/test';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { BUILD_DIRECTORY } from '../../../dev/runner/paths';
import { findSeriousViolations, findTextDefects } from './audits';
import { openApp } from './openApp';
import { getSignInPhone, type Scenario } from './scenarios';
import { applyVariant, VIEWPORTS, type Variant } from './variants';
import { writeContactSheet } from './writeContactSheet';

export const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const STEP_TIMEOUT_MS = 20_000;
const IDLE_INTERVAL_MS = 400;
const MAX_IDLE_WAIT_MS = 4_000;

function getScreenshotPath(scenarioName: string, variantName: string) {
  return path.join(SCREENSHOT_DIRECTORY, `${scenarioName}.${variantName}.png`);
}

/** Returns a function that waits for an interval without requests, which also lets transitions end. */
function createIdleWaiter(page: Page) {
  const pendingRequests = new Set<Request>();
  let lastResponseTime = 0;
  function recordResponse(request: Request) {
    pendingRequests.delete(request);
    lastResponseTime = Date.now();
  }
  page.on('request', request => pendingRequests.add(request));
  // `requestfinished` never fires for a response whose body the app does not read.
  page.on('response', response => recordResponse(response.request()));
  page.on('requestfailed', recordResponse);

  return async function waitUntilIdle() {
    // A scenario of a loading state keeps a request pending, hence the deadline.
    const deadline = Date.now() + MAX_IDLE_WAIT_MS;
    do {
      await setTimeout(IDLE_INTERVAL_MS);
    } while (
      Date.now() < deadline &&
      (pendingRequests.size > 0 ||
        Date.now() - lastResponseTime < IDLE_INTERVAL_MS)
    );
  };
}

const lastSignIns = new Map<string | undefined, Promise<unknown>>();

/** Signs in one page at a time for each `phone`, because a new code invalidates the previous one. */
function openAppExclusively(page: Page, phone: string | undefined) {
  const signIn = Promise.allSettled([lastSignIns.get(phone)]).then(async () => {
    await openApp(page, phone);
    await page.locator('#root *').first().waitFor({ state: 'attached' });
  });
  lastSignIns.set(phone, signIn);
  return signIn;
}

/** Writes one screenshot a variant and their contact sheet, and returns the page errors and audit findings. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  variants: Variant[],
): Promise<string[]> {
  const errors: string[] = [];
  const context = await browser.newContext({
    viewport: VIEWPORTS[390],
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', error => errors.push(`page error: ${error.stack}`));
  const waitUntilIdle = createIdleWaiter(page);

  try {
    await openAppExclusively(page, await getSignInPhone(scenario));
    await scenario.steps?.(page);
    await page.mouse.move(0, 0);

    const auditedSchemes = new Set<string>();
    for (const variant of variants) {
      await applyVariant(page, variant);
      await waitUntilIdle();
      await page.screenshot({
        path: getScreenshotPath(scenario.name, variant.name),
      });
      const textDefects = await findTextDefects(page);
      errors.push(...textDefects.map(defect => `${variant.name}: ${defect}`));
      // Contrast depends on the colour scheme; no audited rule depends on language or width.
      if (!auditedSchemes.has(variant.colorScheme)) {
        auditedSchemes.add(variant.colorScheme);
        errors.push(...(await findSeriousViolations(page)));
      }
    }
    await writeContactSheet(
      browser,
      variants.map(({ name }) => getScreenshotPath(scenario.name, name)),
      path.join(SCREENSHOT_DIRECTORY, 'sheets', `${scenario.name}.png`),
    );
  } catch (error) {
    const failurePath = getScreenshotPath(scenario.name, 'failure');
    await page.screenshot({ path: failurePath });
    errors.push(`${error}\n    Screen at the failure: ${failurePath}`);
  } finally {
    await context.close();
  }
  return [...new Set(errors)];
}
