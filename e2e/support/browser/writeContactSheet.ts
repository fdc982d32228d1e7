import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SHEET_STYLE = `
  body { display: inline-flex; flex-wrap: wrap; max-width: 1640px; gap: 8px; margin: 0; padding: 8px; background: #52525b; }
  figure { margin: 0; color: white; font: 12px sans-serif; }
  img { display: block; margin-top: 4px; }`;

function createFigureHtml(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  const caption = path.basename(imagePath, '.png');
  return `<figure>${caption}<img srcset="${source} 2x"></figure>`;
}

/** Joins `imagePaths` into one image at `outputPath`. */
export async function writeContactSheet(
  browser: Browser,
  imagePaths: string[],
  outputPath: string,
) {
  const page = await browser.newPage({
    viewport: { width: 1800, height: 1000 },
  });
  const figures = imagePaths.map(createFigureHtml).join('');
  await page.setContent(`<style>${SHEET_STYLE}</style>${figures}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
