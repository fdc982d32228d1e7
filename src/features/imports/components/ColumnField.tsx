import { joinDetails } from '../../../shared/domain/text';
import { SelectField } from '../../../shared/ui/SelectField';
import type { FieldProposal, ImportSheet } from '../domain/mapping';
import { useImportText } from '../locales';

const NO_COLUMN = 'none';

interface Props {
  proposal: FieldProposal;
  columns: ImportSheet['columns'];
  columnIndex: number | null | undefined;
  onChange: (columnIndex: number | null) => void;
  /** Shows an error while there is no choice. */
  isSubmitted: boolean;
  /** Without a column, the sheet's heading rows fill the field. */
  isSectionField: boolean;
}

/** Chooses the column of one field, and shows that column's first values. */
export function ColumnField({
  proposal,
  columns,
  columnIndex,
  onChange,
  isSubmitted,
  isSectionField,
}: Props) {
  const t = useImportText();
  const columnOptions = columns.map(({ index, letter, title, samples }) => ({
    value: String(index),
    label: title ? joinDetails(letter, title) : t('columns.column', { letter }),
    description: joinDetails(...new Set(samples)),
    isCandidate: proposal.candidateIndexes.includes(index),
  }));
  const candidates = columnOptions.filter(option => option.isCandidate);
  const isUnanswered = columnIndex === undefined;

  function getHint() {
    if (isUnanswered && candidates.length > 0) {
      return t('columns.ambiguous', {
        titles: candidates.map(({ label }) => label).join(' / '),
      });
    }
    if (columnIndex === null && isSectionField) {
      return t('columns.fromHeadings');
    }
    const values = columnOptions.find(
      ({ value }) => value === String(columnIndex),
    )?.description;
    return values && t('columns.samples', { values });
  }

  return (
    <SelectField
      label={t(`fields.${proposal.field}`)}
      placeholder={t('columns.choose')}
      hint={getHint()}
      error={isUnanswered && isSubmitted ? t('columns.unanswered') : undefined}
      options={[
        ...candidates,
        ...(proposal.isRequired
          ? []
          : [{ value: NO_COLUMN, label: t('columns.none') }]),
        ...columnOptions.filter(option => !option.isCandidate),
      ]}
      value={isUnanswered ? null : String(columnIndex ?? NO_COLUMN)}
      onChange={value => onChange(value === NO_COLUMN ? null : Number(value))}
    />
  );
}
