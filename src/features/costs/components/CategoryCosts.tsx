import Big from 'big.js';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { calculatePercent, isPositive } from '../../../shared/money/amounts';
import { AmountText } from '../../../shared/money/AmountText';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Text } from '../../../shared/ui/Text';
import type { CostSummary } from '../domain/types';
import { useCostText } from '../locales';

export function CategoryCosts({ categories }: Pick<CostSummary, 'categories'>) {
  const t = useCostText();
  if (categories.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="document"
        title={t('noCategories.title')}
        message={t('noCategories.message')}
      />
    );
  }
  return (
    <RowGroup>
      {categories.map(each => (
        <CategoryBar key={each.category} {...each} />
      ))}
    </RowGroup>
  );
}

function CategoryBar({
  category,
  budgetAmount,
  actualAmount,
}: CostSummary['categories'][number]) {
  const t = useCostText();
  const name = category || t('uncategorised');
  const excess = new Big(actualAmount).minus(budgetAmount);
  const isOverBudget = isPositive(actualAmount) && excess.gt(0);
  return (
    <View className="gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="semibold" className="grow basis-2/5">
          {name}
        </Text>
        <AmountText>{formatMoney(actualAmount)}</AmountText>
      </View>
      <ProgressBar
        label={name}
        percent={calculatePercent(actualAmount, budgetAmount)}
        tone={isOverBudget ? 'destructive' : 'info'}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="metadata" color="muted-foreground" isTabular>
          {t('budget', { amount: formatMoney(budgetAmount) })}
        </Text>
        {isOverBudget && (
          <Text
            variant="metadata"
            weight="medium"
            color="destructive"
            isTabular
          >
            {t('overBudget', { amount: formatMoney(excess) })}
          </Text>
        )}
      </View>
    </View>
  );
}
