import { screen, userEvent, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { Image } from 'react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { addDaysToDate, getLocalDate } from '../../src/shared/domain/dates';
import { unwrap, uploadPhoto } from '../support/api';
import { dragFromCenter, drawSignature, layOutView } from '../support/gestures';
import {
  CHECKLIST_NAME,
  createDefect,
  createSite,
  ITEM_TEXTS,
  listDefects,
  PROJECT_NAME,
  type Site,
} from '../support/inspections';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

const [FAILED_ITEM, ...PASSED_ITEMS] = ITEM_TEXTS;

async function startInspection() {
  await pressTab('Inspections');
  await screen.findByText('No inspections yet');
  await pressButton('New inspection');
  await pressButton(/^Project/);
  await pressText(PROJECT_NAME);
  await pressText(CHECKLIST_NAME);
  await pressButton('Start inspection');
}

async function answerItem(text: string, name: 'Pass' | 'Fail' | 'N/A') {
  const options = within(await screen.findByLabelText(text));
  await userEvent.press(options.getByRole('radio', { name }));
}

async function takePhoto(buttonName: string) {
  await pressButton(buttonName);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function answerWithOneFailure() {
  await answerItem(FAILED_ITEM, 'Fail');
  await takePhoto('Add photo');
  await fillField('Note', 'Hollow by the window');
  for (const text of PASSED_ITEMS) {
    await answerItem(text, 'Pass');
  }
}

async function submitInspection() {
  await pressButton('Finish');
  await pressButton('Submit inspection');
}

async function openDefect() {
  await pressTab('Inspections');
  await pressTab('Defects');
  await pressText(FAILED_ITEM);
  await screen.findByText('History');
}

function restartApp(app: { services: FakeServices; unmount: () => void }) {
  app.unmount();
  const services = createFakeServices({ previousServices: app.services });
  return renderApp({ services });
}

async function createFixedDefect(site: Site) {
  const params = { path: { defect_id: await createDefect(site) } };
  const body = { fixPhoto: (await uploadPhoto(site.manager)).key };
  await unwrap(
    site.manager.api.POST('/defects/{defect_id}/fix', { params, body }),
  );
}

test('acceptance check 8: one failure of three items scores 66.67 and opens a defect due in 3 days', async () => {
  const site = await createSite();
  await renderApp({ member: site.inspector });
  await startInspection();

  await answerWithOneFailure();
  await submitInspection();

  await screen.findByRole('button', { name: 'Inspection report' });
  expect(screen.getByText('66.67')).toBeOnTheScreen();
  const today = getLocalDate(new Date(), 'Asia/Shanghai');
  expect(await listDefects(site)).toMatchObject([
    { state: 'open', itemText: FAILED_ITEM, dueDate: addDaysToDate(today, 3) },
  ]);
});

test('a failed critical item is not passed, and is followed through to its verified fix and report', async () => {
  const site = await createSite({ isFirstItemCritical: true });
  const inspectorApp = await renderApp({ member: site.inspector });
  await startInspection();
  await answerWithOneFailure();
  await submitInspection();
  await screen.findByRole('button', { name: 'Inspection report' });
  expect(screen.getByText('Not passed')).toBeOnTheScreen();
  inspectorApp.unmount();

  const managerApp = await renderApp({ member: site.manager });
  await openDefect();
  await takePhoto('Add fix photo');
  await pressButton('Mark fixed');
  await screen.findByText('Waiting for an inspector to verify the fix.');
  managerApp.unmount();

  await renderApp({ member: site.inspector });
  await openDefect();
  await pressButton('Verify fix');
  await screen.findByText('Fix verified');
  await pressButton('View inspection');
  await pressButton('Inspection report');

  expect(await screen.findByTestId('pdf-page')).toBeOnTheScreen();
});

test('a failed item cannot be submitted without its photo and note', async () => {
  await renderApp({ member: (await createSite()).inspector });
  await startInspection();
  for (const text of ITEM_TEXTS) {
    await answerItem(text, text === FAILED_ITEM ? 'Fail' : 'N/A');
  }

  await pressButton('Next unanswered');

  expect(
    await screen.findByText('A failed item needs a photo and a note'),
  ).toBeOnTheScreen();
});

test('an unfinished inspection is restored after a restart', async () => {
  const app = await renderApp({ member: (await createSite()).inspector });
  await startInspection();
  await answerWithOneFailure();

  await restartApp(app);
  await pressTab('Inspections');
  await pressText(CHECKLIST_NAME);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Hollow by the window',
  );
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('a circle that is drawn offline reaches the defect', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_uri, onSuccess) => onSuccess(320, 240));
  const site = await createSite();
  const { services } = await renderApp({ member: site.inspector });
  await startInspection();
  services.network.setOnline(false);
  await answerWithOneFailure();

  await pressButton('Mark the defect');
  await layOutView('photo-area');
  await screen.findByTestId('annotation-canvas');
  dragFromCenter('annotation-gesture');
  await pressButton('Done');
  await submitInspection();
  await screen.findByText(/^Saved on this phone/);
  services.network.setOnline(true);

  await screen.findByRole('button', { name: 'Inspection report' });
  const [{ annotation }] = await listDefects(site);
  expect(annotation?.shapes).toEqual([
    { kind: 'circle', startX: 0.5, startY: 0.5, endX: 0.75, endY: 0.5 },
  ]);
});

