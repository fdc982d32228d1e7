import { z } from 'zod';
import { formatDecimal, parseDecimal } from '../../../shared/domain/decimals';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import { getDecimalError } from '../../../shared/forms/fieldSchemas';

export const MAX_LENGTH_M = '50';
export const MAX_HEIGHT_M = '6';
export const MAX_PERIMETER_M = '500';

const MILLIMETRES_PER_METRE = 1000;
/** A smaller value is as likely to be in centimetres. */
const MIN_MILLIMETRE_VALUE = 500;

/** Returns the inline error of the typed `text`, or null if it is a length up to `maxM`. */
export function getLengthError(text: string, maxM: string): string | null {
  const number = parseDecimal(text);
  if (number?.lte(0)) {
    return getFieldErrorMessage('length_not_positive');
  }
  if (number?.gt(maxM) && number.gte(MIN_MILLIMETRE_VALUE)) {
    const metres = number.div(MILLIMETRES_PER_METRE);
    if (metres.lte(maxM)) {
      return getFieldErrorMessage('length_in_millimetres', metres.toFixed());
    }
  }
  return getDecimalError(text, { decimalCount: 3, min: '0', max: maxM });
}

/** Returns the API's decimal string, or undefined if `text` is not a valid length. */
export function parseLength(text: string, maxM: string): string | undefined {
  return getLengthError(text, maxM) ? undefined : parseDecimal(text)?.toFixed();
}

export function createLengthSchema(maxM: string) {
  return z.string().transform((text, context) => {
    const length = parseLength(text, maxM);
    if (length === undefined) {
      context.addIssue({
        code: 'custom',
        message: getLengthError(text, maxM) ?? undefined,
      });
      return z.NEVER;
    }
    return length;
  });
}

/** `4` gives `4.00`, and `3.333` keeps its millimetres. */
export function formatLength(lengthM: string): string {
  return formatDecimal(lengthM, 2);
}

export function formatDimensions(...lengthsM: string[]): string {
  return `${lengthsM.map(formatLength).join(' × ')}\u00A0m`;
}
