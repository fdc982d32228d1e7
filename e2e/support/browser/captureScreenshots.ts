import { chromium, type Browser } from '@playwright/test';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runScript } from '../../../dev/runner/runScript';
import {
  captureScenario,
  getScreenshotPath,
  SCREENSHOT_DIRECTORY,
} from './captureScenario';
import { launchOptions } from './launchOptions';
import { loadScenarios, type Scenario } from './scenarios';
import startPreview from './startPreview';
import { parseVariants, type Variant } from './variants';
import { writeContactSheets } from './writeContactSheets';

async function captureScenarios(
  browser: Browser,
  scenarios: Scenario[],
  variants: Variant[],
) {
  for (const scenario of scenarios) {
    const errors = await captureScenario(browser, scenario, variants);
    console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${scenario.name}`);
    for (const error of errors) {
      console.log(`  ${error}`);
      process.exitCode = 1;
    }
  }

  const imagePaths = variants
    .flatMap(variant =>
      scenarios.map(({ name }) => getScreenshotPath(name, variant.name)),
    )
    .filter(imagePath => existsSync(imagePath));
  const sheetPaths = await writeContactSheets(
    browser,
    imagePaths,
    path.join(SCREENSHOT_DIRECTORY, 'sheet'),
  );
  console.log(['Contact sheets:', ...sheetPaths].join('\n  '));
}

// Usage: npm run screenshots -- [NAME_PATTERN] [--variants light-en-390,dark-zh-320]
void runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { variants: { type: 'string' } },
    allowPositionals: true,
  });
  const variants = parseVariants(values.variants);
  const filter = new RegExp(positionals.join('|'));
  const scenarios = await loadScenarios(filter);
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches ${filter}.`);
  }

  rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  const stopPreview = await startPreview();
  try {
    const browser = await chromium.launch(launchOptions);
    await captureScenarios(browser, scenarios, variants).finally(() =>
      browser.close(),
    );
  } finally {
    await stopPreview();
  }
});
