import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { formatMoney, formatRate } from '../../../shared/domain/decimals';
import { ReviewStateBadge } from '../../../shared/review/ReviewStateBadge';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { Icon } from '../../../shared/ui/Icon';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Text } from '../../../shared/ui/Text';
import { hasDiscount, type BudgetSummary } from '../domain/budget';
import { useBudgetText } from '../locales';

export function BudgetCard({
  budget,
  onPress,
}: {
  budget: BudgetSummary;
  onPress: () => void;
}) {
  const t = useBudgetText();
  const { version, lineCount, feeRate, taxRate } = budget;
  const amounts = [
    [t('totals.subtotal'), budget.subtotal],
    [t('totals.fee', { rate: formatRate(feeRate) }), budget.fee],
    [t('totals.tax', { rate: formatRate(taxRate) }), budget.tax],
    ...(hasDiscount(budget)
      ? [[t('totals.discount'), `-${budget.discount}`]]
      : []),
  ];
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={t('section.open', { version })}
      className="gap-3"
    >
      <View className="gap-1">
        <View className="flex-row items-center gap-1">
          <Text weight="semibold" className="flex-1">
            {t('editor.title', { version })}
          </Text>
          <ReviewStateBadge state={budget.state} />
          <Icon icon={ChevronRight} size={18} color="muted-foreground" />
        </View>
        <Figure
          size="large"
          value={formatMoney(budget.amountPayable)}
          label={t('lineCount', { count: lineCount })}
        />
      </View>
      <View className="gap-1 border-t border-border pt-3">
        {amounts.map(([label, amount]) => (
          <KeyValueRow
            key={label}
            variant="compact"
            label={label}
            value={formatMoney(amount)}
            valueColor="foreground"
          />
        ))}
      </View>
    </Card>
  );
}
