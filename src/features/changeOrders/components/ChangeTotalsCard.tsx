import { View } from 'react-native';
import {
  formatMoney,
  formatMoneyChange,
  formatRate,
} from '../../../shared/domain/decimals';
import { isZero } from '../../../shared/money/amounts';
import { AmountText } from '../../../shared/money/AmountText';
import { Card } from '../../../shared/ui/Card';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Text } from '../../../shared/ui/Text';
import type { ChangeTotals } from '../domain/changeOrders';
import type { ContractSummary } from '../domain/types';
import { useChangeOrderText } from '../locales';

interface Props {
  totals: ChangeTotals;
  rates: Pick<ContractSummary, 'feeRate' | 'taxRate'>;
}

export function ChangeTotalsCard({ totals, rates }: Props) {
  const t = useChangeOrderText();
  return (
    <Card className="gap-1.5">
      <KeyValueRow
        variant="compact"
        label={t('totals.subtotal')}
        value={formatMoney(totals.subtotal)}
      />
      <KeyValueRow
        variant="compact"
        label={t('totals.fee', { rate: formatRate(rates.feeRate) })}
        value={formatMoney(totals.fee)}
      />
      <KeyValueRow
        variant="compact"
        label={t('totals.tax', { rate: formatRate(rates.taxRate) })}
        value={formatMoney(totals.tax)}
      />
      {!isZero(totals.returnedDiscount) && (
        <KeyValueRow
          variant="compact"
          label={t('totals.returnedDiscount')}
          value={formatMoneyChange(totals.returnedDiscount)}
        />
      )}
      <View className="mt-1 flex-row flex-wrap justify-between gap-x-3 border-t border-border pt-2.5">
        <Text weight="semibold">{t('totals.change')}</Text>
        <AmountText>{formatMoneyChange(totals.amount)}</AmountText>
      </View>
    </Card>
  );
}
