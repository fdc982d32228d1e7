import {
  chooseColumn,
  countUnansweredFields,
  getProposedChoices,
  listChosenColumns,
  type FieldProposal,
  type ImportSheet,
} from '../domain/mapping';

function createSheet(proposal: Partial<FieldProposal>): ImportSheet {
  const fieldProposals = [
    {
      field: 'note' as const,
      isRequired: false,
      columnIndex: null,
      candidateIndexes: [],
      ...proposal,
    },
  ];
  return { name: 'Sheet', rowCount: 1, columns: [], fieldProposals };
}

test.each([
  ['a proposed column', { columnIndex: 0 }, 0],
  ['an optional field that no column matches', {}, 0],
  ['a required field that no column matches', { isRequired: true }, 1],
  [
    'an optional field with several candidates',
    { candidateIndexes: [1, 2] },
    1,
  ],
])('counts the choices that %s needs', (_name, proposal, expectedCount) => {
  const sheet = createSheet(proposal);

  expect(countUnansweredFields(sheet, getProposedChoices(sheet))).toBe(
    expectedCount,
  );
});

test('choosing a column takes it from the field that had it', () => {
  const choices = chooseColumn(
    { name: 0, unit: 1, note: null },
    'unit_price',
    1,
  );

  expect(choices).toEqual({ name: 0, note: null, unit_price: 1 });
});

test('a field that is left out is not sent', () => {
  expect(listChosenColumns(createSheet({}), { note: null })).toEqual([]);
});
