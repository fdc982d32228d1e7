import Big from 'big.js';
import { View } from 'react-native';
import { formatMoney, formatRate } from '../../../shared/domain/decimals';
import { Text } from '../../../shared/ui/Text';
import { hasDiscount, type Budget } from '../domain/budget';
import { useBudgetText } from '../locales';

/** The figures above the amount that the customer pays. An overridden rate names the company's. */
export function TotalsBreakdown({ budget }: { budget: Budget }) {
  const t = useBudgetText();

  function renderRateRow(
    name: 'fee' | 'tax',
    override: string | null,
    companyRate: string,
  ) {
    const label = t(`totals.${name}`, {
      rate: formatRate(budget[`${name}Rate`]),
    });
    const isOverridden =
      override !== null && !new Big(override).eq(companyRate);
    return (
      <TotalRow
        label={
          isOverridden
            ? t('totals.overridden', { label, rate: formatRate(companyRate) })
            : label
        }
        amount={budget[name]}
        isHighlighted={isOverridden}
      />
    );
  }

  return (
    <View className="gap-0.5">
      <TotalRow label={t('totals.subtotal')} amount={budget.subtotal} />
      {renderRateRow('fee', budget.feeRateOverride, budget.companyFeeRate)}
      {renderRateRow('tax', budget.taxRateOverride, budget.companyTaxRate)}
      {hasDiscount(budget) && (
        <>
          <TotalRow label={t('totals.total')} amount={budget.total} />
          <TotalRow
            label={t('totals.discount')}
            amount={`-${budget.discount}`}
            isHighlighted
          />
        </>
      )}
    </View>
  );
}

interface RowProps {
  label: string;
  amount: string;
  isHighlighted?: boolean;
}

function TotalRow({ label, amount, isHighlighted }: RowProps) {
  const color = isHighlighted ? 'warning' : 'muted-foreground';
  return (
    <View className="flex-row gap-3">
      <Text variant="metadata" color={color} className="flex-1">
        {label}
      </Text>
      <Text variant="metadata" color={color} isTabular>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}
