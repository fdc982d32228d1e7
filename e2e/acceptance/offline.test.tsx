import { screen, waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { runBackgroundTask } from '../../src/app/bootstrap/runBackgroundTask';
import { getSessionStore } from '../../src/shared/infrastructure/session/SessionStore';
import {
  addMember,
  createCompany,
  signIn,
  unwrap,
  type Member,
} from '../support/api';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';
import { createSite, type Site } from '../support/sync/createSite';

let admin: Member;
let manager: Member;
let site: Site;
let services: FakeServices;

async function restartApp(member?: Member) {
  screen.unmount();
  services = createFakeServices({ previousServices: services });
  await renderApp({ services, member });
}

async function openSiteLogForm() {
  await pressTab('Projects');
  await pressText(site.project.name);
  await pressTab('Progress');
  await pressButton('Post log');
}

async function fillSiteLogForm() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await fillField('What was done', 'Walls grouted');
}

async function saveSiteLogOffline() {
  await openSiteLogForm();
  await screen.findByRole('button', { name: 'Save log' });
  services.network.setOnline(false);
  await fillSiteLogForm();
  await pressButton('Save log');
  await screen.findByText('Offline · 1 pending');
}

async function listSiteLogs() {
  const query = { stageId: site.stageId };
  return (await unwrap(admin.api.GET('/site-logs', { params: { query } })))
    .items;
}

beforeEach(async () => {
  admin = await createCompany();
  manager = await addMember(admin, ['pm']);
  site = await createSite(admin, manager);
  ({ services } = await renderApp({ member: manager }));
});

test('acceptance check 9: a site log with a photo is pending in airplane mode, and syncs when back online', async () => {
  await saveSiteLogOffline();
  expect(await listSiteLogs()).toEqual([]);

  services.network.setOnline(true);

  await waitFor(async () =>
    expect(await listSiteLogs()).toMatchObject([
      { text: 'Walls grouted', photos: [{ key: expect.any(String) }] },
    ]),
  );
  await waitFor(() =>
    expect(screen.queryByText(/pending|Offline/i)).toBeNull(),
  );
});

test('a form and its photo are restored after the app is killed', async () => {
  await openSiteLogForm();
  await fillSiteLogForm();

  await restartApp();
  await openSiteLogForm();

  expect(await screen.findByDisplayValue('Walls grouted')).toBeOnTheScreen();
  expect(await services.fileStore.listFileNames()).toHaveLength(1);
});

test('the headless background task sends the queue', async () => {
  await saveSiteLogOffline();
  screen.unmount();
  services = createFakeServices({ previousServices: services });
  services.network.setOnline(true);

  await runBackgroundTask(services);

  expect(await listSiteLogs()).toHaveLength(1);
});

describe('after signing out with a pending record', () => {
  beforeEach(async () => {
    await saveSiteLogOffline();
    const state = getSessionStore(services).getState();
    await (state.status === 'signedIn' && state.session.signOut());
    await waitFor(async () =>
      expect(await services.tokenStore.readTokens(getServerUrl())).toBeNull(),
    );
    services.network.setOnline(true);
  });

  test('another user neither sees nor sends it', async () => {
    await restartApp(admin);
    await screen.findByRole('tab', { name: 'Projects' });
    await runBackgroundTask(services);

    expect(screen.queryByText(/pending/)).toBeNull();
    expect(await listSiteLogs()).toEqual([]);
  });

  test('its author sends it after signing in again', async () => {
    await restartApp({ ...manager, ...(await signIn(manager.phone)) });

    await waitFor(async () => expect(await listSiteLogs()).toHaveLength(1));
  });
});
