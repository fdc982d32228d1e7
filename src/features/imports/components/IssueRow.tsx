import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { useImportText } from '../locales';

/** The causes with their own sentence. Any other is a limit, which a form's message describes. */
const DESCRIBED_CODES = [
  'required',
  'invalid_number',
  'ambiguous_number',
  'foreign_currency',
  'formula_error',
  'invalid_phone',
  'extra_cells',
  'duplicate_row',
  'conflicting_price',
  'existing_customer',
] as const;

export function IssueRow({ issue }: { issue: Schemas['ImportIssue'] }) {
  const t = useImportText();
  const code = DESCRIBED_CODES.find(each => each === issue.code) ?? 'other';
  const description = t(`issues.${code}`, {
    field: issue.field && t(`fields.${issue.field}`),
    value: issue.value,
    otherRowNumber: issue.otherRowNumber,
    cause: getFieldErrorMessage(issue.code, issue.limit),
  });
  return (
    <ListRow
      title={t('preview.row', { number: issue.rowNumber })}
      leading={<IconTile icon={TriangleAlert} tone="warning" />}
    >
      <Text variant="metadata" color="muted-foreground">
        {description}
      </Text>
    </ListRow>
  );
}
