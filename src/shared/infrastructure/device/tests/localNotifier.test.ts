import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalNotifier } from '../localNotifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const TARGET = { notificationId: 'n1', refKind: 'defect', refId: 'd1' };
const NOTIFICATION = { id: 'n1', data: { refKind: 'defect', refId: 'd1' } };

function emitEvent(
  channel: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  const [handleEvent] = jest.mocked(notifee[channel]).mock.lastCall!;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

function createObservedNotifier() {
  const notifier = createLocalNotifier();
  const listener = jest.fn();
  notifier.onPress(listener);
  return { notifier, listener };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });
});

test.each([
  ['ios', 'Gap <b> 3 mm'],
  ['android', 'Gap &#60;b&#62; 3 mm'],
] as const)('shows markup as text on %s', async (platform, body) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLocalNotifier().showNotification({
    ...TARGET,
    text: 'Gap <b> 3 mm',
  });

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...NOTIFICATION, body }),
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async channel => {
    const { listener } = createObservedNotifier();

    await emitEvent(channel);

    expect(listener).toHaveBeenCalledWith(TARGET);
  },
);

test('ignores a dismissal', async () => {
  const { listener } = createObservedNotifier();

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a press that precedes any listener as the launch target', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  const notifier = createLocalNotifier();

  await emitEvent('onBackgroundEvent');

  expect(await notifier.takeLaunchTarget()).toEqual(TARGET);
});

test('takes the launch target from the initial notification', async () => {
  expect(await createLocalNotifier().takeLaunchTarget()).toEqual(TARGET);
});

test('does not repeat a reported press as the launch target', async () => {
  const { notifier } = createObservedNotifier();

  await emitEvent('onForegroundEvent');

  expect(await notifier.takeLaunchTarget()).toBeNull();
});

test.each([
  [0, false],
  [1, true],
])('maps authorization status %i to %s', async (status, expected) => {
  const requestPermission = notifee.requestPermission as jest.Mock;
  requestPermission.mockResolvedValue({ authorizationStatus: status });

  expect(await createLocalNotifier().requestPermission()).toBe(expected);
});
