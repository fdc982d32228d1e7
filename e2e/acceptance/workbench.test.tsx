import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addMember, createCompany, unwrap } from '../support/api';
import { pressButton, pressText } from '../support/interactions';
import {
  createMeasuredCustomer,
  createProject,
} from '../support/projectRecords';
import { renderApp } from '../support/renderApp';

test('a first step opens its screen for the founder', async () => {
  await renderApp({ member: await createCompany() });

  await pressText('Record a lead');

  expect(await screen.findByText('New customer')).toBeOnTheScreen();
});

test('the first steps lead on to a recorded customer', async () => {
  const admin = await createCompany();
  await createMeasuredCustomer(admin);
  await renderApp({ member: admin });

  await pressText('Start your first project');

  expect(await screen.findByText('Convert to project')).toBeOnTheScreen();
});

test('several quick actions are offered in a sheet', async () => {
  await renderApp({ member: await createCompany() });

  await pressButton('Quick actions');
  await pressButton('Add customer');

  expect(await screen.findByText('New customer')).toBeOnTheScreen();
});

test('the first steps end with the first project', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await renderApp({ member: admin });

  await screen.findByText('Projects by stage');

  expect(screen.queryByText('First steps')).toBeNull();
});

test('“Measure a home” opens a measurement of the chosen customer', async () => {
  const admin = await createCompany();
  await createMeasuredCustomer(admin);
  await renderApp({ member: await addMember(admin, ['designer']) });

  await pressButton('Measure a home');
  await pressText('Sun Hao');

  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});

test('“Post a site log” opens a log for the current stage of the chosen site', async () => {
  const admin = await createCompany();
  const manager = await addMember(admin, ['pm']);
  const project = await createProject(admin, { pmId: manager.user.id });
  const id = randomUUID();
  const dates = { plannedStart: '2099-01-01', plannedEnd: '2099-01-05' };
  await unwrap(
    manager.api.POST('/stages', {
      body: { id, projectId: project.id, name: 'Tiling', ...dates },
    }),
  );
  await unwrap(
    manager.api.POST('/stages/{stage_id}/start', {
      params: { path: { stage_id: id } },
      body: {},
    }),
  );
  await renderApp({ member: manager });

  await pressButton('Post a site log');
  await pressText('Sun Hao · Tiling');

  expect(
    await screen.findByText('Riverside 12-1803 · Tiling'),
  ).toBeOnTheScreen();
});
