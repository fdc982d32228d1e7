import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { createStartedJob, recordSignedContract } from '../support/progress';
import {
  createMeasuredCustomer,
  createProject,
} from '../support/projectRecords';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

const PROJECT_NAME = 'Riverside 12-1803';

async function listProjects(member: Member) {
  return (await unwrap(member.api.GET('/projects'))).items;
}

async function selectMenuAction(member: Member, actionName: string) {
  await renderApp({ member });
  await openProject(PROJECT_NAME);
  await pressButton('More actions');
  await pressButton(actionName);
}

test('acceptance check 10: a sales user who is not on a project sees a masked phone and no delete option', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await renderApp({ member: await addMember(admin, ['sales']) });

  await openProject(PROJECT_NAME);
  expect(await screen.findByText('138****8000')).toBeOnTheScreen();
  await pressButton('More actions');

  expect(
    await screen.findByRole('button', { name: 'Close' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Delete project')).not.toBeOnTheScreen();
});

test('a measured customer becomes a project with the chosen manager', async () => {
  const admin = await createCompany();
  await addMember(admin, ['pm'], 'Deng Kai');
  await createMeasuredCustomer(admin);
  await renderApp({ member: admin });
  await pressTab('Customers');
  await pressText('Sun Hao');
  await pressButton('Convert to project');

  await pressButton('Project manager');
  await userEvent.press(await screen.findByRole('radio', { name: /Deng Kai/ }));
  await pressButton('Create project');

  expect(await screen.findByText('Design · Sun Hao')).toBeOnTheScreen();
  expect(screen.getByText('Deng Kai')).toBeOnTheScreen();
});

test('a manager’s list starts with their own projects', async () => {
  const admin = await createCompany();
  const manager = await addMember(admin, ['pm']);
  await createProject(admin, { pmId: manager.user.id });
  await createProject(admin, { name: 'Lakeview 2-601' });
  await renderApp({ member: manager });

  await pressTab('Projects');

  expect(await screen.findByText(PROJECT_NAME)).toBeOnTheScreen();
  expect(screen.queryByText('Lakeview 2-601')).not.toBeOnTheScreen();
});

test('a manager’s list has projects under construction before newer ones', async () => {
  const { admin, manager } = await createStartedJob();
  await createProject(admin, { name: 'Lakeview 2-601', pmId: manager.user.id });
  await renderApp({ member: manager });

  await pressTab('Projects');

  const [firstName] = await screen.findAllByText(
    /^(Riverside 12-1803|Lakeview 2-601)$/,
  );
  expect(firstName).toHaveTextContent(PROJECT_NAME);
});

test('a stage filter without matches shows "No results"', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await renderApp({ member: admin });
  await pressTab('Projects');

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Construction' }),
  );

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a typed contract amount shows on the overview', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await selectMenuAction(admin, 'Edit project');

  await fillField('Contract amount', '167260。5');
  await pressButton('Save project');

  expect(
    await screen.findByRole('button', { name: /¥167,260\.50/ }),
  ).toBeOnTheScreen();
});

test('a cancelled project shows its reason', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await selectMenuAction(admin, 'Cancel project');

  await fillField('Reason', 'The flat was sold');
  await pressButton('Cancel project');

  expect(await screen.findByText(/^Cancelled .* read-only$/)).toBeOnTheScreen();
  expect(screen.getByText('The flat was sold')).toBeOnTheScreen();
});

test('an admin restores a cancelled project', async () => {
  const admin = await createCompany();
  const project = await createProject(admin);
  await unwrap(
    admin.api.POST('/projects/{project_id}/cancel', {
      params: { path: { project_id: project.id } },
      body: { reason: 'Mistake' },
    }),
  );
  await renderApp({ member: admin });
  await openProject(PROJECT_NAME);

  await pressButton('Restore project');

  expect(await screen.findByText('Design · Sun Hao')).toBeOnTheScreen();
});

test('a project is deleted once its name is typed', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await selectMenuAction(admin, 'Delete project');

  await fillField('Project name', PROJECT_NAME);
  await pressButton('Delete project');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await listProjects(admin)).toEqual([]));
});

test('deleting a project with a signed contract is refused before its name is typed', async () => {
  const admin = await createCompany();
  await recordSignedContract(admin, (await createProject(admin)).id);

  await selectMenuAction(admin, 'Delete project');

  expect(
    await screen.findByText(/so it can only be cancelled/),
  ).toBeOnTheScreen();
});
