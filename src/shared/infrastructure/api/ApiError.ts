import type { Schemas } from './types';

/** A failed request. `status` is 0 when no answer came from the server. */
export class ApiError extends Error {
  readonly code: string;

  constructor(readonly status: number, readonly body: Schemas['Error']) {
    super(body.message);
    this.code = body.code;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the record is deleted, or the user may no longer read it. */
export function isInaccessibleError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/** Returns whether the server refused the request, so that repeating it cannot help. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/** Builds the error of a response whose `body` may come from a proxy instead of the API. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (body && typeof body === 'object' && 'code' in body) {
    return new ApiError(status, body as Schemas['Error']);
  }
  return new ApiError(status, {
    code: 'unavailable',
    message: `The response with status=${status} has no API error body.`,
  });
}

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Resolves with the data of an openapi-fetch call, or rejects with an ApiError. */
export async function unwrapResult<Data>(
  call: Promise<ApiResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await call.catch(cause => {
    throw new ApiError(0, { code: 'network', message: String(cause) });
  });
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  return data as Data;
}
