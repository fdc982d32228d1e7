import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  createCompany,
  createRandomPhone,
  fetchSignInCode,
  signIn,
  unwrap,
} from '../support/api';
import { fillField, pressButton, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';

async function requestCode(phone: string) {
  await fillField('Phone number', phone);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
}

test('acceptance check 1: a new admin creates a company with no tasks or customers', async () => {
  const { user } = await renderApp();
  const phone = createRandomPhone();
  await requestCode(phone);
  // The last digit signs in and unmounts the field, which `fillField` would then blur.
  const code = await fetchSignInCode(phone);
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);

  await user.press(await screen.findByText('New company'));
  await fillField('Your name', 'Zhang Wei');
  await fillField('Company name', 'Test Decor');
  await pressButton('Create company');

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
  await pressTab('Customers');
  expect(await screen.findByText('Add your first customer')).toBeOnTheScreen();
});

test('acceptance check 11: a used invite code is refused', async () => {
  const admin = await createCompany();
  const { code } = await unwrap(
    admin.api.POST('/invites', {
      body: { id: randomUUID(), roles: ['sales'] },
    }),
  );
  const firstUser = await signIn();
  await unwrap(
    firstUser.api.POST('/invites/redeem', {
      body: { code, displayName: 'Li Na' },
    }),
  );
  await renderApp({ member: await signIn() });

  await fillField('Your name', 'Zhao Yi');
  await fillField('Invite code', code);
  await pressButton('Join company');

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
});

test('a wrong sign-in code shows its error', async () => {
  await renderApp();
  const phone = createRandomPhone();
  await requestCode(phone);
  const code = await fetchSignInCode(phone);

  await fillField('Sign-in code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
});

test('an incomplete sign-in code shows its error', async () => {
  await renderApp();
  await requestCode(createRandomPhone());

  await fillField('Sign-in code', '123');
  await pressButton('Sign in');

  expect(await screen.findByText('Enter the 6-digit code')).toBeOnTheScreen();
});

test('an address with no Mortise server shows its error', async () => {
  await renderApp();
  await pressButton('Change');
  await fillField('Company server', `${getServerUrl()}/elsewhere`);
  await fillField('Phone number', createRandomPhone());

  await pressButton('Send code');

  expect(
    await screen.findByText(/No Mortise server answers/),
  ).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const admin = await createCompany();
  await fetch(`${getServerUrl()}/auth/sign-out`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${admin.tokens.refreshToken}` },
  });

  await renderApp({ member: admin });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('the app starts with no network and shows the cached Workbench', async () => {
  const { services: previousServices, unmount } = await renderApp({
    member: await createCompany(),
  });
  await screen.findByText('No tasks today');
  unmount();
  const services = createFakeServices({
    serverUrl: getServerUrl(),
    previousServices,
  });
  services.network.setOnline(false);

  await renderApp({ services });

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
});
