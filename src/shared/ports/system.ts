export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Reports the current state and each change. `healthUrl` is polled for reachability. */
  watchConnection(
    healthUrl: string,
    listener: (isOnline: boolean) => void,
  ): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Runs `task` periodically while the app is in the background, when the OS allows it. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
}

export interface SystemLinks {
  callPhone(phone: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface LocaleProvider {
  /** Returns the phone's preferred ISO 639-1 language codes, best first. */
  getLanguageCodes(): string[];
}
