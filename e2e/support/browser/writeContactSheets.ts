import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SCREENS_PER_SHEET = 4;
const SHEET_STYLE = `
  body { display: inline-flex; gap: 16px; margin: 0; padding: 16px; background: #52525b; }
  figure { margin: 0; color: white; font: 13px sans-serif; }
  img { display: block; margin-top: 6px; }`;

function createFigureHtml(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  const caption = path.basename(imagePath, '.png');
  return `<figure>${caption}<img srcset="${source} 2x"></figure>`;
}

/** Joins `imagePaths` side by side into `<pathPrefix>-<number>.png`, and returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: 1800, height: 1000 },
  });
  const sheetPaths: string[] = [];
  for (let index = 0; index < imagePaths.length; index += SCREENS_PER_SHEET) {
    const figures = imagePaths
      .slice(index, index + SCREENS_PER_SHEET)
      .map(createFigureHtml);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(`<style>${SHEET_STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
