import type { Page } from '@playwright/test';
import { unwrap } from '../support/api';
import {
  openProject,
  openProjectList,
  pressButtons,
} from '../support/browser/projects';
import type { Scenario } from '../support/browser/scenarios';
import { refuseRequests, suspendRequests } from '../support/browser/states';
import { createMeasuredProject } from '../support/budgets';

const RIVERSIDE = 'Riverside 12-1803';
const LONG_NAME =
  '滨江国际花园二期观澜府十二号楼三单元顶层复式 Riverside International Gardens penthouse';

async function createExtremeProject() {
  const { admin, project } = await createMeasuredProject();
  await unwrap(
    admin.api.PATCH('/projects/{project_id}', {
      params: { path: { project_id: project.id } },
      body: {
        name: LONG_NAME,
        contractAmount: '9999999.99',
        updatedAt: project.updatedAt,
      },
    }),
  );
  return admin;
}

function openMenuAction(actionName: string) {
  return async (page: Page) => {
    await openProject(page, 'Lakeview 2-601');
    await pressButtons(page, 'More actions', actionName);
  };
}

export const scenarios: Scenario[] = [
  { name: 'list', signInAs: 'pm', steps: openProjectList },
  { name: 'empty', signInAs: 'new-company', steps: openProjectList },
  {
    name: 'search',
    signInAs: 'admin',
    async steps(page) {
      await openProjectList(page);
      await pressButtons(page, 'Search projects');
      await page.getByPlaceholder('Search project').fill('an');
      await page
        .getByRole('button', { name: new RegExp(`^${RIVERSIDE}`) })
        .waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'overview',
    signInAs: 'pm',
    steps: page => openProject(page, RIVERSIDE),
  },
  {
    name: 'overview-design',
    signInAs: 'admin',
    steps: page => openProject(page, 'Lakeview 2-601'),
  },
  {
    name: 'overview-completed',
    signInAs: 'inspector',
    steps: page => openProject(page, 'Jade Bay 6-301'),
  },
  {
    name: 'overview-cancelled',
    signInAs: 'admin',
    steps: page => openProject(page, 'Pine Ridge 8-202'),
  },
  { name: 'form', signInAs: 'admin', steps: openMenuAction('Edit project') },
  {
    name: 'cancellation',
    signInAs: 'admin',
    steps: openMenuAction('Cancel project'),
  },
  {
    name: 'deletion',
    signInAs: 'admin',
    steps: openMenuAction('Delete project'),
  },
  {
    name: 'conversion',
    signInAs: 'admin',
    async steps(page) {
      await page.getByRole('tab', { name: 'Customers' }).click();
      await page.getByPlaceholder('Search name').fill('Wang Lei');
      await page
        .getByRole('button', { name: /^\w* ?Wang Lei/ })
        .last()
        .click();
      await pressButtons(page, 'Convert to project');
    },
  },
  {
    name: 'album',
    signInAs: 'pm',
    async steps(page) {
      await openProject(page, RIVERSIDE);
      await pressButtons(page, 'Album');
    },
  },
  {
    name: 'album-by-room',
    signInAs: 'pm',
    async steps(page) {
      await openProject(page, RIVERSIDE);
      await pressButtons(page, 'Album');
      await page.getByRole('radio', { name: 'By room' }).click();
      await page.getByRole('radio', { name: 'Kitchen' }).click();
    },
  },
  {
    name: 'list-loading',
    signInAs: 'new-company',
    async steps(page) {
      await suspendRequests(page, /^\/projects$/);
      await page.reload();
      await openProjectList(page);
    },
  },
  {
    name: 'gone',
    signInAs: createExtremeProject,
    async steps(page) {
      await refuseRequests(page, /^\/projects\/[\w-]{36}$/, 'not_found');
      await page.reload();
      await openProjectList(page);
      await pressButtons(page, LONG_NAME);
    },
  },
  {
    name: 'list-extreme',
    signInAs: createExtremeProject,
    steps: openProjectList,
  },
  {
    name: 'overview-extreme',
    signInAs: createExtremeProject,
    steps: page => openProject(page, LONG_NAME),
  },
  {
    name: 'album-empty',
    signInAs: createExtremeProject,
    async steps(page) {
      await openProject(page, LONG_NAME);
      await pressButtons(page, 'Album');
    },
  },
];
