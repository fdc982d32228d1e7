import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addMember, createCompany, unwrap } from '../support/api';
import { pressButton, pressText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('a funnel figure opens its records, and a record its customer', async () => {
  const admin = await createCompany();
  for (const [name, source] of [
    ['Wang Lei', 'referral'],
    ['Chen Jing', 'online'],
    ['Zhou Min', 'online'],
  ] as const) {
    await unwrap(
      admin.api.POST('/customers', {
        body: { id: randomUUID(), name, source, phone: '13800138000' },
      }),
    );
  }
  await renderApp({ member: admin });

  await pressButton('Reports');
  await pressText('By source');
  await pressButton('Leads · 1 · 100%');
  await screen.findByText('Wang Lei');
  expect(screen.queryByText('Chen Jing')).toBeNull();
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
