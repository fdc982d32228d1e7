import { screen, waitFor } from '@testing-library/react-native';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import { createCustomer } from '../support/customers';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { createProject } from '../support/projectRecords';
import { renderApp } from '../support/renderApp';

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
  await pressText('Wang Lei');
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
  await createCustomer(admin, { name: '王磊' });
  await createCustomer(admin, { name: '李娜', phone: '13900139000' });
  await renderApp({ member: admin });
  await pressTab('Customers');
  await screen.findByText('李娜');

  await fillField('Search name or phone', 'wl');

  await waitFor(() => expect(screen.queryByText('李娜')).toBeNull());
  expect(screen.getByText('王磊')).toBeOnTheScreen();
});

async function saveFollowUpOffline() {
  const admin = await createCompany();
  await createCustomer(admin);
  const app = await openCustomer(admin);
  app.services.network.setOnline(false);
  await pressButton('Follow-up');
  await fillField('What did you discuss?', 'Wants an open kitchen');
  await pressButton('Save follow-up');
  return app;
}

test('an offline follow-up shows on the timeline', async () => {
  await saveFollowUpOffline();

  expect(await screen.findByText('Wants an open kitchen')).toBeOnTheScreen();
});

test('an offline follow-up shows once after it has synced', async () => {
  const { services } = await saveFollowUpOffline();

  services.network.setOnline(true);

  expect(
    await screen.findByText('Status changed to Contacted'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Wants an open kitchen')).toHaveLength(1);
});

/** Books the company's only designer, who is preselected. */
async function bookVisit() {
  const admin = await createCompany();
  await addMember(admin, ['designer'], 'Zhao Yi');
  await createCustomer(admin);
  await openCustomer(admin);
  await pressButton('Book a measurement');
  await screen.findByText('No other visits that day.');
  await pressButton('Book visit');
  await screen.findByText('Visit booked');
}

test('booking a visit warns of an overlapping one', async () => {
  await bookVisit();

  await pressButton('Book visit');

  expect(
    await screen.findByText('Zhao Yi has another visit at 10:00.'),
  ).toBeOnTheScreen();
});

test('the days of the visit form count the designer’s visits', async () => {
  await bookVisit();

  await pressButton('Book visit');

  expect(
    await screen.findByRole('radio', { name: /· 1 visit$/ }),
  ).toBeChecked();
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

async function markCustomerLost() {
  const admin = await createCompany();
  await createCustomer(admin);
  const { user } = await openCustomer(admin);
  await pressButton('Status');
  await user.press(await screen.findByRole('radio', { name: /^Lost/ }));
  await fillField('Why was this lead lost?', 'Moved away');
  await pressButton('Mark as lost');
}

test('marking a customer lost records the reason', async () => {
  await markCustomerLost();

  expect(await screen.findByText('Status changed to Lost')).toBeOnTheScreen();
  expect(await screen.findByText('Moved away')).toBeOnTheScreen();
});

test('a lost lead can be reopened', async () => {
  await markCustomerLost();

  await pressButton('Reopen lead');

  expect(
    await screen.findByText('Status changed to Contacted'),
  ).toBeOnTheScreen();
});

test('a project for an unmeasured lead is refused with the reason', async () => {
  const admin = await createCompany();
  await createCustomer(admin);
  await openCustomer(admin);

  await pressButton('More actions');
  await pressButton('New project');

  expect(
    await screen.findByText(/^Submit a measurement first/),
  ).toBeOnTheScreen();
});

test('a converted customer leads to their project', async () => {
  const admin = await createCompany();
  await createProject(admin);
  await renderApp({ member: admin });
  await pressTab('Customers');
  await pressText('Sun Hao');

  await pressButton('Open project');

  expect(
    await screen.findByRole('tab', { name: 'Overview' }),
  ).toBeOnTheScreen();
});

test('an admin reassigns the selected customers', async () => {
  const admin = await createCompany();
  const sales = await addMember(admin, ['sales'], 'Li Na');
  const { id } = await createCustomer(admin);
  const { user } = await renderApp({ member: admin });
  await pressTab('Customers');
  await screen.findByText('Wang Lei');

  await pressButton('More actions');
  await pressButton('Reassign customers');
  await user.press(await screen.findByRole('checkbox', { name: /Wang Lei/ }));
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
