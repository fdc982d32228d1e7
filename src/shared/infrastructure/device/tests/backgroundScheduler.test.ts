import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {
  createBackgroundScheduler,
  registerHeadlessTask,
} from '../backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const getStatus = BackgroundFetch.status as jest.Mock;

async function emitFetchEvent() {
  const [, handleEvent] = jest.mocked(BackgroundFetch.configure).mock.lastCall!;
  await handleEvent('fetch');
}

async function runAndroidHeadlessTask(
  task: () => Promise<void>,
  timeout: boolean,
) {
  jest.replaceProperty(Platform, 'OS', 'android');
  await registerHeadlessTask(task);
  const [handleEvent] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall!;
  await handleEvent({ taskId: 'fetch', timeout });
}

beforeEach(() => {
  jest.resetAllMocks();
  getStatus.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

test('finishes a task that rejects', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Sync failed'));
  await createBackgroundScheduler().scheduleTask(task);

  await expect(emitFetchEvent()).rejects.toThrow('Sync failed');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('schedules nothing when background refresh is off', async () => {
  getStatus.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await createBackgroundScheduler().scheduleTask(jest.fn());

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('runs the headless task on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const task = jest.fn();
  await registerHeadlessTask(task);

  await emitFetchEvent();

  expect(task).toHaveBeenCalledTimes(1);
});

test('runs the headless task on Android', async () => {
  const task = jest.fn();

  await runAndroidHeadlessTask(task, false);

  expect(task).toHaveBeenCalledTimes(1);
});

test('does not run the headless task again on timeout', async () => {
  const task = jest.fn();

  await runAndroidHeadlessTask(task, true);

  expect(task).not.toHaveBeenCalled();
});
