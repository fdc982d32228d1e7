import { z } from 'zod';
import type { LocalPhoto } from '../../../media/photo';
import { ApiError } from '../../api/ApiError';
import type { Failure, JsonObject, QueuedKind } from './records';

export interface WriteRequest {
  method: 'POST' | 'PATCH';
  path: string;
  idempotencyKey: string;
  json: string;
}

export interface TransportResponse {
  status: number;
  body: string;
}

/** Authenticated HTTP. Both methods resolve with any response, and reject on a network error or timeout. */
export interface SyncTransport {
  sendWrite(request: WriteRequest): Promise<TransportResponse>;
  uploadPhoto(
    photo: LocalPhoto,
    onProgress: (fraction: number) => void,
  ): Promise<TransportResponse>;
}

export const COLLECTION_PATHS = {
  followUp: '/follow-ups',
  siteLog: '/site-logs',
  inspection: '/inspections',
  measurement: '/measurements',
} as const satisfies Record<QueuedKind, string>;

export type Outcome =
  | { type: 'accepted'; updatedAt: string | null }
  | { type: 'conflict'; serverRecord: JsonObject & { updatedAt: string } }
  | { type: 'rejected'; failure: Failure };

/** A 401 is the session's concern: the entry waits for the next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const responseBodySchema = z.object({
  id: z.string().optional(),
  key: z.string().optional(),
  updatedAt: z.string().optional(),
  code: z.string().optional(),
  details: z.record(z.string(), z.string()).optional(),
  fieldErrors: z.array(z.object({ limit: z.string().nullish() })).optional(),
  currentRecord: z.looseObject({ updatedAt: z.string() }).nullish(),
});

/**
 * Returns the server's decision about the record or media `expectedId`.
 * Throws if `response` holds none and the request must be repeated, as for a captive portal's page.
 */
export function parseOutcome(
  response: TransportResponse,
  expectedId: string,
): Outcome {
  const { status } = response;
  if (status === 413) {
    // A reverse proxy answers this one in HTML, and a repetition cannot succeed.
    return { type: 'rejected', failure: { status, code: 'request_too_large' } };
  }
  const { id, key, updatedAt, code, details, fieldErrors, currentRecord } =
    responseBodySchema.parse(JSON.parse(response.body));
  if (status < 300 && (id ?? key) === expectedId) {
    return { type: 'accepted', updatedAt: updatedAt ?? null };
  }
  if (code === 'stale_write' && currentRecord) {
    return { type: 'conflict', serverRecord: currentRecord };
  }
  const isClientError = status >= 400 && status < 500;
  if (code && isClientError && !RETRYABLE_CLIENT_STATUSES.includes(status)) {
    const limit = fieldErrors?.[0]?.limit;
    const failure = {
      status,
      code,
      details: limit ? { limit, ...details } : details,
    };
    return { type: 'rejected', failure };
  }
  throw new ApiError(status, {
    code: code ?? 'unavailable',
    message: `Response with status=${status} does not decide id=${expectedId}.`,
  });
}
