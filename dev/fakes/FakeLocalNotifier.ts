import type {
  LocalNotifier,
  NotificationTarget,
  PushMessage,
} from '../../src/shared/ports/notifications';
import type { Unsubscribe } from '../../src/shared/ports/system';
import { ListenerSet } from './ListenerSet';

export class FakeLocalNotifier implements LocalNotifier {
  /** Every message shown since the last `clearNotifications`, repeats included. */
  shownMessages: PushMessage[] = [];
  private isAllowed = true;
  private launchTarget: NotificationTarget | null = null;
  private readonly pressListeners = new ListenerSet<NotificationTarget>();

  setAllowed(isAllowed: boolean): void {
    this.isAllowed = isAllowed;
  }

  /** Simulates a cold start from a notification. Call it before rendering the app. */
  setLaunchTarget(target: NotificationTarget): void {
    this.launchTarget = target;
  }

  pressNotification(target: NotificationTarget): void {
    const { notificationId, refKind, refId } = target;
    this.pressListeners.emitValue({ notificationId, refKind, refId });
  }

  async requestPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async hasPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async showNotification(message: PushMessage): Promise<void> {
    if (this.isAllowed) {
      this.shownMessages.push(message);
    }
  }

  async clearNotifications(): Promise<void> {
    this.shownMessages = [];
  }

  onPress(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.pressListeners.addListener(listener);
  }

  async takeLaunchTarget(): Promise<NotificationTarget | null> {
    const target = this.launchTarget;
    this.launchTarget = null;
    return target;
  }
}
