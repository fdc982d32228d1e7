import { formatCompactAmount } from '../domain/chartLabels';

test.each([
  [152_400, 'en', '152k'],
  [5240, 'en', '5.2k'],
  [9_999_999.99, 'en', '10M'],
  [-800.25, 'en', '−800'],
  [152_400, 'zh', '15万'],
  [5240, 'zh', '5240'],
] as const)('%d in %s has the label %s', (amount, language, expected) => {
  expect(formatCompactAmount(amount, language)).toBe(expected);
});
