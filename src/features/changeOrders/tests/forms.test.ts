import { createRevisionSchema } from '../domain/forms';

test.each([
  ['12.50', false],
  ['abc', false],
  ['0', true],
])('a revision of 12.5 to %s is accepted: %s', (newQty, expected) => {
  expect(createRevisionSchema('12.500').safeParse({ newQty }).success).toBe(
    expected,
  );
});
