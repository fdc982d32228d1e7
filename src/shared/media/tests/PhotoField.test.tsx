import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { useState } from 'react';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createMemberWrapper } from '../../infrastructure/sync/tests/createMemberWrapper';
import type { Photo } from '../photo';
import { PhotoField } from '../PhotoField';

let services: FakeServices;

function PhotoForm() {
  const [photos, setPhotos] = useState<Photo[]>([]);
  return (
    <PhotoField
      label="Photos"
      photos={photos}
      onChange={setPhotos}
      maxCount={3}
    />
  );
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name }));
  }
}

beforeEach(async () => {
  const app = await createMemberWrapper();
  services = app.services;
  render(<PhotoForm />, { wrapper: app.wrapper });
});

test('a photo survives the purge of temporary files', async () => {
  await pressButtons('Add photo', 'Take photo');
  const { uri } = (await screen.findByTestId('photo-image')).props.source;

  services.fileSystem.purgeTemporaryFiles();

  expect(services.fileSystem.readFile(uri)).not.toHaveLength(0);
});

test('the library adds several photos, up to the limit', async () => {
  services.photoPicker.enqueueResult(5);
  await pressButtons('Add photo', 'Choose from library');

  expect(await screen.findAllByTestId('photo-image')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('a photo can be removed', async () => {
  await pressButtons('Add photo', 'Take photo', 'Remove photo 1');

  expect(screen.queryByTestId('photo-image')).toBeNull();
});

test('a full disk is reported', async () => {
  services.fileStore.setFull(true);
  await pressButtons('Add photo', 'Take photo');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

describe('when camera access is denied', () => {
  beforeEach(async () => {
    services.photoPicker.enqueueResult('denied');
    await pressButtons('Add photo', 'Take photo');
    await screen.findByText(/needs the camera/);
  });

  test('the library can be used instead', async () => {
    await pressButtons('Choose from library');

    expect(await screen.findByTestId('photo-image')).toBeOnTheScreen();
  });

  test('Settings can be opened', async () => {
    const openAppSettings = jest.spyOn(services.systemLinks, 'openAppSettings');
    await pressButtons('Open Settings');

    await waitFor(() => expect(openAppSettings).toHaveBeenCalled());
  });
});
