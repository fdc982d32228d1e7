import {
  createLineFormValues,
  getLineChanges,
  lineSchema,
  WHOLE_HOME,
} from '../domain/lineForm';
import { createFloorLine, LIVING_ROOM } from './fixtures';

function parseForm(typedValues: Record<string, string>) {
  return lineSchema.safeParse({
    ...createLineFormValues(createFloorLine(), false),
    ...typedValues,
  });
}

function getChanges(typedValues: Record<string, string>) {
  const { data } = parseForm(typedValues);
  return data && getLineChanges(data, typedValues, [LIVING_ROOM]);
}

test('a new price changes no other field', () => {
  expect(getChanges({ unitPrice: '９９。５' })).toEqual({ unitPrice: '99.5' });
});

test('unlinking a formula fixes the quantity that was shown', () => {
  expect(getChanges({ qtyMode: 'manual' })).toMatchObject({
    formula: null,
    qty: '14',
  });
});

test('the formula follows the line to the whole home', () => {
  expect(getChanges({ location: WHOLE_HOME })).toMatchObject({
    roomId: null,
    groupName: '',
    formula: { roomId: null },
  });
});

test('wastage is typed as a percentage', () => {
  expect(getChanges({ wastageRate: '3.5' })).toMatchObject({
    wastageRate: '0.035',
  });
});

test('a quantity with four decimals is an error at its field', () => {
  expect(
    parseForm({ qtyMode: 'manual', qty: '1.0005' }).error?.issues,
  ).toMatchObject([{ path: ['qty'] }]);
});

test('a hidden quantity field is not checked', () => {
  expect(parseForm({ qty: 'abc' }).success).toBe(true);
});

test('a hidden height field is not checked', () => {
  expect(parseForm({ heightM: '99' }).success).toBe(true);
});
