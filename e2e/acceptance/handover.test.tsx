import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getLocalDate } from '../../src/shared/domain/dates';
import { unwrap } from '../support/api';
import { drawSignature } from '../support/gestures';
import { createDefect, createSite, PROJECT_NAME } from '../support/inspections';
import { fillField, pressButton, pressText } from '../support/interactions';
import {
  completeFirstStage,
  createStageDefect,
  createStartedJob,
} from '../support/progress';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

const TODAY = getLocalDate(new Date(), 'Asia/Shanghai');
const TICKET_TITLE = 'Damp ceiling';

async function createCompletedSite() {
  const site = await createSite();
  const { api } = site.manager;
  const stage = await unwrap(
    api.POST('/stages', {
      body: {
        id: randomUUID(),
        projectId: site.projectId,
        name: 'Tiling',
        plannedStart: TODAY,
        plannedEnd: TODAY,
      },
    }),
  );
  const request = { params: { path: { stage_id: stage.id } }, body: {} };
  await unwrap(api.POST('/stages/{stage_id}/start', request));
  await unwrap(api.POST('/stages/{stage_id}/complete', request));
  return site;
}

async function createHandedOverSite() {
  const site = await createCompletedSite();
  const body = {
    id: randomUUID(),
    projectId: site.projectId,
    customerSignature: [[[0.5, 0.5]]],
  };
  await unwrap(site.manager.api.POST('/handovers', { body }));
  return site;
}

async function openHandoverForm() {
  await openProject(PROJECT_NAME);
  await pressButton('Hand over');
}

async function saveTicket() {
  await openProject(PROJECT_NAME);
  await pressButton('New ticket');
  await fillField('Problem', TICKET_TITLE);
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await pressButton('Save ticket');
  await screen.findByText('Under warranty');
}

test('a signed handover gives a certificate', async () => {
  await renderApp({ member: (await createCompletedSite()).manager });
  await openHandoverForm();

  await drawSignature();
  await pressButton('Confirm handover');
  await pressText('Handover certificate');

  expect(await screen.findByTestId('pdf-page')).toBeOnTheScreen();
});

test('a handover needs the customer’s signature', async () => {
  await renderApp({ member: (await createCompletedSite()).manager });
  await openHandoverForm();

  await pressButton('Confirm handover');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('a handover is refused before the signature while a defect is unverified', async () => {
  const site = await createCompletedSite();
  await createDefect(site);
  await renderApp({ member: site.manager });

  await openHandoverForm();

  expect(
    await screen.findByText(
      'Every defect must be verified before the handover.',
    ),
  ).toBeOnTheScreen();
});

test('a defect that keeps a finished project in construction is named as the obstacle to its handover', async () => {
  const job = await createStartedJob(['Tiling']);
  await createStageDefect(job);
  await completeFirstStage(job);
  await renderApp({ member: job.manager });

  await openProject(PROJECT_NAME, 'Progress');
  await pressText('Handover and warranty');

  expect(
    await screen.findByText('1 defect must be verified first.'),
  ).toBeOnTheScreen();
});

test('a warranty ticket offers a call to the customer', async () => {
  await renderApp({ member: (await createHandedOverSite()).manager });
  await saveTicket();

  await pressText(TICKET_TITLE);
  await screen.findByText('Site');

  expect(
    await screen.findByRole('button', { name: 'Call Sun Hao' }),
  ).toBeOnTheScreen();
});

test('a warranty ticket with a photo is resolved from its assignee’s Workbench', async () => {
  const site = await createHandedOverSite();
  const adminApp = await renderApp({ member: site.admin });
  await saveTicket();
  adminApp.unmount();

  await renderApp({ member: site.manager });
  await pressText(`Warranty: ${TICKET_TITLE}`);
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await pressButton('Resolve ticket');
  await fillField('What was done', 'Resealed the drain');
  await pressButton('Mark resolved');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
});

test('an edit of a warranty ticket shows on its screen', async () => {
  await renderApp({ member: (await createHandedOverSite()).manager });
  await saveTicket();

  await pressText(TICKET_TITLE);
  await pressButton('Edit ticket');
  await fillField('Details', 'Above the shower');
  await pressButton('Save ticket');

  expect(await screen.findByText('Above the shower')).toBeOnTheScreen();
});
