import { getPresetPeriod } from '../domain/periods';

test.each([
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['sixMonths', '2027-10-01', '2028-03-31'],
  ['thisYear', '2028-01-01', '2028-03-31'],
] as const)('%s runs from %s to %s', (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, '2028-03-31')).toEqual({ startDate, endDate });
});
