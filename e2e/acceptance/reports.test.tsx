import { screen } from '@testing-library/react-native';
import { addMember, createCompany } from '../support/api';
import { createCustomer } from '../support/customers';
import { pressButton, pressText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openReferralLeads() {
  const admin = await createCompany();
  await createCustomer(admin, { name: 'Wang Lei', source: 'referral' });
  await createCustomer(admin, { name: 'Chen Jing', source: 'online' });
  await createCustomer(admin, { name: 'Zhou Min', source: 'online' });
  await renderApp({ member: admin });
  await pressButton('Reports');
  await pressText('By source');
  await pressButton('Leads · 1 · 100%');
}

test('a funnel figure opens only its own records', async () => {
  await openReferralLeads();

  await screen.findByText('Wang Lei');

  expect(screen.queryByText('Chen Jing')).toBeNull();
});

test('a record of the funnel opens its customer', async () => {
  await openReferralLeads();

  await pressText('Wang Lei');

  expect(await screen.findByText('138 0013 8000 · Referral')).toBeOnTheScreen();
});

test('only an admin is offered the reports', async () => {
  await renderApp({
    member: await addMember(await createCompany(), ['sales']),
  });

  await screen.findByText('No tasks today');

  expect(screen.queryByRole('button', { name: 'Reports' })).toBeNull();
});
