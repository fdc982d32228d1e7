import { screen, waitFor } from '@testing-library/react-native';
import { addDaysToDate } from '../../src/shared/domain/dates';
import { addMember, unwrap, type Member } from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import {
  completeFirstStage,
  createJob,
  createStageDefect,
  createStartedJob,
  listStages,
  recordSignedContract,
  TODAY,
} from '../support/progress';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

async function openProgress(member: Member) {
  const app = await renderApp({ member });
  await openProject('Riverside 12-1803', 'Progress');
  return app;
}

test('acceptance check 7: starting stage 2 while stage 1 is pending is refused with a message', async () => {
  const job = await createJob();
  await openProgress(job.manager);

  await pressButton('Start Tiling');

  expect(
    await screen.findByText('Complete “Demolition” first.'),
  ).toBeOnTheScreen();
  expect((await listStages(job)).map(stage => stage.state)).toEqual([
    'pending',
    'pending',
  ]);
});

test('stages are planned from a template', async () => {
  await openProgress((await createJob([])).manager);

  await pressButton('Plan stages');
  await pressButton('Create stages');

  expect(await screen.findByText('Plumbing and wiring')).toBeOnTheScreen();
});

test('starting the first stage begins construction', async () => {
  await openProgress((await createJob()).manager);

  await pressButton('Start Demolition');
  await pressButton('Start stage');

  expect(
    await screen.findByText('Construction · day 1 of 10'),
  ).toBeOnTheScreen();
});

test('a pending stage moves up without dragging', async () => {
  const job = await createJob();
  await openProgress(job.manager);

  await pressButton('Reorder Tiling');
  await pressButton('Move up');

  await waitFor(async () =>
    expect((await listStages(job)).map(stage => stage.name)).toEqual([
      'Tiling',
      'Demolition',
    ]),
  );
});

test('the percent of the active stage weighs into the project’s progress', async () => {
  await openProgress((await createStartedJob()).manager);

  await pressButton('Update progress');
  await fillField('Percent complete', '60');
  await pressButton('Save progress');
  await screen.findByText('60%');
  await pressTab('Overview');

  expect(await screen.findByText('30%')).toBeOnTheScreen();
});

test('a percent above 100 shows an error at its field', async () => {
  await openProgress((await createStartedJob()).manager);

  await pressButton('Update progress');
  await fillField('Percent complete', '101');
  await pressButton('Save progress');

  expect(await screen.findByText('Must be at most 100')).toBeOnTheScreen();
});

test('completing the last stage completes the project', async () => {
  await openProgress((await createStartedJob(['Demolition'])).manager);

  await pressButton('Complete');
  await pressButton('Complete stage');

  expect(await screen.findByText('Completed · Sun Hao')).toBeOnTheScreen();
});

test('completing a stage names its unverified defects and asks for confirmation', async () => {
  const job = await createStartedJob();
  await createStageDefect(job);
  await openProgress(job.manager);

  await pressButton('Complete');
  expect(await screen.findByText('• No hollow tiles')).toBeOnTheScreen();
  await pressButton('Complete anyway');

  await waitFor(async () =>
    expect((await listStages(job))[0].state).toBe('done'),
  );
});

test('a site log with a photo reaches the project’s album', async () => {
  await openProgress((await createStartedJob()).manager);

  await pressButton('Post log');
  await fillField('What was done', 'Pipes laid');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Save log');
  await pressButton('More actions');
  await pressButton('Album');

  expect(
    await screen.findByText('Riverside 12-1803 · 1 photo'),
  ).toBeOnTheScreen();
});

test('an empty site log asks for a note or a photo', async () => {
  await openProgress((await createStartedJob()).manager);

  await pressButton('Post log');
  await pressButton('Save log');

  expect(
    await screen.findByText('Write a note or add a photo'),
  ).toBeOnTheScreen();
});

async function recordThreeDayDelay(manager: Member) {
  await openProgress(manager);
  await pressText('Schedule');
  await pressButton('Record a delay');
  await fillField('Delay', '3');
  await pressButton('Materials arrived late');
  await pressButton('Save delay');
  await screen.findByText('+3 days');
}

test('a delay shifts the pending stage', async () => {
  const job = await createStartedJob();

  await recordThreeDayDelay(job.manager);

  expect((await listStages(job))[1]).toMatchObject({
    originalStart: addDaysToDate(TODAY, 5),
    plannedStart: addDaysToDate(TODAY, 8),
  });
});

test('a delay keeps the original plan visible', async () => {
  await recordThreeDayDelay((await createStartedJob()).manager);

  expect(screen.getAllByText('Original plan')).not.toHaveLength(0);
});

test('the next stage starts from the screen of the completed one', async () => {
  const job = await createStartedJob();
  await completeFirstStage(job);
  await openProgress(job.manager);
  await pressText('Demolition');

  await pressButton('Start next');
  await pressButton('Start stage');

  await waitFor(async () =>
    expect((await listStages(job))[1].state).toBe('active'),
  );
});

test('an admin undoes a start with a reason', async () => {
  await openProgress((await createStartedJob()).admin);
  await pressText('Demolition');
  await screen.findByText('In progress');

  await pressButton('More actions');
  await pressButton('Undo start');
  await fillField('Reason', 'Wrong project');
  await pressButton('Undo start');

  expect(await screen.findByText('Not started')).toBeOnTheScreen();
});

test('a pending stage is renamed from its screen', async () => {
  await openProgress((await createJob()).manager);
  await pressText('Tiling');
  await screen.findByText('Not started');

  await pressButton('More actions');
  await pressButton('Edit stage');
  await fillField('Stage name', 'Flooring');
  await pressButton('Save stage');

  expect(
    await screen.findByRole('heading', { name: 'Flooring' }),
  ).toBeOnTheScreen();
});

test('someone who does not manage the project gets no stage actions', async () => {
  const { admin } = await createStartedJob();
  await openProgress(await addMember(admin, ['designer']));

  await screen.findByText('Tiling');

  expect(
    screen.queryByRole('button', {
      name: /^(Start|Post log|Complete|Add stage)/,
    }),
  ).not.toBeOnTheScreen();
});

test('starting a stage warns of an unpaid due instalment', async () => {
  const { admin, manager, projectId } = await createJob();
  await recordSignedContract(admin, projectId);
  await openProgress(manager);

  await pressButton('Start Demolition');

  expect(
    await screen.findByText('Start payment · ¥30,000.00'),
  ).toBeOnTheScreen();
});

test('a manager requests an inspection from the stage', async () => {
  const { manager, projectId, stageId } = await createStartedJob();
  await openProgress(manager);
  await pressText('Demolition');

  await pressButton('Request inspection');
  await pressButton('Send request');

  await screen.findByText('Inspection requested');
  const { items } = await unwrap(
    manager.api.GET('/inspection-requests', {
      params: { query: { projectId } },
    }),
  );
  expect(items).toMatchObject([{ stageId }]);
});
