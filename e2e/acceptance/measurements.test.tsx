import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import { bookOwnVisit, createCustomer } from '../support/customers';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { createMeasurement, createRoom } from '../support/measurements';
import { createProject } from '../support/projectRecords';
import { openProject } from '../support/projects';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';

let designer: Member;
let customerId: string;

beforeEach(async () => {
  designer = await createCompany({ roles: ['designer'] });
  customerId = (await createCustomer(designer)).id;
});

async function openCustomer(
  options: Parameters<typeof renderApp>[0] = { member: designer },
) {
  const app = await renderApp(options);
  await pressTab('Customers');
  await pressButton(/Wang Lei/);
  await screen.findByText('Timeline');
  return app;
}

async function startRoom() {
  const app = await openCustomer();
  await pressButton('Measure the property');
  await pressButton('Add room');
  await pressButton('Measure this room');
  return app;
}

async function measureRoom() {
  const app = await startRoom();
  await fillField('Length', '4');
  await fillField('Width', '3.5');
  await fillField('Height', '2.8');
  return app;
}

async function addDoor(width: string, height: string) {
  await pressButton('Add opening');
  await fillField('Opening width', width);
  await fillField('Opening height', height);
  await pressButton('Done');
}

async function openSavedRoom(member = designer) {
  const app = await openCustomer({ member });
  await pressButton(/1 room · 14.00 m²/);
  await pressText('Living room');
  return app;
}

/** Resolves with the customer's only measurement once the server's copy matches `expected`. */
function waitForMeasurement(expected: object) {
  return waitFor(async () => {
    const { items } = await unwrap(
      designer.api.GET('/measurements', { params: { query: { customerId } } }),
    );
    expect(items).toMatchObject([expected]);
    return items[0];
  });
}

test('acceptance check 3: a room of 4 × 3.5 × 2.8 with one door shows floor 14.00, perimeter 15.00 and wall 40.11', async () => {
  await measureRoom();

  await addDoor('0.9', '2.1');

  expect(await screen.findByLabelText('Wall m² 40.11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Floor m² 14.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Perimeter m 15.00')).toBeOnTheScreen();
});

test('submitting marks the booked visit as done', async () => {
  const visit = await bookOwnVisit(designer, customerId);
  await measureRoom();

  await pressButton('All rooms');
  await pressButton('Submit');

  await waitForMeasurement({ submittedAt: expect.any(String) });
  const params = { path: { appointment_id: visit.id } };
  expect(
    await unwrap(
      designer.api.GET('/appointments/{appointment_id}', { params }),
    ),
  ).toMatchObject({ state: 'done' });
});

test('a visit whose measurement was submitted offline opens it', async () => {
  await bookOwnVisit(designer, customerId);
  const { services } = await measureRoom();
  services.network.setOnline(false);
  await pressButton('All rooms');
  await pressButton('Submit');

  await pressButton(/^Today \d/);
  await pressButton('Open measurement');

  expect(await screen.findByText('4.00 × 3.50 m')).toBeOnTheScreen();
});

test('a visit with a saved draft continues it', async () => {
  const visit = await bookOwnVisit(designer, customerId);
  await createMeasurement(designer, customerId, {
    appointmentId: visit.id,
    isSubmitted: false,
  });
  await renderApp({ member: designer });

  await pressText('Measure for Wang Lei');
  await pressButton('Continue measuring');

  expect(await screen.findByText('4.00 × 3.50 m')).toBeOnTheScreen();
});

test('a measurement with a room photo is submitted offline and syncs later', async () => {
  const { services } = await measureRoom();
  services.network.setOnline(false);
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('All rooms');
  await pressButton('Submit');
  await screen.findByText(/1 pending/);

  services.network.setOnline(true);

  await waitForMeasurement({
    rooms: [{ photos: [{ key: expect.any(String) }] }],
  });
});

test('typed dimensions survive a restart', async () => {
  const { services, unmount } = await measureRoom();
  unmount();

  await openCustomer({
    services: createFakeServices({
      serverUrl: getServerUrl(),
      previousServices: services,
    }),
  });
  await pressButton('Continue measuring');

  expect(await screen.findByText('4.00 × 3.50 m')).toBeOnTheScreen();
});

test('leaving with complete rooms saves a draft', async () => {
  await measureRoom();

  await pressButton('All rooms');
  await pressButton('Back');

  await waitForMeasurement({
    submittedAt: null,
    rooms: [{ lengthM: '4.000' }],
  });
});

