import { calculateLineAmount } from '../../../shared/domain/budgets';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { isNegative } from '../../../shared/money/amounts';
import { AmountText } from '../../../shared/money/AmountText';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { describeLine } from '../domain/lineText';
import type { ChangeLine } from '../domain/types';

interface Props {
  lines: readonly ChangeLine[];
  onOpen?: (line: ChangeLine) => void;
}

export function ChangeLineRows({ lines, onOpen }: Props) {
  return (
    <RowGroup>
      {lines.map(line => (
        <ListRow
          key={line.id}
          title={line.name}
          subtitle={describeLine(line)}
          trailing={
            <AmountText color={isNegative(line.qty) ? 'teal' : undefined}>
              {formatMoneyChange(calculateLineAmount(line.qty, line.unitPrice))}
            </AmountText>
          }
          onPress={onOpen && (() => onOpen(line))}
        />
      ))}
    </RowGroup>
  );
}
