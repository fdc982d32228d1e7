import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import { pressButton, pressTab, pressText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createSite, type Site } from '../support/sync/createSite';

/** The list of all projects is among the last queries that a prefetch stores. */
const LAST_QUERY_KEY = '["/projects",{"query":{}},"pages"]';

let admin: Member;
let manager: Member;
let site: Site;

/** Leaves the app on the Workbench until it has prefetched, then restarts it without a network. */
async function restartOffline(member: Member) {
  const { services, unmount } = await renderApp({ member });
  await waitFor(async () =>
    expect((await services.keyValueStore.getAllKeys()).join()).toContain(
      LAST_QUERY_KEY,
    ),
  );
  unmount();
  services.network.setOnline(false);
  await renderApp({
    services: createFakeServices({ previousServices: services }),
  });
  await screen.findByText('Offline');
}

beforeEach(async () => {
  admin = await createCompany();
  manager = await addMember(admin, ['pm']);
  site = await createSite(admin, manager);
});

describe('after a start with no network, on screens never opened before', () => {
  test('a project manager can write a site log', async () => {
    await restartOffline(manager);

    await pressTab('Projects');
    await pressButton(/^Riverside 12-1803/);
    await pressTab('Progress');
    await pressButton('Post log');

    expect(
      await screen.findByRole('button', { name: 'Save log' }),
    ).toBeOnTheScreen();
  });

  test('a designer can start measuring for a visit', async () => {
    const designer = await addMember(admin, ['designer']);
    const at = new Date(Date.now() + 60_000).toISOString();
    const body = {
      id: randomUUID(),
      customerId: site.customer.id,
      designerId: designer.user.id,
      at,
    };
    await unwrap(admin.api.POST('/appointments', { body }));
    await restartOffline(designer);

    await pressText('Measure for Sun Hao');
    await pressButton('Start measuring');

    expect(
      await screen.findByRole('button', { name: 'Add room' }),
    ).toBeOnTheScreen();
  });

  test('an inspector can pick a project and answer a checklist', async () => {
    await restartOffline(await addMember(admin, ['inspector']));

    await pressTab('Inspections');
    await pressButton('New inspection');
    await pressButton(/^Project/);
    await pressButton(/^Riverside 12-1803/);
    await screen.findAllByText('Tiling');
    await pressButton('Start inspection');

    expect(await screen.findAllByText('Pass')).not.toHaveLength(0);
  });
});
