import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { runBackgroundTask } from '../../src/app/bootstrap/runBackgroundTask';
import { addMember, createCompany, unwrap } from '../support/api';
import { confirmAction } from '../support/confirmAction';
import {
  fillField,
  pressButton,
  pressTab,
  pressText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getServerUrl } from '../support/startServer';

async function createTeam() {
  const admin = await createCompany();
  const member = await addMember(admin, ['sales']);

  /** Notifies `member`. */
  async function assignCustomer(name: string) {
    const id = randomUUID();
    await unwrap(
      admin.api.POST('/customers', {
        body: { id, name, phone: '13800138000' },
      }),
    );
    await unwrap(
      admin.api.POST('/customers/reassign', {
        body: { customerIds: [id], ownerId: member.user.id },
      }),
    );
  }

  return { member, assignCustomer };
}

function listShownTexts({ localNotifier }: FakeServices) {
  return localNotifier.shownMessages.map(({ text }) => text);
}

function waitForShownCount(services: FakeServices, count: number) {
  return waitFor(() => expect(listShownTexts(services)).toHaveLength(count));
}

/** Starts the app for a member who has one unread notification, and waits until it shows. */
async function renderWithNotification() {
  const team = await createTeam();
  await team.assignCustomer('Wang Lei');
  const app = await renderApp({ member: team.member });
  await waitForShownCount(app.services, 1);
  return { ...team, ...app };
}

test('each notification shows once while the app runs', async () => {
  const { services, assignCustomer } = await renderWithNotification();

  await assignCustomer('Chen Jing');
  await waitForShownCount(services, 2);
  await services.backgroundScheduler.runTask();

  expect(listShownTexts(services)).toEqual([
    'Customer assigned to you: Wang Lei',
    'Customer assigned to you: Chen Jing',
  ]);
});

test('the badge follows new notifications', async () => {
  const { assignCustomer } = await renderWithNotification();
  await pressTab('Me');

  await assignCustomer('Chen Jing');

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 unread' }),
  ).toBeOnTheScreen();
});

test('the background task of a closed app shows only the new notification', async () => {
  const { services, unmount, assignCustomer } = await renderWithNotification();
  unmount();
  await assignCustomer('Chen Jing');
  const restartedServices = createFakeServices({ previousServices: services });

  await runBackgroundTask(restartedServices);

  expect(listShownTexts(restartedServices)).toEqual([
    'Customer assigned to you: Chen Jing',
  ]);
});

test('a notification from an offline period shows after reconnecting', async () => {
  const { services, assignCustomer } = await renderWithNotification();
  services.network.setOnline(false);
  await assignCustomer('Chen Jing');

  services.network.setOnline(true);

  await waitForShownCount(services, 2);
});

test('a press opens the record and marks the notification as read', async () => {
  const { services, member } = await renderWithNotification();

  services.localNotifier.pressNotification(
    services.localNotifier.shownMessages[0],
  );

  expect(
    await screen.findByRole('heading', { name: 'Wang Lei' }),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await unwrap(member.api.GET('/notifications/unread-count'))).toEqual(
      { unreadCount: 0 },
    ),
  );
});

test('a press that starts the app opens the record', async () => {
  const { services, unmount } = await renderWithNotification();
  unmount();
  const restartedServices = createFakeServices({ previousServices: services });
  restartedServices.localNotifier.setLaunchTarget(
    services.localNotifier.shownMessages[0],
  );

  await renderApp({ services: restartedServices });

  expect(
    await screen.findByRole('heading', { name: 'Wang Lei' }),
  ).toBeOnTheScreen();
});

test('a gateway that is handed in replaces the server as the source', async () => {
  const { member } = await createTeam();
  const pushGateway = new FakePushGateway();
  const services = createFakeServices({
    serverUrl: getServerUrl(),
    pushGateway,
  });
  await renderApp({ member, services });
  await waitFor(() => expect(pushGateway.registeredToken).toBe(member.user.id));

  pushGateway.emitMessage({
    notificationId: '1',
    refKind: 'customer',
    refId: '2',
    text: 'Scripted',
  });

  await waitFor(() => expect(listShownTexts(services)).toEqual(['Scripted']));
});

test('marking all as read empties the unread list', async () => {
  await renderWithNotification();
  await pressTab('Me');
  await pressButton('Notifications, 1 unread');
  await pressText(/^Unread/);
  await screen.findByText('Customer assigned to you');

  await pressButton('Mark all as read');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a switch mutes its kind', async () => {
  const { member } = await createTeam();
  await renderApp({ member });
  await pressTab('Me');
  await pressText('Notification settings');

  await userEvent.press(
    await screen.findByRole('switch', { name: 'A follow-up is due' }),
  );

  await waitFor(async () =>
    expect(
      await unwrap(member.api.GET('/notification-settings')),
    ).toMatchObject({
      mutedKinds: ['follow_up_due'],
    }),
  );
});

test('without permission, the settings explain and open the phone’s Settings', async () => {
  const { member } = await createTeam();
  const services = createFakeServices({ serverUrl: getServerUrl() });
  services.localNotifier.setAllowed(false);
  await renderApp({ member, services });
  await pressTab('Me');
  await pressText('Notification settings');

  await pressButton('Open Settings');

  expect(services.systemLinks.settingsOpenCount).toBe(1);
});

test('signing out removes the shown notifications', async () => {
  const { services } = await renderWithNotification();
  await pressTab('Me');

  await pressButton('Sign out');
  await confirmAction('Sign out?', 'Sign out');

  await waitForShownCount(services, 0);
});

test('the digest is offered when the server has a relay, and saves its address', async () => {
  const { member } = await createTeam();
  const services = createFakeServices({ serverUrl: getServerUrl() });
  services.fetch = async request => {
    const response = await fetch(request);
    return request.url.endsWith('/notification-settings')
      ? Response.json({
          ...((await response.json()) as object),
          isDigestAvailable: true,
        })
      : response;
  };
  await renderApp({ member, services });
  await pressTab('Me');
  await pressText('Notification settings');

  await pressText('Daily summary');
  await fillField('Email address', ' li@example.com ');
  await pressButton('Turn on');

  expect(await screen.findByText('li@example.com')).toBeOnTheScreen();
});
