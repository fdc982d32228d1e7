import type {
  NetworkMonitor,
  Unsubscribe,
} from '../../src/shared/ports/system';
import { ListenerSet } from './ListenerSet';

/** The phone's connection: reports its state, and carries real HTTP requests while online. */
export class FakeNetwork implements NetworkMonitor {
  private readonly listeners = new ListenerSet<boolean>();

  constructor(public isOnline = true) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emitValue(isOnline);
  }

  watchConnection(
    _healthUrl: string,
    listener: (isOnline: boolean) => void,
  ): Unsubscribe {
    listener(this.isOnline);
    return this.listeners.addListener(listener);
  }

  async sendRequest(request: Request): Promise<Response> {
    if (!this.isOnline) {
      throw new TypeError('Network request failed');
    }
    return fetch(request);
  }
}
