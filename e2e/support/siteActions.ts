import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function takePhoto(buttonName: string) {
  await pressButton(buttonName);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo' });
}

export function restartApp(app: {
  services: FakeServices;
  unmount: () => void;
}) {
  app.unmount();
  const services = createFakeServices({ previousServices: app.services });
  return renderApp({ services });
}
