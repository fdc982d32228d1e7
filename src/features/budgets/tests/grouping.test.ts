import { createBudgetRows } from '../domain/grouping';
import { createDraft, createLine } from './fixtures';

test('a category shows the subtotal of its lines', () => {
  const { lines } = createDraft([
    createLine(),
    createLine({ category: 'Painting' }),
    createLine({ qty: '2' }),
  ]);

  const rows = createBudgetRows(lines, 'category', []);

  expect(rows.filter(row => row.type === 'group')).toMatchObject([
    { title: 'Tiling', subtotal: '360.00' },
    { title: 'Painting', subtotal: '120.00' },
  ]);
});

test('whole-home lines follow the rooms', () => {
  const rows = createBudgetRows(
    [createLine(), createLine({ groupName: 'Kitchen' })],
    'room',
    [],
  );

  expect(rows.filter(row => row.type === 'group')).toMatchObject([
    { title: 'Kitchen' },
    { title: '' },
  ]);
});

test('two rooms with the same name are separate groups', () => {
  const lines = ['first', 'second'].map(roomId =>
    createLine({ roomId, groupName: 'Bedroom' }),
  );

  expect(createBudgetRows(lines, 'room', []).map(row => row.type)).toEqual([
    'group',
    'line',
    'group',
    'line',
  ]);
});

test('a collapsed group hides its lines', () => {
  const lines = [createLine()];
  const [header] = createBudgetRows(lines, 'category', []);

  expect(createBudgetRows(lines, 'category', [header.key])).toEqual([
    { ...header, isExpanded: false },
  ]);
});
