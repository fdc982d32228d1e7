import type { Page } from '@playwright/test';
import { addMember, createCompany, unwrap } from '../support/api';
import type { Scenario } from '../support/browser/scenarios';
import { createCustomer, createSite } from '../support/sync/createSite';

/** Opens the Me tab, then presses the last element with each of `texts`. */
export function openFromMe(...texts: string[]) {
  return async (page: Page) => {
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    for (const text of texts) {
      await page.getByText(text, { exact: true }).last().click();
    }
  };
}

function createAdminScenario(name: string, ...texts: string[]): Scenario {
  return { name, signInAs: 'admin', steps: openFromMe(...texts) };
}

const STAFF = 'Staff and invites';
const LONG_NAME = '欧阳娜塔莎 Natasha Ouyang-Fitzgerald';

async function createCompanyWithUnassignedWork() {
  const admin = await createCompany();
  const member = await addMember(admin, ['sales', 'pm'], LONG_NAME);
  await createCustomer(member, 'Wang Lei');
  await createSite(admin, member);
  await unwrap(
    admin.api.POST('/users/{user_id}/deactivate', {
      params: { path: { user_id: member.user.id } },
      body: {},
    }),
  );
  return admin;
}

export const scenarios: Scenario[] = [
  createAdminScenario('me-admin'),
  { name: 'me-member', signInAs: 'pm', steps: openFromMe() },
  createAdminScenario('language', 'Language'),
  createAdminScenario('sign-out', 'Sign out'),
  {
    name: 'company',
    signInAs: 'new-company',
    steps: openFromMe('Company profile'),
  },
  createAdminScenario('documents', 'Documents and warranty'),
  createAdminScenario('rates', 'Fee rates'),
  createAdminScenario('staff', STAFF),
  createAdminScenario('invites', STAFF, 'Invites'),
  {
    name: 'invites-empty',
    signInAs: 'new-company',
    steps: openFromMe(STAFF, 'Invites'),
  },
  createAdminScenario('invite-form', STAFF, 'Invite a colleague'),
  {
    name: 'invite-code',
    signInAs: 'admin',
    async steps(page) {
      await openFromMe(STAFF, 'Invites')(page);
      await page.getByText(/^Until /).click();
    },
  },
  createAdminScenario('member', STAFF, 'Zhao Yi'),
  createAdminScenario('deactivation', STAFF, 'Zhao Yi', 'Deactivate'),
  createAdminScenario('member-deactivated', STAFF, 'Deactivated', 'Tang Min'),
  createAdminScenario('deactivation-no-work', STAFF, 'Qian Hui', 'Deactivate'),
  {
    name: 'reassignment',
    signInAs: createCompanyWithUnassignedWork,
    steps: openFromMe(STAFF, 'Deactivated', LONG_NAME, 'Reassign open work'),
  },
  {
    name: 'member-long-name',
    signInAs: createCompanyWithUnassignedWork,
    steps: openFromMe(STAFF, 'Deactivated', LONG_NAME),
  },
  {
    name: 'deactivated-empty',
    signInAs: 'new-company',
    steps: openFromMe(STAFF, 'Deactivated'),
  },
];
