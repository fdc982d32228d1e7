import { z } from 'zod';

const CODE_LENGTH = 6;

/** A sign-in or invite code, which may be typed with spaces or full-width characters. */
export function createCodeSchema(errorMessage: string) {
  return z
    .string()
    .transform(text => text.normalize('NFKC').replace(/\s/g, ''))
    .pipe(z.string().length(CODE_LENGTH, errorMessage));
}
