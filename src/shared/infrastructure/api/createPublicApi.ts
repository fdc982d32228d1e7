import { onlineManager } from '@tanstack/react-query';
import createClient from 'openapi-fetch';
import type { DeviceServices } from '../../ports/DeviceServices';
import { i18n } from '../i18n/i18n';
import { getRequestTimeoutMs } from './requestTimeouts';
import type { paths } from './schema.generated';
import type { Api } from './types';

/** Sends `request` in the app's language, and aborts it after the timeout of its route. */
export async function sendRequest(
  services: DeviceServices,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    getRequestTimeoutMs(request.url),
  );
  request.headers.set('Accept-Language', i18n.language);
  // A response that was in flight when the connection dropped proves nothing.
  const wasOffline = !onlineManager.isOnline();
  try {
    const response = await services.fetch(
      new Request(request, { signal: controller.signal }),
    );
    // A captive portal answers too, but not with JSON.
    if (
      wasOffline &&
      response.headers.get('Content-Type') === 'application/json'
    ) {
      onlineManager.setOnline(true);
    }
    return response;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a client for the routes that need no access token. */
export function createPublicApi(
  services: DeviceServices,
  serverUrl: string,
): Api {
  return createClient<paths>({
    baseUrl: serverUrl,
    fetch: request => sendRequest(services, request),
  });
}
