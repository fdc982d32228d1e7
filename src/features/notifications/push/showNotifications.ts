import type { MemberContext } from '../../../shared/infrastructure/session/useSession';
import type { DeviceServices } from '../../../shared/ports/DeviceServices';
import type { PushMessage } from '../../../shared/ports/notifications';
import { fetchRecentMessages } from './ServerPushGateway';

const SHOWN_IDS_KEY = 'shown-notification-ids';
const MAX_SHOWN_ID_COUNT = 200;

/** Serializes the socket and the background task, which can deliver one message together. */
let previousCall: Promise<unknown> = Promise.resolve();

/** Shows `message` unless this phone has shown it before, also in an earlier run of the app. */
export function showNotificationOnce(
  services: DeviceServices,
  message: PushMessage,
): Promise<void> {
  const call = previousCall.then(() => showIfNew(services, message));
  previousCall = call.catch(() => undefined);
  return call;
}

async function showIfNew(
  { keyValueStore, localNotifier }: DeviceServices,
  message: PushMessage,
): Promise<void> {
  const shownIds =
    (await keyValueStore.getItem(SHOWN_IDS_KEY))?.split(',') ?? [];
  if (shownIds.includes(message.notificationId)) {
    return;
  }
  const nextIds = [message.notificationId, ...shownIds].slice(
    0,
    MAX_SHOWN_ID_COUNT,
  );
  await keyValueStore.setItem(SHOWN_IDS_KEY, nextIds.join(','));
  await localNotifier.showNotification(message);
}

/** The background task's replacement for the socket. */
export async function showNewNotifications({
  services,
  session,
}: MemberContext): Promise<void> {
  for (const message of await fetchRecentMessages(session.connection.api)) {
    await showNotificationOnce(services, message);
  }
}
