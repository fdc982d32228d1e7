import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SelectField } from '../../../shared/ui/SelectField';
import { SECTION_FIELDS_BY_TARGET, type TargetName } from '../domain/targets';
import type { ImportReview } from '../hooks/useImportReview';
import type { UploadedSpreadsheet } from '../hooks/useSpreadsheetUpload';
import { useImportText } from '../locales';
import { ColumnField } from './ColumnField';
import { StepHeader } from './StepHeader';

interface Props {
  target: TargetName;
  spreadsheet: UploadedSpreadsheet;
  review: ImportReview;
  onChangeFile: () => unknown;
}

export function ColumnsStep({
  target,
  spreadsheet: { fileName, proposal },
  review,
  onChangeFile,
}: Props) {
  const t = useImportText();
  const { sheet, unansweredCount } = review;

  function renderFields(isRequired: boolean) {
    return sheet.fieldProposals
      .filter(each => each.isRequired === isRequired)
      .map(each => (
        <ColumnField
          key={each.field}
          proposal={each}
          columns={sheet.columns}
          columnIndex={review.choices[each.field]}
          onChange={columnIndex => review.setColumn(each.field, columnIndex)}
          isSubmitted={review.isSubmitted}
          isSectionField={SECTION_FIELDS_BY_TARGET[target] === each.field}
        />
      ));
  }

  return (
    <Screen
      header={<StepHeader target={target} step="columns" />}
      footer={
        <FooterBar
          summary={
            unansweredCount > 0 && (
              <Notice
                tone="warning"
                message={t('columns.needsChoice', { count: unansweredCount })}
              />
            )
          }
        >
          <Button label={t('columns.submit')} onPress={review.requestPreview} />
        </FooterBar>
      }
    >
      <Card hasPadding={false}>
        <ListRow
          title={fileName}
          subtitle={t('columns.rowCount', { count: sheet.rowCount })}
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          action={
            <Button
              variant="text"
              label={t('columns.changeFile')}
              onPress={onChangeFile}
            />
          }
        />
      </Card>
      {proposal.sheets.length > 1 && (
        <SelectField
          label={t('columns.sheet')}
          options={proposal.sheets.map(({ name, rowCount }, index) => ({
            value: String(index),
            label: name,
            description: t('columns.rowCount', { count: rowCount }),
          }))}
          value={String(review.sheetIndex)}
          onChange={value => review.selectSheet(Number(value))}
        />
      )}
      <SectionLabel title={t('columns.required')} />
      {renderFields(true)}
      <SectionLabel title={t('columns.optional')} />
      {renderFields(false)}
    </Screen>
  );
}
