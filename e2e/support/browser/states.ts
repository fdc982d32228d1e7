import type { Page } from '@playwright/test';

const LARGE_TEXT_SCALE = 1.3;

/** Scales every font size and line height, as a phone's text size setting does. A second call changes nothing. */
export async function enlargeText(page: Page) {
  await page.evaluate(scale => {
    // react-native-web ignores `allowFontScaling`, so those texts are pinned to their size.
    document
      .querySelectorAll<HTMLElement>('[data-testid="unscaled-text"]')
      .forEach(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        Object.assign(element.style, { fontSize, lineHeight });
      });
    const rules = [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ]);
    for (const rule of rules) {
      for (const name of ['font-size', 'line-height']) {
        if (rule instanceof CSSStyleRule) {
          const value = rule.style.getPropertyValue(name);
          if (/(px|rem)$/.test(value)) {
            rule.style.setProperty(name, `calc(${value} * ${scale})`);
          }
        }
      }
    }
  }, LARGE_TEXT_SCALE);
}

function disableAbortControllers() {
  AbortController.prototype.abort = () => undefined;
}

/** Leaves the requests whose path matches `pathPattern` unanswered. */
export async function suspendRequests(page: Page, pathPattern: RegExp) {
  // Capturing every variant takes longer than a request's timeout.
  await page.evaluate(disableAbortControllers);
  await page.addInitScript(disableAbortControllers);
  await page.route(
    url => pathPattern.test(url.pathname),
    () => undefined,
  );
}

/** Answers the requests whose path matches `pathPattern` with the API's error `code`. */
export function refuseRequests(
  page: Page,
  pathPattern: RegExp,
  code: 'forbidden' | 'not_found',
) {
  return page.route(
    url => pathPattern.test(url.pathname),
    route =>
      route.fulfill({
        status: code === 'forbidden' ? 403 : 404,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code, message: `The scenario refuses ${pathPattern}.` },
      }),
  );
}

/** Restarts the app with its tokens and nothing else, as after a sign-in. */
export async function restartWithoutCache(page: Page) {
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('values:cache:'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
}
