import {
  createShape,
  fitSize,
  getShapePath,
  getViewBoxSize,
  isShapeVisible,
} from '../domain/annotations';

const SIZE = { width: 400, height: 200 };

test('a drag is stored as fractions of the photo, clamped to its edges', () => {
  const shape = createShape(
    'arrow',
    { x: 100, y: 100 },
    { x: 450, y: -5 },
    SIZE,
  );

  expect(shape).toEqual({
    kind: 'arrow',
    startX: 0.25,
    startY: 0.5,
    endX: 1,
    endY: 0,
  });
});

test('a tap draws no shape', () => {
  const shape = createShape(
    'circle',
    { x: 100, y: 100 },
    { x: 101, y: 100 },
    SIZE,
  );

  expect(isShapeVisible(shape)).toBe(false);
});

test('a circle stays round on a wide photo', () => {
  const shape = createShape(
    'circle',
    { x: 200, y: 100 },
    { x: 200, y: 50 },
    SIZE,
  );

  expect(getShapePath(shape, getViewBoxSize(2))).toContain('A250 250');
});

test.each([
  { aspectRatio: 2, expected: { width: 300, height: 150 } },
  { aspectRatio: 0.5, expected: { width: 200, height: 400 } },
])(
  'aspectRatio=$aspectRatio fits inside the bounds',
  ({ aspectRatio, expected }) => {
    expect(fitSize(aspectRatio, { width: 300, height: 400 })).toEqual(expected);
  },
);
