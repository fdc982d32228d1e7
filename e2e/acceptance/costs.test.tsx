import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { unwrap } from '../support/api';
import { fillField, pressButton, pressText } from '../support/interactions';
import { openSignedLedger } from '../support/ledger';

test('a recorded cost lowers the margin', async () => {
  await openSignedLedger();

  await pressButton('Costs');
  await pressButton('Record cost');
  await fillField('Amount', '8250');
  await fillField('Payee', 'Hongxing Tiles');
  await pressText('Tiling');
  await pressButton('Save');

  expect(await screen.findByText('¥2,750.00')).toBeOnTheScreen();
  expect(screen.getByText('Margin so far · 25%')).toBeOnTheScreen();
});

test('saving a cost does not silently replace a colleague’s edit', async () => {
  const { admin, project } = await openSignedLedger();
  const body = {
    kind: 'labour',
    category: 'Tiling',
    payee: 'Old Chen',
    amount: '100',
    incurredOn: '2024-03-05',
  } as const;
  const { id, updatedAt } = await unwrap(
    admin.api.POST('/costs', {
      body: { ...body, id: randomUUID(), projectId: project.id },
    }),
  );
  await pressButton('Costs');
  await pressText('Old Chen');
  await fillField('Amount', '300');
  await unwrap(
    admin.api.PATCH('/costs/{cost_id}', {
      params: { path: { cost_id: id } },
      body: { ...body, amount: '200', updatedAt },
    }),
  );

  await pressButton('Save');

  expect(
    await screen.findByText(/^Someone else changed this/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
});
