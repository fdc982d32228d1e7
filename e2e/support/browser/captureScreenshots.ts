import { chromium } from '@playwright/test';
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runScript } from '../../../dev/runner/runScript';
import { captureScenario, SCREENSHOT_DIRECTORY } from './captureScenario';
import { launchOptions } from './launchOptions';
import { loadScenarios, type Scenario } from './scenarios';
import startPreview from './startPreview';
import { parseVariants, type Variant } from './variants';

/** Captures scenarios until `pendingScenarios`, which all workers share, is empty. */
async function runWorker(pendingScenarios: Scenario[], variants: Variant[]) {
  const browser = await chromium.launch(launchOptions);
  try {
    let scenario: Scenario | undefined;
    while ((scenario = pendingScenarios.shift())) {
      const errors = await captureScenario(browser, scenario, variants);
      console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${scenario.name}`);
      for (const error of errors) {
        console.log(`  ${error}`);
        process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
  }
}

// Usage: npm run screenshots -- [NAME_PATTERN] [--variants light-en-390,dark-zh-320] [--workers 2]
void runScript(async () => {
  const { values, positionals } = parseArgs({
    options: {
      variants: { type: 'string' },
      workers: { type: 'string', default: String(availableParallelism()) },
    },
    allowPositionals: true,
  });
  const variants = parseVariants(values.variants);
  const workerCount = Number(values.workers);
  if (!Number.isInteger(workerCount) || workerCount < 1) {
    throw new Error(
      `--workers must be a positive integer, not "${values.workers}".`,
    );
  }
  const filter = new RegExp(positionals.join('|'));
  const scenarios = await loadScenarios(filter);
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches ${filter}.`);
  }

  rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  const stopPreview = await startPreview();
  try {
    await Promise.all(
      Array.from({ length: workerCount }, () => runWorker(scenarios, variants)),
    );
    console.log(`Screenshots and contact sheets: ${SCREENSHOT_DIRECTORY}`);
  } finally {
    await stopPreview();
  }
});
