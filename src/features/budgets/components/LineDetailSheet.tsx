import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { Figure } from '../../../shared/ui/Figure';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import type { BudgetLine } from '../domain/budget';
import { formatQuantity } from '../domain/lineText';
import { useLineText } from '../hooks/useLineText';
import { useBudgetText } from '../locales';

/** A line of a read-only budget. Mount it to open it. */
export function LineDetailSheet({
  line,
  onClose,
}: {
  line: BudgetLine;
  onClose: () => void;
}) {
  const t = useBudgetText();
  const { formatFormula, formatCalculation, formatLocation } = useLineText();
  const calculation = formatCalculation(line);
  return (
    <Sheet
      isOpen
      title={line.name}
      subtitle={joinDetails(
        line.category,
        line.isOwnerSupplied && t('line.ownerSupplied'),
      )}
      onClose={onClose}
    >
      <Figure
        labelPosition="above"
        label={t('line.amount')}
        value={formatMoney(line.amount)}
      />
      <FigureRow
        isInset
        size="small"
        figures={[
          { label: t('line.qty'), value: formatQuantity(line.qty, line.unit) },
          {
            label: t('line.unitPrice'),
            value: formatMoney(line.unitPrice),
            align: 'end',
          },
        ]}
      />
      <RowGroup>
        <KeyValueRow label={t('line.room')} value={formatLocation(line)} />
        {line.formula && (
          <KeyValueRow
            label={t('line.formula')}
            value={formatFormula(line.formula)}
          />
        )}
        {calculation && (
          <KeyValueRow label={t('line.calculation')} value={calculation} />
        )}
      </RowGroup>
      {line.note !== '' && (
        <>
          <SectionLabel title={t('line.note')} />
          <Text>{line.note}</Text>
        </>
      )}
    </Sheet>
  );
}
