import {
  formatDecimal,
  formatMoney,
  formatRate,
  parseDecimal,
  roundToHundredths,
} from '../decimals';

test.each([
  ['173.075', '173.08'],
  ['-173.075', '-173.08'],
  ['-0.001', '0.00'],
])('%s rounds to %s', (value, expected) => {
  expect(roundToHundredths(value)).toBe(expected);
});

test.each([
  ['３。５', '3.5'],
  [' 4. ', '4'],
  ['.5', '0.5'],
])('"%s" parses as %s', (text, expected) => {
  expect(parseDecimal(text)?.toFixed()).toBe(expected);
});

test.each(['', '1e3', 'NaN', '1,5', '1.2.3'])('"%s" is not a number', text => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ['9999999.99', '¥9,999,999.99'],
  ['-5.5', '−¥5.50'],
  ['100', '¥100.00'],
])('%s is shown as %s', (value, expected) => {
  expect(formatMoney(value)).toBe(expected);
});

test.each([
  ['14.000', '14.00'],
  ['25.128', '25.128'],
])('quantity %s is shown as %s', (value, expected) => {
  expect(formatDecimal(value, 2)).toBe(expected);
});

test('a rate is shown as a percentage', () => {
  expect(formatRate('0.0341')).toBe('3.41%');
});
