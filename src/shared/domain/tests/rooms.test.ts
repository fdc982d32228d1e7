import Big from 'big.js';
import fc from 'fast-check';
import vectors from '../../../../test-vectors/calculations.json';
import {
  calculateBaseQuantity,
  calculateOrderQuantity,
  type FormulaKind,
} from '../quantities';
import { calculateRoomFigures, type RoomGeometry } from '../rooms';

const ROOM = { lengthM: '2.01', widthM: '2.5', heightM: '2.6' };

test.each(vectors.rooms)('room vector: $name', ({ room, expected }) => {
  expect(calculateRoomFigures(room as RoomGeometry)).toEqual(expected);
});

test.each(vectors.roomFormulas)(
  'room formula vector: $name',
  ({ room, kind, heightM, expected }) => {
    expect(
      calculateBaseQuantity(kind as FormulaKind, [room as RoomGeometry], {
        heightM,
      }),
    ).toBe(expected);
  },
);

test.each(vectors.quantities)(
  'quantity vector: $baseQuantity gives $expected',
  ({ baseQuantity, wastageRate, coveragePerUnit, expected }) => {
    expect(
      calculateOrderQuantity(baseQuantity, wastageRate, coveragePerUnit),
    ).toBe(expected);
  },
);

test('a whole-home quantity sums the rounded room figures', () => {
  expect(calculateBaseQuantity('floor', [ROOM, ROOM])).toBe('10.06');
});

test.each([
  ['89', '89.00'],
  [null, '5.03'],
])(
  'with the property area %s, the property area formula gives %s',
  (propertyAreaM2, expected) => {
    expect(
      calculateBaseQuantity('property_area', [ROOM], { propertyAreaM2 }),
    ).toBe(expected);
  },
);

test('coverage gives the fewest whole units that suffice', () => {
  const hundredths = fc
    .integer({ min: 1, max: 250_000 })
    .map(value => new Big(value).div(100));
  fc.assert(
    fc.property(hundredths, hundredths, (base, coverage) => {
      const coveredQuantity = coverage.times(
        calculateOrderQuantity(base.toFixed(), null, coverage.toFixed()),
      );
      expect(coveredQuantity.gte(base)).toBe(true);
      expect(coveredQuantity.minus(coverage).lt(base)).toBe(true);
    }),
    { seed: 1 },
  );
});
