import { calculateLineAmount } from '../../../shared/domain/budgets';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { AmountLines } from '../../../shared/money/AmountLines';
import { isNegative } from '../../../shared/money/amounts';
import { AmountText } from '../../../shared/money/AmountText';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { formatPricedQuantity } from '../domain/lineText';
import type { ChangeLine } from '../domain/types';

interface Props {
  lines: readonly ChangeLine[];
  onOpen?: (line: ChangeLine) => void;
}

export function ChangeLineRows({ lines, onOpen }: Props) {
  return (
    <RowGroup>
      {lines.map(line => (
        <PressableArea
          key={line.id}
          className="px-4 py-3"
          onPress={onOpen && (() => onOpen(line))}
        >
          <AmountLines
            title={line.name}
            amount={
              <AmountText color={isNegative(line.qty) ? 'teal' : undefined}>
                {formatMoneyChange(
                  calculateLineAmount(line.qty, line.unitPrice),
                )}
              </AmountText>
            }
            subtitle={line.groupName}
            detail={formatPricedQuantity(line)}
          />
        </PressableArea>
      ))}
    </RowGroup>
  );
}
