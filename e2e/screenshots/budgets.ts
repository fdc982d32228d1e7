import type { Page } from '@playwright/test';
import { openProject, pressButtons } from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { refuseRequests, suspendRequests } from '../support/browser/states';
import { VIEWPORTS } from '../support/browser/variants';
import {
  createDraft,
  createFloorLine,
  createLine,
  createMeasuredProject,
  createRoom,
  PROJECT_NAME,
  rejectBudget,
  submitBudget,
} from '../support/budgets';

const DRAFT_PROJECT = 'Orchid Garden 4-1101';
const SUBMITTED_PROJECT = 'Sunrise 5-904';
const APPROVED_PROJECT = 'Cedar Heights 7-704';
const BUDGET_PATH_PATTERN = /^\/budgets\/[^/]+$/;

function openSection(projectName: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await openProject(page, projectName, 'Budget');
    await pressButtons(page, ...buttonNames);
  };
}

function openBudget(projectName: string, ...buttonNames: string[]) {
  return openSection(projectName, 'Open budget', ...buttonNames);
}

async function createProjectWithExtremeLines() {
  const [livingRoom, study] = [createRoom(), createRoom('Study', 'other')];
  const { designer, project, saveRooms } = await createMeasuredProject([
    livingRoom,
    study,
  ]);
  await createDraft(designer, project.id, [
    createFloorLine(study, { name: 'Ceiling emulsion' }),
    createFloorLine(livingRoom, {
      name: 'Porcelain tiles 800 × 800',
      unit: 'box',
      wastageRate: '0.1',
      coveragePerUnit: '1.44',
    }),
    createLine({
      name: '意大利进口天然大理石拼花地面铺贴（含六面防护、结晶处理及成品保护）',
      qty: '1',
      unit: '项',
      unitPrice: '9999999.99',
      isOwnerSupplied: true,
    }),
  ]);
  await saveRooms([livingRoom]);
  return designer;
}

async function createProjectWithManyLines() {
  const { designer, project } = await createMeasuredProject();
  const lines = Array.from({ length: 500 }, (_value, index) =>
    createLine({ name: `Item ${index + 1}` }),
  );
  await createDraft(designer, project.id, lines);
  return designer;
}

async function createProjectWithRejection() {
  const { designer, reviewer, project } = await createMeasuredProject();
  const { id } = await createDraft(designer, project.id, [createLine()]);
  await submitBudget(designer, id);
  await rejectBudget(
    reviewer,
    id,
    'The waterproofing of the balcony is missing.',
  );
  return designer;
}

async function createProjectWithoutBudget() {
  return (await createMeasuredProject()).designer;
}

