import { screen, userEvent } from '@testing-library/react-native';
import { addMember, createCompany } from '../support/api';
import { signContract } from '../support/contracts';
import { drawSignature } from '../support/gestures';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
  selectOption,
} from '../support/interactions';
import {
  createApprovedJob,
  openLedger,
  openSignedLedger,
} from '../support/ledger';
import { createProject } from '../support/projectRecords';

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /^Remove photo/ });
}

async function enterPayment(amount: string) {
  await pressButton('Record payment');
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
  await enterPayment('999');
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

  await enterPayment('11200');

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

test('a history entry opens its contract', async () => {
  await openSignedLedger();
  await pressButton('Back');
  await pressText('History');

  await userEvent.press((await screen.findAllByText(/contract/i))[0]);

  expect(await screen.findByText('Signing date')).toBeOnTheScreen();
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

test('the owner of an unsigned contract is led to its signing', async () => {
  const { admin, project } = await createApprovedJob();
  await openLedger(admin, project.name);
  await pressButton('Create contract');
  await pressButton('Continue to signing');
  await screen.findByText('Unsigned');
  await pressButton('Back');

  await pressButton('Review and sign');

  expect(
    await screen.findByRole('button', { name: 'Sign contract' }),
  ).toBeOnTheScreen();
});
