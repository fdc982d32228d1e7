import Big from 'big.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { formatMoney, formatRate } from '../../../shared/domain/decimals';
import { isEditableDraft } from '../../../shared/review/reviewable';
import { Icon } from '../../../shared/ui/Icon';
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
        isEditable={isEditableDraft(budget)}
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
  isEditable?: boolean;
}

function TotalRow({ label, amount, isHighlighted, isEditable }: RowProps) {
  const color = isHighlighted ? 'warning' : 'muted-foreground';
  return (
    <View className="flex-row items-center gap-1.5">
      <Text variant="metadata" color={color} className="shrink">
        {label}
      </Text>
      {isEditable && <Icon icon={Pencil} size={12} color="info" />}
      <Text
        variant="metadata"
        color={color}
        isTabular
        className="grow text-right"
      >
        {formatMoney(amount)}
      </Text>
    </View>
  );
}
