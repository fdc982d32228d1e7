import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Returns the digits of a typed or pasted sign-in code, at most `CODE_LENGTH` of them. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** A sign-in or invite code, which may be typed with spaces or full-width characters. */
export function createCodeSchema(errorMessage: string) {
  return z
    .string()
    .transform(text => text.normalize('NFKC').replace(/\s/g, ''))
    .pipe(z.string().length(CODE_LENGTH, errorMessage));
}
