import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../../ports/system';

type Task = () => Promise<void>;

/** The OS throttles an app that does not call `finish`. */
async function runAndFinishTask(task: Task, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

async function scheduleTask(task: Task): Promise<void> {
  // `configure` rejects when Background App Refresh is off on iOS.
  const status = await BackgroundFetch.status();
  if (status !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => runAndFinishTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
  );
}

export function createBackgroundScheduler(): BackgroundScheduler {
  return { scheduleTask };
}

/** Sets the task for a launch in the background, which mounts no component. Call it at module level. */
export async function registerHeadlessTask(task: Task): Promise<void> {
  if (Platform.OS === 'ios') {
    // iOS holds the event until `configure` adds a listener.
    await scheduleTask(task);
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runAndFinishTask(task, taskId);
    }
  });
}
