import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor, Unsubscribe } from '../../ports/system';
import { REQUEST_TIMEOUT_MS } from '../api/requestTimeouts';

const ONLINE_POLL_INTERVAL_MS = 60_000;
const OFFLINE_POLL_INTERVAL_MS = 5_000;

async function isServerReachable(healthUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { ok, headers } = await fetch(healthUrl, {
      signal: controller.signal,
    });
    // A captive portal answers 200 with HTML.
    return ok && /json/.test(headers.get('Content-Type') ?? '');
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

function startPolling(
  healthUrl: string,
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollServer(): Promise<void> {
    const isOnline = await isServerReachable(healthUrl);
    if (!isStopped) {
      timer = setTimeout(
        pollServer,
        isOnline ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS,
      );
      listener(isOnline);
    }
  }

  void pollServer();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/**
 * Takes only the connection type from NetInfo. On Android its `isInternetReachable` repeats
 * the system's check of a Google host, which fails in China, even with `useNativeReachability` off.
 */
export function createNetworkMonitor(): NetworkMonitor {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchConnection(healthUrl, listener) {
      let currentConnection: string | undefined;
      let stopPolling: Unsubscribe | undefined;

      const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
        const connection = isConnected === false ? 'none' : type;
        // Android also emits an event for each change in signal strength.
        if (connection === currentConnection) {
          return;
        }
        currentConnection = connection;
        stopPolling?.();
        if (connection === 'none') {
          listener(false);
        } else {
          stopPolling = startPolling(healthUrl, listener);
        }
      });

      return () => {
        unsubscribe();
        stopPolling?.();
      };
    },
  };
}
