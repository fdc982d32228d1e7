import { screen } from '@testing-library/react-native';
import { createCompany, unwrap, type Member } from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

let admin: Member;

async function removeFinalPayment() {
  await pressText('Final payment');
  await pressButton('Delete');
}

async function saveSchedule() {
  await pressButton('Save');
  await screen.findByRole('button', { name: /Sign out/ });
  return (await unwrap(admin.api.GET('/instalment-schedule'))).items;
}

beforeEach(async () => {
  admin = await createCompany();
  await renderApp({ member: admin });
  await pressTab('Me');
  await pressText('Instalment schedule');
});

test('a schedule that does not total 100% cannot be saved', async () => {
  await removeFinalPayment();

  expect(await screen.findByText('Must total 100%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an admin moves the share of a removed instalment to another', async () => {
  await removeFinalPayment();
  await pressText('Finishing work');
  await fillField('Share', '35');
  await pressButton('Done');

  const items = await saveSchedule();

  expect(items.map(item => item.percentage)).toEqual([
    '30.00',
    '35.00',
    '35.00',
  ]);
});

test('a new instalment takes the remaining share', async () => {
  await removeFinalPayment();
  await pressButton('Add instalment');
  await fillField('Name', 'Retention');
  await selectOption('After signing');
  await fillField('Days after signing', '365');
  await pressButton('Done');

  const items = await saveSchedule();

  expect(items[3]).toMatchObject({
    name: 'Retention',
    percentage: '5.00',
    daysAfterSigning: 365,
  });
});