export const scenarios: Scenario[] = [
  {
    name: 'section-draft',
    signInAs: 'designer',
    steps: openSection(DRAFT_PROJECT),
  },
  {
    name: 'section-approved',
    signInAs: 'pm',
    steps: openSection(APPROVED_PROJECT),
  },
  {
    name: 'section-empty',
    signInAs: createProjectWithoutBudget,
    steps: openSection(PROJECT_NAME),
  },
  {
    name: 'editor-empty',
    signInAs: createProjectWithoutBudget,
    steps: openSection(PROJECT_NAME, 'Start an empty budget'),
  },
  {
    name: 'editor',
    signInAs: 'designer',
    steps: openBudget(DRAFT_PROJECT, 'Demolition'),
  },
  {
    name: 'editor-by-room',
    signInAs: 'designer',
    async steps(page) {
      await openBudget(DRAFT_PROJECT)(page);
      await page.getByRole('radio', { name: 'By room' }).click();
    },
  },
  {
    name: 'editor-extreme',
    signInAs: createProjectWithExtremeLines,
    steps: openBudget(PROJECT_NAME),
  },
  {
    name: 'editor-unsaved',
    signInAs: createProjectWithExtremeLines,
    async steps(page) {
      await openBudget(PROJECT_NAME, 'Ceiling emulsion')(page);
      await page.route('**/budgets/*', route => route.abort());
      await pressButtons(page, 'Done');
      await page.getByText('1 change isn’t saved yet').last().waitFor();
    },
  },
  {
    name: 'line-formula',
    signInAs: createProjectWithExtremeLines,
    steps: openBudget(PROJECT_NAME, 'Porcelain tiles'),
  },
  {
    name: 'line-errors',
    signInAs: 'designer',
    async steps(page) {
      await openBudget(DRAFT_PROJECT, 'Add lines', 'Enter a line')(page);
      await page.getByRole('button', { name: 'Add', exact: true }).click();
    },
  },
  {
    name: 'add-lines',
    signInAs: 'designer',
    steps: openBudget(DRAFT_PROJECT, 'Add lines'),
  },
  {
    name: 'picked-items',
    signInAs: 'designer',
    async steps(page) {
      await openBudget(
        DRAFT_PROJECT,
        'Add lines',
        'Pick from price list',
      )(page);
      await page
        .getByRole('checkbox', { name: 'Plasterboard ceiling' })
        .click();
      await page.getByRole('checkbox', { name: 'Kitchen cabinet' }).click();
      await pressButtons(page, 'Add 2');
      await page.getByRole('checkbox', { name: 'Main bedroom' }).click();
    },
  },
  {
    name: 'adjustments',
    signInAs: 'designer',
    steps: openBudget(DRAFT_PROJECT, 'More actions', 'Rates and discount'),
  },
  {
    name: 'review',
    signInAs: 'reviewer',
    steps: openBudget(SUBMITTED_PROJECT),
  },
  {
    name: 'comparison',
    signInAs: 'reviewer',
    steps: openBudget(SUBMITTED_PROJECT, 'changes since'),
  },
  {
    name: 'approved',
    signInAs: 'designer',
    steps: openBudget(APPROVED_PROJECT),
  },
  {
    name: 'approved-for-reader',
    signInAs: 'pm',
    steps: openBudget(APPROVED_PROJECT),
  },
  {
    name: 'line-read-only',
    signInAs: 'pm',
    steps: openBudget(APPROVED_PROJECT, 'Strip old putty'),
  },
  {
    name: 'take-off',
    signInAs: 'pm',
    steps: openSection(APPROVED_PROJECT, 'Take-off'),
  },
  {
    name: 'editor-500-lines',
    signInAs: createProjectWithManyLines,
    steps: openBudget(PROJECT_NAME),
  },
  {
    name: 'editor-totals',
    signInAs: createProjectWithExtremeLines,
    async steps(page) {
      await openBudget(PROJECT_NAME)(page);
      await page.setViewportSize(VIEWPORTS[320]);
      await pressButtons(page, 'Total · Saved');
    },
  },
  {
    name: 'menu',
    signInAs: 'designer',
    steps: openBudget(DRAFT_PROJECT, 'More actions'),
  },
  {
    name: 'rejected',
    signInAs: 'designer',
    steps: openSection(DRAFT_PROJECT, 'Rejected'),
  },
  {
    name: 'section-rejected',
    signInAs: createProjectWithRejection,
    steps: openSection(PROJECT_NAME),
  },
  {
    name: 'section-review',
    signInAs: 'reviewer',
    steps: openSection(SUBMITTED_PROJECT),
  },
  {
    name: 'section-extreme',
    signInAs: createProjectWithExtremeLines,
    steps: openSection(PROJECT_NAME),
  },
  {
    name: 'comparison-prices',
    signInAs: createProjectWithExtremeLines,
    steps: openBudget(PROJECT_NAME, 'More actions', 'Changes and prices'),
  },
  {
    name: 'editor-loading',
    signInAs: 'designer',
    async steps(page) {
      await suspendRequests(page, BUDGET_PATH_PATTERN);
      await openBudget(DRAFT_PROJECT)(page);
    },
  },
  {
    name: 'editor-deleted',
    signInAs: 'designer',
    async steps(page) {
      await refuseRequests(page, BUDGET_PATH_PATTERN, 'not_found');
      await openBudget(DRAFT_PROJECT)(page);
      await page.getByRole('button', { name: 'Go back' }).waitFor();
    },
  },
];
