import type { Unsubscribe } from './system';

/** The record that a notification opens. */
export interface NotificationTarget {
  notificationId: string;
  refKind: string;
  refId: string;
}

export interface PushMessage extends NotificationTarget {
  text: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}

export interface LocalNotifier {
  /** Prompts if the user has not decided yet. Resolves with whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  showNotification(message: PushMessage): Promise<void>;
  /** Removes every displayed notification. */
  clearNotifications(): Promise<void>;
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Returns the notification whose press started the app, once. */
  takeLaunchTarget(): Promise<NotificationTarget | null>;
}