test('the customer can sign an inspection', async () => {
  await renderApp({ member: (await createSite()).inspector });
  await startInspection();
  await answerWithOneFailure();

  await pressButton('Finish');
  await pressButton('Add customer signature');
  await drawSignature();
  await pressButton('Submit inspection');

  await screen.findByRole('button', { name: 'Inspection report' });
  expect(screen.getByText('Customer signature')).toBeOnTheScreen();
});

test('an unsent fix keeps its photo across a restart', async () => {
  const site = await createSite();
  await createDefect(site);
  const app = await renderApp({ member: site.manager });
  await openDefect();
  app.services.network.setOnline(false);
  await takePhoto('Add fix photo');
  await pressButton('Mark fixed');
  await screen.findByText(/^Can’t reach the server/);

  const { services } = await restartApp(app);
  await openDefect();
  services.network.setOnline(true);
  await pressButton('Mark fixed');

  await screen.findByText('Marked fixed');
  expect((await listDefects(site))[0].fixPhoto).not.toBeNull();
});

test('a fix is reopened only with a comment', async () => {
  const site = await createSite();
  await createFixedDefect(site);
  await renderApp({ member: site.inspector });
  await openDefect();

  await pressButton('Reopen');
  await pressButton('Reopen defect');
  await screen.findByText('This is required');
  await fillField('What still needs fixing', 'Still hollow');
  await pressButton('Reopen defect');

  expect(await screen.findByText('Reopened')).toBeOnTheScreen();
});

test('a defect is flagged from the day after its due date', async () => {
  const site = await createSite();
  for (const dayCount of [3, 4]) {
    await createDefect(site, subDays(new Date(), dayCount).toISOString());
  }
  await renderApp({ member: site.manager });

  await pressTab('Inspections');
  await pressTab('Defects');

  expect(await screen.findAllByText(FAILED_ITEM)).toHaveLength(2);
  expect(screen.getAllByText(/overdue$/)).toHaveLength(1);
});

test('a manager’s request is fulfilled by the inspection that starts from it', async () => {
  const site = await createSite();
  const managerApp = await renderApp({ member: site.manager });
  await openProject(PROJECT_NAME, 'Inspections');
  await pressButton('Request inspection');
  await pressButton('Send request');
  await screen.findByText('Requested');
  managerApp.unmount();

  await renderApp({ member: site.inspector });
  await pressTab('Inspections');
  await pressText('Whole project');
  await pressButton('Inspect now');
  await pressText(CHECKLIST_NAME);
  await pressButton('Start inspection');
  await answerWithOneFailure();
  await submitInspection();

  await screen.findByRole('button', { name: 'Inspection report' });
  const { items } = await unwrap(site.admin.api.GET('/inspection-requests'));
  expect(items).toEqual([]);
});

test('an admin voids an inspection together with its defect', async () => {
  const site = await createSite();
  await createDefect(site);
  await renderApp({ member: site.admin });
  await pressTab('Inspections');
  await pressText(CHECKLIST_NAME);

  await pressButton('More actions');
  await pressButton('Void inspection');
  await fillField('Reason', 'Wrong project');
  await pressButton('Void inspection');

  await screen.findByText('This inspection is void');
  expect(await listDefects(site)).toMatchObject([{ state: 'voided' }]);
});
