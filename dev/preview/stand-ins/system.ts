import type { LocalNotifier } from '../../../src/shared/ports/notifications';
import type {
  BackgroundScheduler,
  LocaleProvider,
  SystemLinks,
  Unsubscribe,
} from '../../../src/shared/ports/system';
import { addFrameListener, postFrameMessage } from '../frameMessages';

const panelWindow = window.parent;
let removeTaskListener: Unsubscribe | undefined;

export const localNotifier: LocalNotifier = {
  requestPermission: async () => true,
  hasPermission: async () => true,
  showNotification: async message =>
    postFrameMessage(panelWindow, 'showNotification', message),
  clearNotifications: async () =>
    postFrameMessage(panelWindow, 'clearNotifications', null),
  onPress: listener => addFrameListener('pressNotification', listener),
  takeLaunchTarget: async () => null,
};

export const backgroundScheduler: BackgroundScheduler = {
  async scheduleTask(task) {
    removeTaskListener?.();
    removeTaskListener = addFrameListener('runBackgroundTask', task);
  },
};

export const systemLinks: SystemLinks = {
  callPhone: async phone =>
    postFrameMessage(panelWindow, 'showSystemAction', `Dialled ${phone}`),
  openAppSettings: async () =>
    postFrameMessage(panelWindow, 'showSystemAction', 'Opened Settings'),
};

export const localeProvider: LocaleProvider = {
  getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
};
