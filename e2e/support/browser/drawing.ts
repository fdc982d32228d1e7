import type { Page } from '@playwright/test';

/** Drags through `points`, which are [x, y] fractions of the element `testId`. */
export async function drawStroke(
  page: Page,
  testId: string,
  points: number[][],
) {
  const element = page.getByTestId(testId);
  await element.hover();
  const box = await element.boundingBox();
  if (!box) {
    throw new Error(`testId=${testId} is not visible.`);
  }
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: 4,
    });
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}

export function drawSignature(page: Page) {
  const points = Array.from({ length: 24 }, (_value, index) => [
    0.2 + index / 40 + Math.cos(index) / 20,
    0.5 + Math.sin(index) / 5,
  ]);
  return drawStroke(page, 'signature-pad', points);
}
