import { screen } from '@testing-library/react-native';
import { formatMoney } from '../../src/shared/domain/decimals';
import { unwrap } from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
  selectOption,
} from '../support/interactions';
import { openSignedLedger } from '../support/ledger';

test('a rejected change order is copied into the next number', async () => {
  await openSignedLedger();
  await pressTab('Changes');
  await pressButton('New change order');
  await fillField('Reason', 'Rain');
  await fillField('Added days', '3');
  await pressButton('Save draft');
  await pressButton('Submit for review');
  await pressButton('Reject');
  await fillField('Comment', 'Two days are enough');
  await pressButton('Confirm rejection');

  await pressButton('New version');
  await fillField('Added days', '2');
  await pressButton('Save draft');

  expect(await screen.findByText('Change order #2')).toBeOnTheScreen();
  expect(
    screen.getByText('Moves the completion date by 2 days'),
  ).toBeOnTheScreen();
});

test('a price item is added to a change order at its list price', async () => {
  const { admin } = await openSignedLedger();
  const [item] = (await unwrap(admin.api.GET('/price-items'))).items;
  await pressTab('Changes');
  await pressButton('New change order');
  await fillField('Reason', 'More work');

  await pressButton('Price list');
  await pressText(item.name);
  await pressButton(/^Add 1/);
  await pressButton('Save draft');

  await screen.findByRole('button', { name: 'Submit for review' });
  expect(
    screen.getByText(`1 ${item.unit} × ${formatMoney(item.unitPrice)}`),
  ).toBeOnTheScreen();
});

test('the sheet of removed work shows its negative amount before saving', async () => {
  await openSignedLedger();
  await pressTab('Changes');
  await pressButton('New change order');
  await pressButton('Enter a line');

  await selectOption('Removed work');
  await fillField('Quantity', '4');
  await fillField('Unit price', '150');

  expect(await screen.findByText('−¥600.00')).toBeOnTheScreen();
});

test('a revision shows the amount of the difference before saving', async () => {
  await openSignedLedger();
  await pressTab('Changes');
  await pressButton('New change order');
  await pressButton('Revise quantity');
  await pressText('Floor tiles');

  await fillField('New quantity', '102.5');

  expect(await screen.findByText('+¥250.00')).toBeOnTheScreen();
});
