import clsx from 'clsx';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { memo } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { BudgetLine } from '../domain/budget';
import type { Grouping } from '../domain/grouping';
import { formatPricing } from '../domain/lineText';
import { useLineText } from '../hooks/useLineText';
import { useBudgetText } from '../locales';
import { NameWithFigure } from './NameWithFigure';

interface Props {
  line: BudgetLine;
  grouping: Grouping;
  isLast: boolean;
  onPress: (line: BudgetLine) => void;
}

/** Each save returns a new copy of every line, so props are compared by value. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.onPress === next.onPress &&
    JSON.stringify(previous) === JSON.stringify(next)
  );
}

export const LineRow = memo(LineRowView, arePropsEqual);

function LineRowView({ line, grouping, isLast, onPress }: Props) {
  const t = useBudgetText();
  const { formatFormula, formatCalculation, formatLocation } = useLineText();
  const calculation = formatCalculation(line);
  const location = grouping === 'category' ? formatLocation(line) : undefined;

  function renderQuantitySource() {
    if (line.isRoomDeleted) {
      return (
        <StatusBadge
          label={t('line.roomDeleted')}
          tone="warning"
          icon={Unlink}
        />
      );
    }
    if (line.formula) {
      const label = formatFormula(line.formula, location);
      return <StatusBadge label={label} tone="info" icon={Link} />;
    }
    return <StatusBadge label={location ?? t('line.qtyModes.manual')} />;
  }

  return (
    <View
      className={clsx(
        'border-x border-b border-border bg-card',
        isLast && 'mb-3 rounded-b-card',
      )}
    >
      <PressableArea
        onPress={() => onPress(line)}
        className="gap-1.5 px-4 py-3"
      >
        <NameWithFigure name={line.name} figure={formatMoney(line.amount)} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          <View className="max-w-full flex-row flex-wrap gap-1">
            {renderQuantitySource()}
            {line.isOwnerSupplied && (
              <StatusBadge label={t('line.ownerSupplied')} tone="violet" />
            )}
          </View>
          <Text variant="metadata" color="muted-foreground">
            {formatPricing(line)}
          </Text>
        </View>
        {calculation ? (
          <Text variant="metadata" color="muted-foreground">
            {calculation}
          </Text>
        ) : null}
      </PressableArea>
    </View>
  );
}
