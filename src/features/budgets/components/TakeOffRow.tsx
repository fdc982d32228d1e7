import clsx from 'clsx';
import { View } from 'react-native';
import { formatDecimal } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { formatQuantity } from '../domain/lineText';
import { useLineText } from '../hooks/useLineText';
import { useBudgetText } from '../locales';
import { NameWithFigure } from './NameWithFigure';

interface Props {
  item: Schemas['TakeOffItem'];
  isFirstInCategory: boolean;
  isLastInCategory: boolean;
}

export function TakeOffRow({
  item,
  isFirstInCategory,
  isLastInCategory,
}: Props) {
  const t = useBudgetText();
  const { formatLocation } = useLineText();
  return (
    <View className={clsx('gap-3', isLastInCategory && 'pb-3')}>
      {isFirstInCategory && (
        <SectionLabel title={item.category || t('otherCategory')} />
      )}
      <View
        className={clsx(
          'gap-1 border-x border-b border-border bg-card px-4 py-3',
          isFirstInCategory && 'rounded-t-card border-t',
          isLastInCategory && 'rounded-b-card',
        )}
      >
        <NameWithFigure
          name={item.name}
          figure={formatQuantity(item.qty, item.unit)}
        />
        <Text variant="metadata" color="muted-foreground">
          {joinDetails(
            ...item.lines.map(
              line => `${formatLocation(line)} ${formatDecimal(line.qty)}`,
            ),
          )}
        </Text>
        {item.isOwnerSupplied && (
          <StatusBadge label={t('line.ownerSupplied')} tone="violet" />
        )}
      </View>
    </View>
  );
}
