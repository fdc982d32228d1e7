import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** A snake_case value, an unfilled placeholder, or a JavaScript value that was printed as text. */
const RAW_VALUE_PATTERN = /\b[a-z]+_[a-z_]+\b|\{\{|\b(undefined|null|NaN)\b/;

export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    // A sheet under another: react-native-web removes its role but keeps aria-modal.
    .exclude('[aria-modal="true"]:not([role])')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, help, nodes }) =>
        `axe ${id} (${nodes.length} elements): ${help}\n    ${nodes[0].html}`,
    );
}

/** Returns the texts that show a raw value, and those with an amount that are truncated. */
export async function findTextDefects(page: Page): Promise<string[]> {
  // react-native-web gives each top-level Text the attribute dir="auto".
  const texts = await page
    .locator('[dir="auto"]:not(input, textarea):visible')
    .evaluateAll(elements =>
      elements.map(element => ({
        text: element.textContent ?? '',
        isTruncated:
          getComputedStyle(element).overflow !== 'visible' &&
          (element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight * 1.2),
      })),
    );
  return [
    ...texts
      .filter(({ text }) => RAW_VALUE_PATTERN.test(text))
      .map(({ text }) => `raw value: ${text}`),
    ...texts
      .filter(({ text, isTruncated }) => isTruncated && text.includes('¥'))
      .map(({ text }) => `truncated amount: ${text}`),
  ];
}
