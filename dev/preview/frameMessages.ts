import type {
  NotificationTarget,
  PushMessage,
} from '../../src/shared/ports/notifications';
import type { Unsubscribe } from '../../src/shared/ports/system';

/** The payload of each message between the panel and the app's frame. */
interface Payloads {
  showNotification: PushMessage;
  clearNotifications: null;
  pressNotification: NotificationTarget;
  showSystemAction: string;
  runBackgroundTask: null;
}

export function postFrameMessage<Type extends keyof Payloads>(
  recipient: Window,
  type: Type,
  payload: Payloads[Type],
): void {
  recipient.postMessage({ type, payload }, window.location.origin);
}

export function addFrameListener<Type extends keyof Payloads>(
  type: Type,
  listener: (payload: Payloads[Type]) => void,
): Unsubscribe {
  const handleMessage = ({ origin, data }: MessageEvent) => {
    if (origin === window.location.origin && data?.type === type) {
      listener(data.payload);
    }
  };
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
