import vectors from '../../../../test-vectors/calculations.json';
import { formatPhone, normalizePhone } from '../phones';

test.each(vectors.phones)(
  '"$input" normalises to $expected',
  ({ input, expected }) => {
    expect(normalizePhone(input)).toBe(expected);
  },
);

test.each([
  ['13800138000', '138 0013 8000'],
  ['138****8000', '138****8000'],
])('%s is shown as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
