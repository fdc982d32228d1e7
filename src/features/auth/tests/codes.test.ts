import { extractCodeDigits } from '../domain/codes';

test.each([
  ['123 456', '123456'],
  ['１２３', '123'],
  ['Your code is 123456, valid for 10 minutes', '123456'],
])('the digits of "%s" are %s', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
