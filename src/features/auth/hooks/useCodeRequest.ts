import {
  hasErrorCode,
  unwrapResult,
} from '../../../shared/infrastructure/api/ApiError';
import { createPublicApi } from '../../../shared/infrastructure/api/createPublicApi';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';

export interface CodeRequest
  extends Pick<Schemas['CodeRequestResult'], 'delivery'> {
  serverUrl: string;
  phone: string;
  /** Epoch milliseconds. */
  resendAt: number;
}

const MAX_RESEND_INTERVAL_SECONDS = 60;

/** Returns a function that asks `serverUrl` to send a sign-in code to `phone`. */
export function useCodeRequest() {
  const services = useDeviceServices();

  return async function requestCode(
    serverUrl: string,
    phone: string,
  ): Promise<CodeRequest> {
    const { delivery, resendAfterSeconds } = await unwrapResult(
      createPublicApi(services, serverUrl).POST('/auth/request-code', {
        body: { phone },
      }),
    ).catch(acceptOutstandingCode);
    return {
      serverUrl,
      phone,
      delivery,
      resendAt: Date.now() + resendAfterSeconds * 1000,
    };
  };
}

/** A code that was sent within the last minute is still valid, so the user may enter it. */
function acceptOutstandingCode(error: unknown): Schemas['CodeRequestResult'] {
  const resendAfterSeconds = hasErrorCode(error, 'rate_limited')
    ? Number(error.body.details?.retryAfterSeconds)
    : Infinity;
  if (resendAfterSeconds <= MAX_RESEND_INTERVAL_SECONDS) {
    return { delivery: 'gateway', resendAfterSeconds };
  }
  throw error;
}
