import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotifier,
  NotificationTarget,
  PushMessage,
} from '../../ports/notifications';
import colors from '../../ui/theme/colors.json';
import { i18n } from '../i18n/i18n';
import { escapeHtml } from './escapeHtml';
import './locales';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function showNotification(message: PushMessage): Promise<void> {
  const { notificationId, refKind, refId, text } = message;
  // Creating an existing channel updates its name to the current language.
  const channelId = await notifee.createChannel({
    id: 'work',
    name: i18n.t('device:notificationChannel'),
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id: notificationId,
    // On Android Notifee parses the body as HTML.
    body: Platform.OS === 'android' ? escapeHtml(text) : text,
    data: { refKind, refId },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.light.primary,
      onlyAlertOnce: true,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call it at module level, because Notifee needs its background handler before any component mounts. */
export function createLocalNotifier(): LocalNotifier {
  const listeners = new Set<(target: NotificationTarget) => void>();
  const openedIds = new Set<string>();
  /** Pressed before any listener existed. iOS does not always report it as the initial notification. */
  let earlyNotification: Notification | undefined;

  /** Returns each target once: a cold start reports the press both as an event and as the initial notification. */
  function takeTarget({ id, data }: Notification = {}) {
    if (!id || !data || openedIds.has(id)) {
      return null;
    }
    openedIds.add(id);
    return {
      notificationId: id,
      refKind: String(data.refKind),
      refId: String(data.refId),
    };
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) {
      return;
    }
    if (listeners.size === 0) {
      earlyNotification = detail.notification;
      return;
    }
    const target = takeTarget(detail.notification);
    if (target) {
      listeners.forEach(listener => listener(target));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // Android reports a press here when the app is running in the background.
  notifee.onBackgroundEvent(handleEvent);

  return {
    showNotification,
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async takeLaunchTarget() {
      const initialEvent = await notifee.getInitialNotification();
      return takeTarget(earlyNotification ?? initialEvent?.notification);
    },
  };
}
