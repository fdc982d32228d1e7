import { unwrapResult } from '../../../shared/infrastructure/api/ApiError';
import type { Api } from '../../../shared/infrastructure/api/types';
import type { LiveUpdates } from '../../../shared/infrastructure/live/LiveUpdates';
import type {
  PushGateway,
  PushMessage,
} from '../../../shared/ports/notifications';
import type { Unsubscribe } from '../../../shared/ports/system';

/** Older notifications are only in the inbox, so that a long absence causes no flood. */
const RECENT_NOTIFICATION_COUNT = 10;

/** Returns the unread ones among the latest notifications, oldest first. */
export async function fetchRecentMessages(api: Api): Promise<PushMessage[]> {
  const query = { limit: RECENT_NOTIFICATION_COUNT };
  const { items } = await unwrapResult(
    api.GET('/notifications', { params: { query } }),
  );
  return items
    .filter(({ read }) => !read)
    .map(({ id, refKind, refId, text }) => ({
      notificationId: id,
      refKind,
      refId,
      text,
    }))
    .reverse();
}

/** Delivers the notifications of the company's server, each at least once. */
export class ServerPushGateway implements PushGateway {
  private readonly listeners = new Set<(message: PushMessage) => void>();
  private stopListening?: Unsubscribe;

  constructor(
    private readonly api: Api,
    private readonly liveUpdates: LiveUpdates,
  ) {}

  /** The session already identifies the user, so no token is needed. */
  async register(): Promise<void> {
    this.stopListening = this.liveUpdates.onInboxChange(() =>
      this.emitRecentMessages(),
    );
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async unregister(): Promise<void> {
    this.stopListening?.();
  }

  private async emitRecentMessages(): Promise<void> {
    // After a failure, the next event, reconnection or background task fetches them.
    const messages = await fetchRecentMessages(this.api).catch(() => []);
    messages.forEach(message =>
      this.listeners.forEach(listener => listener(message)),
    );
  }
}