test('leaving with an incomplete room keeps it on the phone', async () => {
  await startRoom();

  await pressButton('All rooms');
  await pressButton('Back');
  await pressButton('Finish later');

  expect(await screen.findByText('Continue measuring')).toBeOnTheScreen();
});

test('submitting an incomplete room opens it and marks the missing field', async () => {
  await measureRoom();
  await fillField('Height', '');

  await pressButton('All rooms');
  await pressButton('Submit');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('a length in millimetres gets a hint', async () => {
  await startRoom();

  await fillField('Length', '3500');

  expect(await screen.findByText('Did you mean 3.5 m?')).toBeOnTheScreen();
});

test('openings larger than the wall area show an error', async () => {
  await measureRoom();

  await addDoor('20', '2.5');

  expect(await screen.findByText(/more than the wall area/)).toBeOnTheScreen();
});

test('an added rectangle increases the floor area', async () => {
  await measureRoom();

  await pressButton('Add or subtract floor area');
  await fillField('Area length', '1.2');
  await fillField('Area width', '0.5');
  await pressButton('Done');

  expect(await screen.findByLabelText('Floor m² 14.60')).toBeOnTheScreen();
});

test('a duplicated room is saved to a submitted measurement after a confirmation', async () => {
  await createMeasurement(designer, customerId);
  await openSavedRoom();
  await pressButton('More actions');
  await pressButton('Duplicate room');
  await screen.findByText(/Room 2 of 2/);

  await pressButton('All rooms');
  await pressButton('Back');
  await pressButton('Save and leave');

  await waitForMeasurement({
    rooms: [{ name: 'Living room' }, { name: 'Living room 2' }],
  });
});

test('a measurement from the cached list opens offline', async () => {
  await createMeasurement(designer, customerId);
  const { services } = await openCustomer();
  await screen.findByText('1 room · 14.00 m²');
  services.network.setOnline(false);

  await pressButton(/1 room · 14.00 m²/);

  expect(await screen.findByText('4.00 × 3.50 m')).toBeOnTheScreen();
});

test('an edit of a measurement that a colleague changed becomes a conflict copy', async () => {
  const { id, updatedAt } = await createMeasurement(designer, customerId);
  await openSavedRoom();
  await fillField('Length', '5');
  await unwrap(
    designer.api.PATCH('/measurements/{measurement_id}', {
      params: { path: { measurement_id: id } },
      body: { updatedAt, rooms: [createRoom({ lengthM: '6' })] },
    }),
  );

  await pressButton('All rooms');
  await pressButton('Save changes');
  await pressButton(/1 room · 21.00 m²/);

  expect(await screen.findByText(/Conflict copy ·/)).toBeOnTheScreen();
});

test('a sales consultant sees the dimensions as text', async () => {
  await createMeasurement(designer, customerId);

  await openSavedRoom(await addMember(designer, ['sales']));

  expect(await screen.findByText('2.80 m')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Height')).toBeNull();
});

test('the measurement sheet opens in the document viewer', async () => {
  await createMeasurement(designer, customerId);
  await openCustomer();
  await pressButton(/1 room · 14.00 m²/);

  await pressButton('Measurement sheet');

  expect(
    await screen.findByRole('button', { name: 'Share' }),
  ).toBeOnTheScreen();
});

test('the link sheet offers a reload after its request fails', async () => {
  const project = await createProject(designer);
  await createMeasurement(designer, project.customer.id);
  const services = createFakeServices({ serverUrl: getServerUrl() });
  const sendRequest = services.fetch;
  services.fetch = request =>
    request.url.includes('/measurements?customerId=')
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(request);
  await renderApp({ member: designer, services });
  await openProject(project.name);
  await pressButton('Link a measurement');
  await screen.findByText('Reload measurements');
  services.fetch = sendRequest;

  await pressButton('Reload measurements');

  expect(await screen.findByText(/1 room · 14.00 m²/)).toBeOnTheScreen();
});

test('a later measurement can be linked to a project', async () => {
  const project = await createProject(designer);
  customerId = project.customer.id;
  await createMeasurement(designer, customerId);
  await renderApp({ member: designer });
  await openProject(project.name);

  await pressButton('Link a measurement');
  await pressButton(/1 room · 14.00 m²/);

  await waitForMeasurement({ projectId: project.id });
});
