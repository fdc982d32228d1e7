import type { Schemas } from '../../../shared/infrastructure/api/types';

export type ImportProposal = Schemas['ImportProposal'];
export type ImportSheet = Schemas['ImportSheet'];
export type FieldProposal = Schemas['ImportFieldProposal'];
export type FieldName = FieldProposal['field'];

/** A field's column index. Null leaves the field out, and a missing entry awaits the user's choice. */
export type ColumnChoices = Partial<Record<FieldName, number | null>>;

export function getProposedChoices(sheet: ImportSheet): ColumnChoices {
  const settledProposals = sheet.fieldProposals.filter(
    ({ columnIndex, isRequired, candidateIndexes }) =>
      columnIndex !== null || (!isRequired && candidateIndexes.length === 0),
  );
  return Object.fromEntries(
    settledProposals.map(({ field, columnIndex }) => [field, columnIndex]),
  );
}

/** A column feeds one field, so the field that had `columnIndex` awaits a new choice. */
export function chooseColumn(
  choices: ColumnChoices,
  field: FieldName,
  columnIndex: number | null,
): ColumnChoices {
  const otherEntries = Object.entries(choices).filter(
    ([, index]) => index === null || index !== columnIndex,
  );
  return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}

export function countUnansweredFields(
  sheet: ImportSheet,
  choices: ColumnChoices,
): number {
  return sheet.fieldProposals.filter(
    ({ field }) => choices[field] === undefined,
  ).length;
}

export function listChosenColumns(
  sheet: ImportSheet,
  choices: ColumnChoices,
): Schemas['ImportColumnChoice'][] {
  return sheet.fieldProposals.flatMap(({ field }) => {
    const columnIndex = choices[field];
    return typeof columnIndex === 'number' ? [{ field, columnIndex }] : [];
  });
}
