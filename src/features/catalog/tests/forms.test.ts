import type { PriceItem } from '../../../shared/queries/catalog';
import { createLine, lineQuantitySchema } from '../domain/budgetTemplates';
import {
  getPriceItemFormValues,
  priceItemSchema,
} from '../domain/priceItemForm';

const PRICE_ITEM: PriceItem = {
  id: 'price-item',
  createdAt: '2027-01-01T00:00:00Z',
  updatedAt: '2027-01-01T00:00:00Z',
  category: 'Tiling',
  name: 'Floor tiling',
  unit: 'm²',
  unitPrice: '80.50',
  note: '',
  wastageRate: '0.0350',
  coveragePerUnit: null,
};

test('wastage is shown as a percentage', () => {
  expect(getPriceItemFormValues(PRICE_ITEM).wastageRate).toBe('3.5');
});

test.each([
  ['7.25', '0.0725'],
  ['', null],
])(
  'the typed wastage "%s" is saved as the rate %s',
  (wastageRate, expected) => {
    const values = { ...getPriceItemFormValues(PRICE_ITEM), wastageRate };

    expect(priceItemSchema.parse(values).wastageRate).toBe(expected);
  },
);

test.each([
  ['m²', 'bedroom', 'floor'],
  ['m²', 'home', 'property_area'],
  ['m', 'bedroom', 'perimeter'],
  ['m', 'home', 'fixed'],
  ['set', 'bath', 'fixed'],
] as const)(
  'a new template line in %s for %s starts as %s',
  (unit, scope, expectedSource) => {
    expect(createLine({ ...PRICE_ITEM, unit }, scope).source).toBe(
      expectedSource,
    );
  },
);

test('a formula line drops the quantity and height that were typed before', () => {
  const values = { source: 'floor', qty: 'abc', heightM: '2' };

  expect(lineQuantitySchema.parse(values)).toEqual({
    source: 'floor',
    qty: null,
    heightM: null,
  });
});
