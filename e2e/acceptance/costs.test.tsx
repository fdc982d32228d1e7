import { screen } from '@testing-library/react-native';
import { unwrap } from '../support/api';
import { confirmAction } from '../support/confirmAction';
import { COST_FIELDS, recordCost } from '../support/contracts';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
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
  const { id, updatedAt } = await recordCost(admin, project.id);
  await pressButton('Costs');
  await pressText('Old Chen');
  await fillField('Amount', '300');
  await unwrap(
    admin.api.PATCH('/costs/{cost_id}', {
      params: { path: { cost_id: id } },
      body: { ...COST_FIELDS, amount: '200', updatedAt },
    }),
  );

  await pressButton('Save');

  expect(
    await screen.findByText(/^Someone else changed this/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
});

test('a category shows how far it is over its budget', async () => {
  const { admin, project } = await openSignedLedger();
  await recordCost(admin, project.id, { amount: '10250' });

  await pressButton('Costs');
  await pressTab('Against budget');

  expect(await screen.findByText('¥250.00 over')).toBeOnTheScreen();
});

test('a deleted cost leaves the list', async () => {
  const { admin, project } = await openSignedLedger();
  await recordCost(admin, project.id);
  await pressButton('Costs');
  await pressText('Old Chen');

  await pressButton('Delete');
  await confirmAction('Delete ¥100.00 paid to Old Chen?', 'Delete');

  expect(await screen.findByText('No costs yet')).toBeOnTheScreen();
});

test('a history entry opens its cost', async () => {
  const { admin, project } = await openSignedLedger();
  await recordCost(admin, project.id);
  await pressButton('Back');
  await pressText('History');

  await pressText(/cost/i);

  expect(await screen.findByLabelText('Payee')).toHaveDisplayValue('Old Chen');
});
