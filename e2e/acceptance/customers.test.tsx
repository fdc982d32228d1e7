import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

function createCustomer(owner: Member, name = '王磊', phone = '13800138000') {
  return unwrap(
    owner.api.POST('/customers', { body: { id: randomUUID(), name, phone } }),
  );
}

async function listCustomers(member: Member) {
  return (await unwrap(member.api.GET('/customers'))).items;
}

async function fillNewCustomerForm(member: Member, phone: string) {
  const app = await renderApp({ member });
  await pressTab('Customers');
  await screen.findByText(/Add your first customer|1 customer/);
  await pressButton('Add customer');
  await fillField('Name', 'Chen Jing');
  await fillField('Phone', phone);
  return app;
}

async function openCustomer(member: Member) {
  const app = await renderApp({ member });
  await pressTab('Customers');
  await pressText('王磊');
  await screen.findByText('Timeline');
  return app;
}

test('acceptance check 2: the phone 12345 shows an error and saves nothing', async () => {
  const admin = await createCompany();
  await fillNewCustomerForm(admin, '12345');

  await pressButton('Save customer');

  expect(
    await screen.findByText('Enter an 11-digit phone number'),
  ).toBeOnTheScreen();
  expect(await listCustomers(admin)).toEqual([]);
});

test('a saved customer opens with the normalised phone', async () => {
  await fillNewCustomerForm(await createCompany(), '+86 139-0013-9004');

  await pressButton('Save customer');

  expect(await screen.findByText('139 0013 9004 · Other')).toBeOnTheScreen();
});

test('a save without a connection keeps the form and asks to retry', async () => {
  const { services } = await fillNewCustomerForm(
    await createCompany(),
    '13900139004',
  );
  services.network.setOnline(false);

  await pressButton('Save customer');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chen Jing');
});

test('a duplicate phone names its owner and can be saved anyway', async () => {
  const admin = await createCompany();
  await createCustomer(await addMember(admin, ['sales'], 'Li Na'));
  await fillNewCustomerForm(admin, '13800138000');

  await pressButton('Save customer');
  await screen.findByText('It belongs to a customer of Li Na.');
  await pressButton('Save anyway');

  await screen.findByText('Timeline');
  expect(await listCustomers(admin)).toHaveLength(2);
});

test('search finds a customer by pinyin initials', async () => {
  const admin = await createCompany();
  await createCustomer(admin);
  await createCustomer(admin, '李娜', '13900139000');
  await renderApp({ member: admin });
  await pressTab('Customers');
  await screen.findByText('李娜');

  await fillField('Search name, phone or address', 'wl');

  await waitFor(() => expect(screen.queryByText('李娜')).toBeNull());
  expect(screen.getByText('王磊')).toBeOnTheScreen();
});

test('an offline follow-up shows on the timeline and syncs later', async () => {
  const admin = await createCompany();
  await createCustomer(admin);
  const { services } = await openCustomer(admin);
  services.network.setOnline(false);

  await pressButton('Follow-up');
  await fillField('What did you discuss?', 'Wants an open kitchen');
  await pressButton('Save follow-up');
  expect(await screen.findByText('Wants an open kitchen')).toBeOnTheScreen();
  services.network.setOnline(true);

  expect(
    await screen.findByText('Status changed to Contacted'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Wants an open kitchen')).toHaveLength(1);
});

test('booking a visit warns of the designer’s clash', async () => {
  const admin = await createCompany();
  await addMember(admin, ['designer'], 'Zhao Yi');
  await createCustomer(admin);
  const { user } = await openCustomer(admin);
  async function chooseDesigner() {
    await pressButton('Book visit');
    await pressButton(/^Designer/);
    await user.press(await screen.findByRole('radio', { name: /Zhao Yi/ }));
  }
  await chooseDesigner();
  await pressButton('Book visit');
  await screen.findByText('Visit booked');

  await chooseDesigner();

  expect(
    await screen.findByText('Zhao Yi has another visit at 10:00.'),
  ).toBeOnTheScreen();
});

test('booking a visit says that the company has no designer', async () => {
  const admin = await createCompany();
  await createCustomer(admin);
  await openCustomer(admin);

  await pressButton('Book visit');

  expect(
    await screen.findByText('Nobody has the Designer role yet.'),
  ).toBeOnTheScreen();
});

test('marking a customer lost records the reason', async () => {
  const admin = await createCompany();
  await createCustomer(admin);
  const { user } = await openCustomer(admin);

  await pressButton('Status');
  await user.press(await screen.findByRole('radio', { name: 'Lost' }));
  await fillField('Why was this lead lost?', 'Moved away');
  await pressButton('Mark as lost');

  expect(await screen.findByText('Status changed to Lost')).toBeOnTheScreen();
  expect(await screen.findByText('Moved away')).toBeOnTheScreen();
});

test('an admin reassigns the selected customers', async () => {
  const admin = await createCompany();
  const sales = await addMember(admin, ['sales'], 'Li Na');
  const { id } = await createCustomer(admin);
  const { user } = await renderApp({ member: admin });
  await pressTab('Customers');
  await screen.findByText('王磊');

  await pressButton('More actions');
  await pressButton('Reassign customers');
  await user.press(await screen.findByRole('checkbox', { name: /王磊/ }));
  await pressButton('Choose new owner');
  await user.press(await screen.findByRole('radio', { name: 'Li Na' }));
  await pressButton('Reassign');

  await screen.findByText('Reassigned to Li Na');
  const customer = await unwrap(
    admin.api.GET('/customers/{customer_id}', {
      params: { path: { customer_id: id } },
    }),
  );
  expect(customer.ownerId).toBe(sales.user.id);
});
