import vectors from '../../../../test-vectors/calculations.json';
import { getLocalDate } from '../../../shared/domain/dates';
import {
  calculateDueDate,
  calculateScore,
  formatScore,
  hasCriticalFailure,
} from '../domain/scores';

test.each(vectors.scores)('score vector: $name', ({ results, expected }) => {
  expect(calculateScore(results)).toBe(expected);
});

test.each(vectors.defectDueDates)(
  'due date vector: $inspectedAt',
  ({ inspectedAt, timeZone, expected }) => {
    const inspectionDate = getLocalDate(inspectedAt, timeZone);

    expect(calculateDueDate(inspectionDate)).toBe(expected);
  },
);

test('an unanswered item does not count toward the score', () => {
  const items = [
    { result: 'pass', weight: 1 },
    { result: null, weight: 9 },
  ];

  expect(calculateScore(items)).toBe('100.00');
});

test('an inspection without an applicable item shows a dash', () => {
  expect(formatScore(calculateScore([{ result: 'na', weight: 1 }]))).toBe('—');
});

test.each([
  { result: 'fail', isCritical: true, expected: true },
  { result: 'fail', isCritical: false, expected: false },
  { result: 'na', isCritical: true, expected: false },
])(
  'result=$result with isCritical=$isCritical gives hasCriticalFailure=$expected',
  ({ expected, ...item }) => {
    expect(hasCriticalFailure([item])).toBe(expected);
  },
);
