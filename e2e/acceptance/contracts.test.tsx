import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { formatMoney } from '../../src/shared/domain/decimals';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import { createApprovedJob, signContract } from '../support/contracts';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { createProject, openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';

async function openLedger(member: Member, projectName: string) {
  const app = await renderApp({ member });
  await openProject(projectName);
  await pressText('Contract amount');
  await screen.findByText('Contract and payments');
  return app;
}

async function openSignedLedger() {
  const { admin, project } = await createApprovedJob();
  await signContract(admin, project.id);
  return { admin, project, ...(await openLedger(admin, project.name)) };
}

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function drawSignature() {
  fireEvent(await screen.findByTestId('signature-pad'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 100 } },
  });
  act(() =>
    fireGestureHandler(getByGestureTestId('signature-gesture'), [
      { x: 20, y: 70 },
      { x: 90, y: 20 },
      { x: 180, y: 60 },
    ]),
  );
}

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /^Remove photo/ });
}

async function recordPayment(buttonName: string, amount: string) {
  await pressButton(buttonName);
  await fillField('Amount', amount);
  await pressButton('Save');
  await screen.findByText('Contract and payments');
}

/** Takes the open change order form through review to its signing sheet. */
async function approveChangeOrder(reason: string) {
  await fillField('Reason', reason);
  await pressButton('Save draft');
  await pressButton('Submit for review');
  await pressButton('Approve');
  await pressButton('Confirm approval');
  await pressButton('Get customer’s signature');
}

async function confirmSignature(expectedStatus: string) {
  await pressButton('Confirm signature');
  await screen.findByText(expectedStatus);
  await pressButton('Back');
}

test('an approved budget is signed, changed, paid and settled with a zero balance', async () => {
  const { admin, project } = await createApprovedJob();
  await openLedger(admin, project.name);

  await pressButton('Create contract');
  await pressButton('Continue to signing');
  await pressButton('Sign contract');
  await drawSignature();
  await confirmSignature('Signed');
  expect(await screen.findByText('¥3,850.00')).toBeOnTheScreen();

  await pressButton('Record payment');
  await selectOption('Deposit');
  await fillField('Amount', '2000');
  await pressButton('Save');
  expect(await screen.findByText('¥1,300.00 left to pay')).toBeOnTheScreen();

  await pressTab('Changes');
  await pressButton('New change order');
  await pressButton('Enter a line');
  await fillField('Item', 'Extra socket');
  await fillField('Quantity', '4');
  await fillField('Unit price', '150');
  await pressButton('Save line');
  await approveChangeOrder('More sockets');
  await drawSignature();
  await confirmSignature('Confirmed');
  expect(await screen.findByText('¥11,667.44')).toBeOnTheScreen();

  await pressButton('New change order');
  await pressButton('Revise quantity');
  await pressText('Floor tiles');
  await fillField('New quantity', '90');
  await pressButton('Save line');
  await approveChangeOrder('No tiles on the balcony');
  await selectOption('Signed on paper');
  await addPhoto();
  await confirmSignature('Confirmed');
  expect(await screen.findByText('¥10,567.44')).toBeOnTheScreen();

  await pressTab('Payments');
  await recordPayment('Record payment', '999');
  await pressText('¥999.00');
  await pressButton('More actions');
  await pressButton('Void entry');
  await fillField('Reason', 'Wrong project');
  await pressButton('Void entry');
  await screen.findByText(/^Voided on/);
  await pressButton('Back');

  await pressButton('Record payment');
  await pressButton('Everything ¥8,567.44');
  await pressButton('Save');
  await pressButton('Statement');
  expect(await screen.findByTestId('pdf-page')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Back');
  await screen.findByRole('tab', { name: 'Overview' });
  expect(screen.getAllByText('¥10,567.44')).toHaveLength(2);
  expect(screen.getByText('¥0.00')).toBeOnTheScreen();
});

test('an admin records an existing contract from an amount and a photo', async () => {
  const admin = await createCompany();
  await openLedger(admin, (await createProject(admin)).name);

  await pressButton('Record an existing contract');
  await fillField('Contract amount', '80000');
  await addPhoto();
  await pressButton('Record as signed');

  expect(await screen.findByText('Signed')).toBeOnTheScreen();
  expect(screen.getByText('¥80,000.00')).toBeOnTheScreen();
});

test('a refund above the amount received is refused at its field', async () => {
  await openSignedLedger();

  await pressButton('Record payment');
  await selectOption('Refund');
  await fillField('Amount', '50');
  await pressButton('Save');

  expect(
    await screen.findByText('Can’t be more than the ¥0.00 received'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test('an overpayment shows as a refund due', async () => {
  await openSignedLedger();

  await recordPayment('Record payment', '11200');

  expect(await screen.findByText('Refund due')).toBeOnTheScreen();
  expect(screen.getByText('¥200.00')).toBeOnTheScreen();
});

test('saving again after a lost response records the payment once', async () => {
  const { services } = await openSignedLedger();
  const sendRequest = services.fetch;
  await pressButton('Record payment');
  await fillField('Amount', '500');

  services.fetch = async request => {
    await sendRequest(request);
    throw new TypeError('Network request failed');
  };
  await pressButton('Save');
  await screen.findByText(/^Can’t reach the server/);
  services.fetch = sendRequest;
  await pressButton('Save');

  expect(await screen.findByText('¥10,500.00')).toBeOnTheScreen();
});

test('an instalment can be given a date', async () => {
  await openSignedLedger();

  await pressText('Final payment');
  await pressButton('Change when it falls due');
  await selectOption('On a date');
  await pressButton('Save');

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});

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

  await pressButton('From price list');
  await pressText(item.name);
  await pressButton(/^Add 1/);
  await pressButton('Save draft');

  await screen.findByRole('button', { name: 'Submit for review' });
  expect(
    screen.getByText(`1 ${item.unit} × ${formatMoney(item.unitPrice)}`),
  ).toBeOnTheScreen();
});

test('a history entry opens its contract', async () => {
  await openSignedLedger();
  await pressButton('Back');
  await pressText('History');

  await userEvent.press((await screen.findAllByText(/contract/i))[0]);

  expect(await screen.findByText('Signing date')).toBeOnTheScreen();
});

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

test('staff outside the project get no payment or cost action', async () => {
  const { admin, project } = await createApprovedJob();
  await signContract(admin, project.id);

  await openLedger(await addMember(admin, ['sales']), project.name);

  await screen.findByText('Start payment');
  expect(
    screen.queryByRole('button', { name: /Record payment|Costs/ }),
  ).toBeNull();
});

test('an admin changes the instalment schedule', async () => {
  const admin = await createCompany();
  await renderApp({ member: admin });
  await pressTab('Me');
  await pressText('Instalment schedule');

  await pressButton('Remove instalment 4');
  await screen.findByText('Must total 100%');
  await userEvent.paste(screen.getAllByLabelText('Share')[2], '35');
  await pressButton('Save');

  await screen.findByRole('button', { name: /Sign out/ });
  const { items } = await unwrap(admin.api.GET('/instalment-schedule'));
  expect(items.map(item => item.percentage)).toEqual([
    '30.00',
    '35.00',
    '35.00',
  ]);
});
