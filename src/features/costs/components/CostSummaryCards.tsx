import Big from 'big.js';
import { View } from 'react-native';
import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import {
  calculatePercent,
  isNegative,
  isPositive,
} from '../../../shared/money/amounts';
import { AmountText } from '../../../shared/money/AmountText';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import type { CostSummary } from '../domain/types';
import { useCostText } from '../locales';

export function CostSummaryCards({ summary }: { summary: CostSummary }) {
  const t = useCostText();
  const { contractAmount, totalCost, margin, marginPercent, categories } =
    summary;
  return (
    <>
      <Card className="gap-2">
        {margin && contractAmount ? (
          <>
            <Figure
              size="large"
              labelPosition="above"
              label={joinDetails(
                t('margin'),
                marginPercent && `${formatDecimal(marginPercent)}%`,
              )}
              value={formatMoney(margin)}
              color={isNegative(margin) ? 'destructive' : undefined}
            />
            <KeyValueRow
              variant="plain"
              label={t('contractAmount')}
              value={formatMoney(contractAmount)}
            />
            <KeyValueRow
              variant="plain"
              label={t('total')}
              value={formatMoney(totalCost)}
            />
          </>
        ) : (
          <>
            <Figure
              size="large"
              labelPosition="above"
              label={t('total')}
              value={formatMoney(totalCost)}
            />
            <Text variant="metadata" color="muted-foreground">
              {t('noMargin')}
            </Text>
          </>
        )}
      </Card>
      {categories.length > 0 && (
        <>
          <SectionLabel title={t('byCategory')} />
          <Card className="gap-4">
            {categories.map(each => (
              <CategoryBar key={each.category} {...each} />
            ))}
          </Card>
        </>
      )}
    </>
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
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text weight="medium" className="flex-1">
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
