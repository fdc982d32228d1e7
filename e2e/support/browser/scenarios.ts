import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/runner/paths';
import {
  createCompany,
  createRandomPhone,
  type Member,
  type Role,
} from '../api';
import { getDemoPhone } from './openApp';

/** One screen in one state. Each file in e2e/screenshots exports a `scenarios` array. */
export interface Scenario {
  name: string;
  /** A role of the demo company, another starting state, or a function that arranges data. */
  signInAs:
    | Role
    | 'signed-out'
    | 'no-company'
    | 'new-company'
    | (() => Promise<Member>);
  /** Leads from the first screen to the state, once and in English. */
  steps?: (page: Page) => Promise<unknown>;
}

const SCENARIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/screenshots');

/** Returns the scenarios whose full name, `<file>-<name>`, matches `filter`. */
export async function loadScenarios(filter: RegExp): Promise<Scenario[]> {
  const allScenarios: Scenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY).sort()) {
    const { scenarios }: { scenarios: Scenario[] } = await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    );
    allScenarios.push(
      ...scenarios.map(scenario => ({
        ...scenario,
        name: `${path.parse(fileName).name}-${scenario.name}`,
      })),
    );
  }
  return allScenarios.filter(({ name }) => filter.test(name));
}

export async function getSignInPhone({
  signInAs,
}: Scenario): Promise<string | undefined> {
  if (typeof signInAs === 'function') {
    return (await signInAs()).phone;
  }
  switch (signInAs) {
    case 'signed-out':
      return undefined;
    case 'no-company':
      return createRandomPhone();
    case 'new-company':
      return (await createCompany()).phone;
    default:
      return getDemoPhone(signInAs);
  }
}
