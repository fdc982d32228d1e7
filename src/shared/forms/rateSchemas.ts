import Big from 'big.js';
import { formatDecimal } from '../domain/decimals';
import { createOptionalDecimalSchema } from './fieldSchemas';

/** Converts a typed percentage to a rate, `3.41` to `0.0341`. Blank text gives null. */
export const optionalRateSchema = createOptionalDecimalSchema({
  decimalCount: 2,
  min: '0',
  max: '100',
}).transform(
  percentage => percentage && new Big(percentage).div(100).toFixed(),
);

/** The area or length that one unit covers. Blank text gives null. */
export const coverageSchema = createOptionalDecimalSchema({
  decimalCount: 3,
  min: '0.001',
  max: '100000',
});

/** Returns the text of a field that `optionalRateSchema` parses. */
export function formatPercentInput(rate: string | null): string {
  return rate === null ? '' : formatDecimal(new Big(rate).times(100));
}
