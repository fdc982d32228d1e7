import { screen, userEvent, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { addDaysToDate, getLocalDate } from '../../src/shared/domain/dates';
import { unwrap } from '../support/api';
import { dragFromCenter, drawSignature, layOutView } from '../support/gestures';
import {
  CHECKLIST_NAME,
  createDefect,
  createRequest,
  createSite,
  ITEM_TEXTS,
  listDefects,
  PROJECT_NAME,
} from '../support/inspections';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { createStartedJob } from '../support/progress';
import { createProject } from '../support/projectRecords';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';
import { restartApp, takePhoto } from '../support/siteActions';

const [FAILED_ITEM, ...PASSED_ITEMS] = ITEM_TEXTS;

async function openProjectPicker() {
  await pressTab('Inspections');
  await screen.findByText('No inspections yet');
  await pressButton('New inspection');
  await pressButton(/^Project/);
}

async function startInspection() {
  await openProjectPicker();
  await pressText(PROJECT_NAME);
  await pressText(CHECKLIST_NAME);
  await pressButton('Start inspection');
}

async function inspectRequest() {
  await pressTab('Inspections');
  await pressText('Whole project');
  await pressButton('Inspect now');
}

async function answerItem(text: string, name: 'Pass' | 'Fail' | 'N/A') {
  const options = within(await screen.findByLabelText(text));
  await userEvent.press(options.getByRole('radio', { name }));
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

test('an inspection with a failed critical item is not passed', async () => {
  const site = await createSite({ isFirstItemCritical: true });
  await renderApp({ member: site.inspector });
  await startInspection();
  await answerWithOneFailure();

  await submitInspection();

  await screen.findByRole('button', { name: 'Inspection report' });
  expect(screen.getByText('Not passed')).toBeOnTheScreen();
});

test('an inspection that was not passed is repeated with its checklist', async () => {
  const site = await createSite({ isFirstItemCritical: true });
  await createDefect(site);
  await renderApp({ member: site.inspector });
  await pressTab('Inspections');
  await pressText(CHECKLIST_NAME);

  await pressButton('Inspect again');

  expect(
    await screen.findByRole('radio', { name: CHECKLIST_NAME }),
  ).toBeChecked();
});

test('an inspection cannot start without a checklist', async () => {
  await renderApp({ member: (await createSite()).inspector });
  await openProject(PROJECT_NAME, 'Inspections');
  await pressButton('New inspection');

  await pressButton('Start inspection');

  expect(await screen.findByText('Choose a checklist.')).toBeOnTheScreen();
});

test('the project picker lists projects under construction before newer ones', async () => {
  const { admin } = await createStartedJob();
  await createProject(admin, { name: 'Lakeview 2-601' });
  await renderApp({ member: admin });

  await openProjectPicker();

  const [firstName] = await screen.findAllByText(
    /^(Riverside 12-1803|Lakeview 2-601)$/,
  );
  expect(firstName).toHaveTextContent(PROJECT_NAME);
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

test('a manager’s request is fulfilled by the inspection that starts from it', async () => {
  const site = await createSite();
  const managerApp = await renderApp({ member: site.manager });
  await openProject(PROJECT_NAME, 'Inspections');
  await pressButton('Request inspection');
  await pressButton('Send request');
  await screen.findByText('Requested');
  managerApp.unmount();

  await renderApp({ member: site.inspector });
  await inspectRequest();
  await pressText(CHECKLIST_NAME);
  await pressButton('Start inspection');
  await answerWithOneFailure();
  await submitInspection();

  await screen.findByRole('button', { name: 'Inspection report' });
  const { items } = await unwrap(site.admin.api.GET('/inspection-requests'));
  expect(items).toEqual([]);
});

test('a request that was inspected offline is not offered again', async () => {
  const site = await createSite();
  await createRequest(site);
  const { services } = await renderApp({ member: site.inspector });
  await inspectRequest();
  await pressText(CHECKLIST_NAME);
  await pressButton('Start inspection');
  services.network.setOnline(false);
  await answerWithOneFailure();
  await submitInspection();
  await screen.findByText(/^Saved on this phone/);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'View inspection' }),
  ).toBeOnTheScreen();
});

test('a request does not resume an unrelated draft without saying so', async () => {
  const site = await createSite();
  await createRequest(site);
  await renderApp({ member: site.inspector });
  await startInspection();
  await answerItem(FAILED_ITEM, 'Pass');
  await pressButton('Back');

  await inspectRequest();

  expect(
    await screen.findByText(/is unfinished for this project/),
  ).toBeOnTheScreen();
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
