import { applyEdits, type BudgetEdit } from '../domain/edits';
import {
  createDraft,
  createFloorLine,
  createLine,
  LIVING_ROOM,
} from './fixtures';

const line = createFloorLine();
const priceEdit: BudgetEdit = {
  type: 'update',
  line,
  changes: { unitPrice: '100' },
};

test('an added floor line gives the amounts of acceptance check 4', () => {
  const draft = applyEdits(createDraft([]), [{ type: 'add', lines: [line] }]);

  expect(draft).toMatchObject({
    subtotal: '1680.00',
    fee: '134.40',
    tax: '54.43',
    total: '1868.83',
  });
});

test('an edit keeps the quantity of a newer measurement', () => {
  const rooms = [{ ...LIVING_ROOM, lengthM: '5' }];

  const { lines } = applyEdits(createDraft([line], { rooms }), [priceEdit]);

  expect(lines[0]).toMatchObject({ qty: '17.50', amount: '1750.00' });
});

test('an added line whose room was deleted keeps its quantity with a warning', () => {
  const { lines } = applyEdits(createDraft([], { rooms: [] }), [
    { type: 'add', lines: [line] },
  ]);

  expect(lines[0]).toMatchObject({
    qtyMode: 'manual',
    qty: '14.00',
    isRoomDeleted: true,
  });
});

test('an edit restores a line that a colleague deleted', () => {
  const { lines } = applyEdits(createDraft([]), [priceEdit]);

  expect(lines).toMatchObject([{ id: line.id, unitPrice: '100' }]);
});

test('untouched lines keep their identity', () => {
  const draft = createDraft([line, createLine()]);

  expect(applyEdits(draft, [priceEdit]).lines[1]).toBe(draft.lines[1]);
});

test('undoing a deletion returns the line to its index', () => {
  const draft = createDraft([createLine(), line, createLine()]);

  const { lines } = applyEdits(draft, [
    { type: 'remove', lineId: line.id },
    { type: 'add', lines: [line], index: 1 },
  ]);

  expect(lines).toEqual(draft.lines);
});

test('applying edits twice has no second effect', () => {
  const edits: BudgetEdit[] = [
    { type: 'add', lines: [line] },
    priceEdit,
    { type: 'adjust', changes: { discount: '10' } },
  ];
  const draft = applyEdits(createDraft([]), edits);

  expect(applyEdits(draft, edits)).toEqual(draft);
});

test('a discount falls with the total', () => {
  const draft = createDraft([line], { discount: '500' });

  expect(
    applyEdits(draft, [{ type: 'remove', lineId: line.id }]),
  ).toMatchObject({ discount: '0.00', amountPayable: '0.00' });
});
