import { scheduleItemSchema } from '../domain/forms';

const ITEM = {
  name: 'Start',
  percentage: '100',
  trigger: 'date',
  daysAfterSigning: '7',
  stageName: '',
};

function listInvalidFields(changes: Partial<typeof ITEM>) {
  const { error } = scheduleItemSchema.safeParse({ ...ITEM, ...changes });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

test('a date trigger needs whole days', () => {
  expect(listInvalidFields({ daysAfterSigning: '1.5' })).toEqual([
    'daysAfterSigning',
  ]);
});

test('a stage trigger needs a stage', () => {
  expect(listInvalidFields({ trigger: 'stage_start' })).toEqual(['stageName']);
});

test('a stage trigger ignores the hidden days field', () => {
  expect(
    listInvalidFields({
      trigger: 'stage_start',
      stageName: 'Tiling',
      daysAfterSigning: 'x',
    }),
  ).toEqual([]);
});
