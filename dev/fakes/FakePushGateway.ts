import type {
  PushGateway,
  PushMessage,
} from '../../src/shared/ports/notifications';
import type { Unsubscribe } from '../../src/shared/ports/system';
import { ListenerSet } from './ListenerSet';

export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;
  private readonly listeners = new ListenerSet<PushMessage>();

  /** Delivers a scripted message. The app must have called `register`. */
  emitMessage(message: PushMessage): void {
    if (this.registeredToken === null) {
      throw new Error('emitMessage requires an earlier call to register.');
    }
    this.listeners.emitValue(message);
  }

  async register(token: string): Promise<void> {
    this.registeredToken = token;
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  async unregister(): Promise<void> {
    this.registeredToken = null;
  }
}
