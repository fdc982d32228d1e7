import type { NetworkMonitor } from '../../../src/shared/ports/system';
import { isSettingEnabled } from '../phoneSettings';

const CONNECTION_EVENTS = ['online', 'offline', 'storage'];

function isOnline(): boolean {
  return navigator.onLine && !isSettingEnabled('airplane-mode');
}

export async function sendRequest(request: Request): Promise<Response> {
  if (!isOnline()) {
    throw new TypeError('Network request failed');
  }
  return fetch(request);
}

export const networkMonitor: NetworkMonitor = {
  watchConnection(_healthUrl, listener) {
    const reportState = () => listener(isOnline());
    const controller = new AbortController();
    CONNECTION_EVENTS.forEach(type =>
      window.addEventListener(type, reportState, { signal: controller.signal }),
    );
    reportState();
    return () => controller.abort();
  },
};
