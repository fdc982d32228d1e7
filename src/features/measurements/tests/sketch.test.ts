import { createSketchLayout } from '../domain/sketch';

const PLAN = { lengthM: '4', widthM: '2' };
const DOOR = { kind: 'door', widthM: '1', heightM: '2.1' } as const;

test('the sketch keeps the proportions of the room', () => {
  expect(createSketchLayout(PLAN, 200, 200)).toMatchObject({
    length: 200,
    width: 100,
  });
});

test('a subtracted rectangle is cut from the top right corner', () => {
  const floorAdjustments = [
    { operation: 'subtract' as const, lengthM: '1', widthM: '0.5' },
  ];

  expect(
    createSketchLayout({ ...PLAN, floorAdjustments }, 200, 200).outline,
  ).toEqual([
    [0, 0],
    [150, 0],
    [150, 25],
    [200, 25],
    [200, 100],
    [0, 100],
  ]);
});

test('an added rectangle reduces the scale so that it fits', () => {
  const floorAdjustments = [
    { operation: 'add' as const, lengthM: '1', widthM: '1' },
  ];

  expect(
    createSketchLayout({ ...PLAN, floorAdjustments }, 200, 200),
  ).toMatchObject({ length: 160, extent: 200 });
});

test('a door is drawn to scale in the middle of its wall', () => {
  expect(
    createSketchLayout({ ...PLAN, openings: [DOOR] }, 200, 200).doors,
  ).toEqual([{ left: 75, size: 50 }]);
});

test('doors that do not fit on the wall are not drawn', () => {
  expect(
    createSketchLayout({ ...PLAN, openings: Array(6).fill(DOOR) }, 200, 200)
      .doors,
  ).toHaveLength(4);
});
