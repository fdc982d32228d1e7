export const en = {
  title: 'Price list',
  search: 'Search items',
  categories: 'Categories',
  add_one: 'Add {{count}} item',
  add_other: 'Add {{count}} items',
  selectItems: 'Select items',
  perUnit: 'per {{unit}}',
  unit: 'Unit',
  units: { piece: 'piece', set: 'set', item: 'item' },
  suggestions: '{{label}} suggestions',
  emptyTitle: 'The price list is empty',
  emptyMessage: 'An admin adds or imports prices under Me.',
};
