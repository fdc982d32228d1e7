import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  addMember,
  createCompany,
  signIn,
  unwrap,
  type Member,
} from '../support/api';
import { confirmAction } from '../support/confirmAction';
import {
  pressButton,
  pressTab,
  pressText,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createCustomer } from '../support/sync/createSite';

async function openStaff(admin: Member) {
  await renderApp({ member: admin });
  await pressTab('Me');
  await pressText('Staff and invites');
}

function toggleRole(name: string) {
  return selectOption(name, 'checkbox');
}

async function createInvite(admin: Member) {
  await openStaff(admin);
  await pressButton('Invite a colleague');
  await toggleRole('Designer');
  await pressButton('Create invite code');
  await screen.findByText('Invite code');
  return (await unwrap(admin.api.GET('/invites'))).items[0].code;
}

function deactivateUser(admin: Member, { user }: Member) {
  return unwrap(
    admin.api.POST('/users/{user_id}/deactivate', {
      params: { path: { user_id: user.id } },
      body: {},
    }),
  );
}

test('a colleague who redeems an invite appears on the open staff list', async () => {
  const code = await createInvite(await createCompany());
  await pressButton('Close');
  await pressTab('Staff');

  const { api } = await signIn();
  await unwrap(
    api.POST('/invites/redeem', { body: { code, displayName: 'Zhao Yi' } }),
  );

  expect(await screen.findByText('Zhao Yi')).toBeOnTheScreen();
  expect(screen.getByText('Designer')).toBeOnTheScreen();
});

test('an invite needs a role', async () => {
  await openStaff(await createCompany());

  await pressButton('Invite a colleague');
  await pressButton('Create invite code');

  expect(await screen.findByText('Choose at least one role')).toBeOnTheScreen();
});

test('the shared message has the code', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const code = await createInvite(await createCompany());

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(code),
  });
});

test('a revoked invite leaves the list', async () => {
  const code = await createInvite(await createCompany());

  await pressButton('Revoke');
  await confirmAction(`Revoke ${code}?`, 'Revoke');

  expect(await screen.findByText('No open invites')).toBeOnTheScreen();
});

test('the list shows saved roles', async () => {
  const admin = await createCompany();
  await addMember(admin, ['designer'], 'Zhao Yi');
  await openStaff(admin);

  await pressText('Zhao Yi');
  await toggleRole('Reviewer');
  await pressButton('Save roles');

  expect(await screen.findByText('Designer, Reviewer')).toBeOnTheScreen();
});

test('the last admin is told to appoint another one first', async () => {
  await openStaff(await createCompany({ roles: ['sales'] }));

  await pressText('You');
  await toggleRole('Admin');
  await pressButton('Save roles');

  expect(
    await screen.findByText(/The company needs an admin/),
  ).toBeOnTheScreen();
});

test('deactivation reassigns the customers to the chosen colleague', async () => {
  const admin = await createCompany();
  const sales = await addMember(admin, ['sales'], 'Li Na');
  await createCustomer(sales, 'Wang Lei');
  await openStaff(admin);

  await pressText('Li Na');
  await pressText('Deactivate');
  await pressText('Don’t reassign');
  await selectOption('Test Admin');
  await pressButton('Deactivate');
  await confirmAction('Deactivate Li Na?', 'Deactivate');

  await screen.findByText('Li Na is deactivated');
  const query = { ownerId: admin.user.id };
  const { items } = await unwrap(
    admin.api.GET('/customers', { params: { query } }),
  );
  expect(items).toMatchObject([{ name: 'Wang Lei' }]);
});

test('a deactivated user is signed out without touching the app', async () => {
  const admin = await createCompany();
  const sales = await addMember(admin, ['sales']);
  await renderApp({ member: sales });
  await screen.findByText('No tasks today');

  await deactivateUser(admin, sales);

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('the admin reactivates a user', async () => {
  const admin = await createCompany();
  await deactivateUser(admin, await addMember(admin, ['sales'], 'Li Na'));
  await openStaff(admin);

  await pressTab('Deactivated');
  await pressText('Li Na');
  await pressButton('Reactivate');

  expect(await screen.findByText('Li Na can sign in again')).toBeOnTheScreen();
});

test('the work of a deactivated user can be reassigned until none is left', async () => {
  const admin = await createCompany();
  const sales = await addMember(admin, ['sales'], 'Li Na');
  await createCustomer(sales, 'Wang Lei');
  await deactivateUser(admin, sales);
  await openStaff(admin);
  await pressTab('Deactivated');
  await pressText('Li Na');

  await pressText('Reassign open work');
  await pressText('Don’t reassign');
  await selectOption('Test Admin');
  await pressButton('Reassign');

  await screen.findByRole('button', { name: 'Reactivate' });
  await waitFor(() =>
    expect(screen.queryByText('Reassign open work')).toBeNull(),
  );
});
