import { expect, test, type Browser, type Page } from '@playwright/test';
import { createRandomPhone, fetchSignInCode } from '../support/api';
import { attachPicture } from '../support/browser/attachPicture';
import { openApp } from '../support/browser/openApp';
import { openProject, pressButtons } from '../support/browser/projects';

const CUSTOMER_NAME = 'Sun Hao';
const PROJECT_NAME = 'Riverside 12-1803';
const STAGE_NAMES = [
  'Demolition',
  'Plumbing and wiring',
  'Waterproofing',
  'Tiling',
  'Carpentry',
  'Painting',
  'Installation',
  'Cleaning',
];

async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).last().click();
}

async function chooseOption(page: Page, fieldName: string, name: string) {
  await pressButtons(page, fieldName);
  await page.getByRole('radio', { name }).click();
}

function expectText(page: Page, text: string | RegExp) {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

/** Restarts the app, and opens a task on its Workbench. */
async function openTask(page: Page, title: string) {
  await page.reload();
  await pressButtons(page, title);
}

/** Signs in through the screens, on a phone of the person's own. */
async function signInOnNewPhone(browser: Browser): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  const phone = createRandomPhone();
  await openApp(page);
  await fillFields(page, { 'Phone number': phone });
  await pressButtons(page, 'Send code');
  await expectText(page, 'Enter your code');
  await fillFields(page, { 'Sign-in code': await fetchSignInCode(phone) });
  return page;
}

async function inviteColleague(
  browser: Browser,
  admin: Page,
  role: string,
  name: string,
): Promise<Page> {
  await pressButtons(admin, 'Invite a colleague');
  await admin.getByRole('checkbox', { name: role }).click();
  await pressButtons(admin, 'Create invite code');
  const code = await admin
    .getByRole('dialog')
    .getByText(/^[2-9A-Z]{6}$/)
    .innerText();
  await pressButtons(admin, 'Close');

  const page = await signInOnNewPhone(browser);
  await fillFields(page, { 'Your name': name, 'Invite code': code });
  await pressButtons(page, 'Join company');
  await expectText(page, 'No tasks today');
  return page;
}

test('a new company takes a lead to a completed project, each step in its own role', async ({
  browser,
}) => {
  test.slow();
  const admin = await signInOnNewPhone(browser);
  await admin.getByText('New company', { exact: true }).click();
  await fillFields(admin, {
    'Your name': 'Zhang Wei',
    'Company name': 'Test Decor',
  });
  await pressButtons(admin, 'Create company', 'Quick actions', 'Invite staff');
  const sales = await inviteColleague(
    browser,
    admin,
    'Sales consultant',
    'Li Na',
  );
  const designer = await inviteColleague(browser, admin, 'Designer', 'Zhao Yi');
  const reviewer = await inviteColleague(
    browser,
    admin,
    'Reviewer',
    'Qian Hui',
  );
  const manager = await inviteColleague(
    browser,
    admin,
    'Project manager',
    'Deng Kai',
  );
  const inspector = await inviteColleague(
    browser,
    admin,
    'Inspector',
    'Fan Wei',
  );

  await test.step('sales records the lead and books a visit', async () => {
    await pressButtons(sales, 'Add customer');
    await fillFields(sales, {
      Name: CUSTOMER_NAME,
      Phone: '13500130932',
      'Property address': PROJECT_NAME,
      Area: '105',
    });
    await pressButtons(sales, 'Save customer', 'Book visit');
    await expectText(sales, 'No other visits that day.');
    await pressButtons(sales, 'Book visit');
    await expectText(sales, 'Visit booked');
  });

  await test.step('the designer measures', async () => {
    await openTask(designer, `Measure for ${CUSTOMER_NAME}`);
    await pressButtons(
      designer,
      'Start measuring',
      'Add room',
      'Measure this room',
    );
    await fillFields(designer, { Length: '4', Width: '3.5', Height: '2.8' });
    await pressButtons(designer, 'All rooms', 'Submit');
    await expectText(sales, 'Measurement submitted');
  });

  await test.step('sales converts the lead', async () => {
    await pressButtons(sales, 'Convert to project');
    await chooseOption(sales, 'Designer', 'Zhao Yi');
    await chooseOption(sales, 'Project manager', 'Deng Kai');
    await pressButtons(sales, 'Create project');
    await expectText(sales, 'Overview');
  });

  await test.step('the design is submitted and approved', async () => {
    await designer.reload();
    await openProject(designer, PROJECT_NAME, 'Designs');
    await pressButtons(designer, 'Add design');
    await fillFields(designer, { Title: 'Open kitchen' });
    await attachPicture(designer, 'Add files');
    await designer.getByRole('button', { name: /^Remove/ }).waitFor();
    await pressButtons(designer, 'Save draft', 'Submit for review');
    await openTask(reviewer, 'Review design v1');
    await pressButtons(reviewer, 'Approve', 'Confirm approval');
    await expectText(designer, 'Approved');
  });

  await test.step('the budget is generated, submitted and approved', async () => {
    await pressButtons(designer, 'Back');
    await openTab(designer, 'Budget');
    await pressButtons(
      designer,
      'Generate from measurement',
      'Submit for review',
    );
    await openTask(reviewer, 'Review budget v1');
    await pressButtons(reviewer, 'Approve', 'Confirm approval');
    await expectText(designer, 'Approved');
  });

  await test.step('the manager plans the stages and runs all but the last', async () => {
    await openProject(manager, PROJECT_NAME, 'Progress');
    await pressButtons(manager, 'Plan stages', 'Create stages');
    for (const name of STAGE_NAMES.slice(0, -1)) {
      await pressButtons(
        manager,
        `Start ${name}`,
        'Start stage',
        'Complete',
        'Complete stage',
      );
      await expect(manager.getByRole('dialog')).toHaveCount(0);
    }
  });

  await test.step('the inspector finds a defect', async () => {
    await pressButtons(inspector, 'New inspection');
    await expectText(inspector, 'Start inspection');
    await pressButtons(inspector, 'Project');
    await inspector.getByText(PROJECT_NAME).last().click();
    await inspector.getByRole('radio', { name: /^Painting/ }).click();
    await pressButtons(inspector, 'Start inspection');
    await inspector.getByRole('radio', { name: 'Fail' }).first().click();
    await pressButtons(inspector, 'Add photo');
    await attachPicture(inspector, 'Take photo');
    await fillFields(inspector, { Note: 'Paint is peeling by the window' });
    for (const passOption of (
      await inspector.getByRole('radio', { name: 'Pass' }).all()
    ).slice(1)) {
      await passOption.click();
    }
    await pressButtons(inspector, 'Finish', 'Submit inspection');
    await expectText(inspector, 'Inspection report');
  });

  await test.step('the manager finishes the last stage and fixes the defect', async () => {
    await pressButtons(
      manager,
      'Start Cleaning',
      'Start stage',
      'Complete',
      'Complete stage',
    );
    await expect(manager.getByRole('dialog')).toHaveCount(0);
    await openTask(manager, 'Fix:');
    await pressButtons(manager, 'Add fix photo');
    await attachPicture(manager, 'Take photo');
    await manager.getByRole('button', { name: 'Remove photo' }).waitFor();
    await pressButtons(manager, 'Mark fixed');
    await expectText(manager, 'Waiting for an inspector');
  });

  await test.step('verifying the fix completes the project', async () => {
    await admin.reload();
    await openProject(admin, PROJECT_NAME);
    await expectText(admin, /^Construction/);
    await openTask(inspector, 'Verify:');
    await pressButtons(inspector, 'Verify fix');
    await expectText(admin, /^Completed/);
  });
});
