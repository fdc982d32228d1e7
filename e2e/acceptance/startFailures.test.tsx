import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { createCompany, type Member } from '../support/api';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';

let member: Member;
let services: FakeServices;

beforeAll(async () => {
  member = await createCompany();
});

beforeEach(() => {
  services = createFakeServices({ serverUrl: getServerUrl() });
});

function findWorkbenchTab() {
  return screen.findByRole('tab', { name: 'Workbench' });
}

test('the app starts with corrupt preferences', async () => {
  await services.keyValueStore.setItem('preferences', '{');

  await renderApp({ member, services });

  expect(await findWorkbenchTab()).toBeOnTheScreen();
});

test('a start that cannot read the keychain can be retried', async () => {
  jest
    .spyOn(services.tokenStore, 'readTokens')
    .mockRejectedValueOnce(new Error('The keychain is locked.'));
  await renderApp({ member, services });

  await pressButton('Retry');

  expect(await findWorkbenchTab()).toBeOnTheScreen();
});

test('a first start that cannot reach the server offers signing out', async () => {
  services.network.setOnline(false);
  await renderApp({ member, services });

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
