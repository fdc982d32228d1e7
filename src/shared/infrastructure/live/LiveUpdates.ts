import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../../ports/system';
import type { RecordKind } from '../api/types';
import { invalidateAllQueries, invalidateKinds } from '../query/invalidation';
import type { Session } from '../session/SessionStore';
import { LiveSocket } from './LiveSocket';

/** Events within this time cause one refetch. */
export const BATCH_DELAY_MS = 250;
export const POLL_INTERVAL_MS = 30_000;

/** Keeps the queries current: through the socket, or by polling while it is down. */
export class LiveUpdates {
  private socket?: LiveSocket;
  private batchTimer?: ReturnType<typeof setTimeout>;
  private readonly changedKinds = new Set<RecordKind>();
  private readonly inboxListeners = new Set<() => void>();

  constructor(
    private readonly session: Pick<Session, 'connection' | 'queryClient'>,
  ) {}

  /** Returns the function that stops the updates. */
  start(): Unsubscribe {
    this.setOnline(onlineManager.isOnline());
    const unsubscribe = onlineManager.subscribe(isOnline =>
      this.setOnline(isOnline),
    );
    const pollTimer = setInterval(
      () => this.pollWithoutSocket(),
      POLL_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(pollTimer);
      clearTimeout(this.batchTimer);
      this.batchTimer = undefined;
      this.setOnline(false);
    };
  }

  /** Calls `listener` whenever the user may have new notifications. */
  onInboxChange(listener: () => void): Unsubscribe {
    this.inboxListeners.add(listener);
    return () => this.inboxListeners.delete(listener);
  }

  private setOnline(isOnline: boolean): void {
    this.socket?.close();
    this.socket = isOnline
      ? new LiveSocket(this.session.connection, {
          onConnect: () => this.refetchMissedChanges(),
          onChange: kinds => this.addChanges(kinds),
        })
      : undefined;
  }

  private pollWithoutSocket(): void {
    if (this.socket && !this.socket.isConnected && focusManager.isFocused()) {
      this.refetchMissedChanges();
    }
  }

  private refetchMissedChanges(): void {
    invalidateAllQueries(this.session.queryClient);
    this.inboxListeners.forEach(listener => listener());
  }

  private addChanges(kinds: readonly RecordKind[]): void {
    kinds.forEach(kind => this.changedKinds.add(kind));
    this.batchTimer ??= setTimeout(() => this.refetchChanges(), BATCH_DELAY_MS);
  }

  private refetchChanges(): void {
    void invalidateKinds(this.session.queryClient, [...this.changedKinds]);
    if (this.changedKinds.has('notification')) {
      this.inboxListeners.forEach(listener => listener());
    }
    this.changedKinds.clear();
    this.batchTimer = undefined;
  }
}
