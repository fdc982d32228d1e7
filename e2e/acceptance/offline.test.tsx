import { screen } from '@testing-library/react-native';
import { createCompany } from '../support/api';
import { renderApp } from '../support/renderApp';

test('the banner says when the phone is offline', async () => {
  const { services } = await renderApp({ member: await createCompany() });
  await screen.findAllByText('Customers');

  services.network.setOnline(false);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});
