import { ApiError } from '../infrastructure/api/ApiError';
import { i18n } from '../infrastructure/i18n/i18n';
import './locales';

/** Returns the text of the first of `keys` that exists. The server decides the keys at run time. */
function translateError(
  keys: string[],
  values?: Record<string, unknown>,
): string {
  return i18n.t(keys as 'unknown'[], { ns: 'errors', replace: values });
}

/** Returns what happened, in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return translateError(['unknown']);
  }
  const { details, fieldErrors } = error.body;
  return translateError([error.code, 'unknown'], {
    limit: fieldErrors?.[0]?.limit,
    ...details,
  });
}

/** Returns the inline message of a field error from the server or from a form's schema. */
export function getFieldErrorMessage(
  code: string,
  limit?: string | number | null,
): string {
  return translateError([`fields.${code}`, code, 'fields.invalid'], { limit });
}
