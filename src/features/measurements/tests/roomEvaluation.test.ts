import vectors from '../../../../test-vectors/calculations.json';
import { getLengthError, MAX_HEIGHT_M, MAX_LENGTH_M } from '../domain/lengths';
import type { RoomDraft } from '../domain/roomDraft';
import { evaluateRoom, sumFigures } from '../domain/roomEvaluation';
import { createDraft } from './createDraft';

test.each(vectors.rooms)('valid room vector: $name', ({ room, expected }) => {
  const evaluation = evaluateRoom(createDraft(room as Partial<RoomDraft>));

  expect(evaluation.room).toBeDefined();
  expect(expected).toMatchObject(evaluation.figures);
});

test.each(vectors.invalidRooms)(
  'invalid room vector %#: $field',
  ({ room }) => {
    expect(
      evaluateRoom(createDraft(room as Partial<RoomDraft>)).room,
    ).toBeUndefined();
  },
);

test('the floor area and perimeter need no height', () => {
  expect(evaluateRoom(createDraft({ heightM: '' })).figures).toEqual({
    floor: '14.00',
    perimeter: '15.00',
  });
});

test('full-width digits and the Chinese full stop are read as a number', () => {
  expect(evaluateRoom(createDraft({ widthM: '３。５' })).room?.widthM).toBe(
    '3.5',
  );
});

test('an invalid measured perimeter gives no perimeter and no wall area', () => {
  expect(
    evaluateRoom(createDraft({ measuredPerimeterM: 'x' })).figures,
  ).toEqual({ floor: '14.00' });
});

test('a room with its whole floor subtracted is incomplete', () => {
  const draft = createDraft({
    floorAdjustments: [{ operation: 'subtract', lengthM: '4', widthM: '3.5' }],
  });

  expect(evaluateRoom(draft)).toMatchObject({
    hasNoFloor: true,
    room: undefined,
  });
});

test('totals leave out the figures that a room lacks', () => {
  expect(sumFigures([createDraft(), createDraft({ heightM: '' })])).toEqual({
    floor: '28.00',
    wall: '42.00',
    perimeter: '30.00',
  });
});

test.each([
  ['3500', MAX_LENGTH_M, 'Did you mean 3.5\u00a0m?'],
  ['2800', MAX_HEIGHT_M, 'Did you mean 2.8\u00a0m?'],
  ['280', MAX_HEIGHT_M, 'Must be at most 6'],
  ['7000', MAX_HEIGHT_M, 'Must be at most 6'],
  ['0', MAX_LENGTH_M, 'Must be more than 0'],
  ['3.1234', MAX_LENGTH_M, 'Use at most 3 decimal places'],
  ['50', MAX_LENGTH_M, null],
])(
  'the length %s with the limit %s gives the error %s',
  (text, maxM, expected) => {
    expect(getLengthError(text, maxM)).toBe(expected);
  },
);
