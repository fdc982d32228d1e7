import type Big from 'big.js';
import { z } from 'zod';
import { hasAtMostDecimals, parseDecimal } from '../domain/decimals';
import { normalizePhone } from '../domain/phones';
import { getFieldErrorMessage } from '../errors/errorMessages';

export const MAX_NAME_LENGTH = 200;
export const MAX_LINE_NOTE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 5000;

/** Returns zod's error option. The message is translated when the check fails. */
export function describeIssue(code: string, limit?: string | number) {
  return { error: () => getFieldErrorMessage(code, limit) };
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, describeIssue('too_long', maxLength));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  describeIssue('required'),
);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const requiredNoteSchema = noteSchema.min(1, describeIssue('required'));

/** A picker's value, which is null until the user chooses. */
export const selectionSchema = z
  .string()
  .nullable()
  .pipe(z.string(describeIssue('required')));

export const phoneSchema = z
  .string()
  .trim()
  .min(1, describeIssue('required'))
  .transform(normalizePhone)
  .pipe(z.string(describeIssue('invalid_phone')));

export interface DecimalLimits {
  decimalCount: number;
  min: string;
  max: string;
}

export const MONEY_LIMITS: DecimalLimits = {
  decimalCount: 2,
  min: '0',
  max: '999999999.99',
};

export const QUANTITY_LIMITS: DecimalLimits = {
  decimalCount: 3,
  min: '0',
  max: '9999999.999',
};

/** Returns the inline error of the typed `text`, or null if it is a number within `limits`. */
export function getDecimalError(
  text: string,
  { decimalCount, min, max }: DecimalLimits,
): string | null {
  const number = parseDecimal(text);
  if (!number) {
    return getFieldErrorMessage(text.trim() ? 'invalid_number' : 'required');
  }
  if (!hasAtMostDecimals(number, decimalCount)) {
    return getFieldErrorMessage(
      decimalCount ? 'too_many_decimals' : 'invalid_integer',
      decimalCount,
    );
  }
  if (number.lt(min)) {
    return getFieldErrorMessage('too_small', min);
  }
  return number.gt(max) ? getFieldErrorMessage('too_large', max) : null;
}

/** Converts typed text to the API's decimal string. */
export function createDecimalSchema(limits: DecimalLimits) {
  return z.string().transform((text, context) => {
    const message = getDecimalError(text, limits);
    if (message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return (parseDecimal(text) as Big).toFixed();
  });
}

/** Like createDecimalSchema, but blank text gives null. */
export function createOptionalDecimalSchema(limits: DecimalLimits) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(createDecimalSchema(limits).nullable());
}

export function createIntegerSchema(min: number, max: number) {
  return createDecimalSchema({
    decimalCount: 0,
    min: String(min),
    max: String(max),
  }).transform(Number);
}
