import { jwtDecode } from 'jwt-decode';
import { io, type Socket } from 'socket.io-client';
import type { ServerConnection } from '../api/ServerConnection';
import type { RecordKind } from '../api/types';

const MAX_RECONNECTION_DELAY_MS = 30_000;
const REAUTHORIZATION_DELAY_MS = 5000;

interface ChangeEvent {
  changes: { kind: RecordKind; ids: string[] }[];
  /** The session that made the write, or null for a scheduled job. */
  sessionId: string | null;
}

interface Listeners {
  onConnect(): void;
  /** Skips this session's own writes, which refetch what they changed themselves. */
  onChange(kinds: RecordKind[]): void;
}

/** The socket to the company's server. It reconnects, with a new token if needed, until `close`. */
export class LiveSocket {
  private readonly socket: Socket;
  private isClosed = false;
  private sessionId?: string;
  private reauthorizationTimer?: ReturnType<typeof setTimeout>;
  private reportRejection?: () => void;

  constructor(
    private readonly connection: ServerConnection,
    listeners: Listeners,
  ) {
    // Socket.IO would read the path of the server's address as a namespace.
    const { origin, pathname } = new URL(`${connection.serverUrl}/socket.io`);
    this.socket = io(origin, {
      path: pathname,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    this.socket.on('connect', listeners.onConnect);
    this.socket.on('recordsChanged', ({ changes, sessionId }: ChangeEvent) => {
      if (sessionId !== this.sessionId) {
        listeners.onChange(changes.map(change => change.kind));
      }
    });
    this.socket.on('connect_error', this.handleInterruption);
    this.socket.on('disconnect', this.handleInterruption);
    void this.connect();
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.reauthorizationTimer);
    this.socket.disconnect();
  }

  /** A rejection counts as a 401, so it refreshes the token or ends a revoked session. */
  private async connect(): Promise<void> {
    // A refresh that fails on the network is repeated after the delay.
    await this.connection
      .sendAuthorized(token => this.connectUntilRejected(token))
      .catch(() => undefined);
    if (!this.isClosed) {
      this.reauthorizationTimer = setTimeout(
        () => this.connect(),
        REAUTHORIZATION_DELAY_MS,
      );
    }
  }

  private connectUntilRejected(token: string): Promise<{ status: number }> {
    return new Promise(resolve => {
      this.reportRejection = () => resolve({ status: 401 });
      if (!this.isClosed) {
        this.sessionId = jwtDecode<{ sid: string }>(token).sid;
        this.socket.auth = { token };
        this.socket.connect();
      }
    });
  }

  /** Socket.IO retries network failures itself. It becomes inactive when the server refuses or closes the socket. */
  private readonly handleInterruption = (): void => {
    if (!this.socket.active && !this.isClosed) {
      this.reportRejection?.();
    }
  };
}
