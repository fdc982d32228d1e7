import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import {
  calculatePercent,
  formatUnsignedMoney,
  isNegative,
  isZero,
} from '../../../shared/money/amounts';
import type { Ledger } from '../../../shared/money/types';
import { Figure } from '../../../shared/ui/Figure';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { useContractText } from '../locales';

interface Props {
  ledger: Ledger;
  hasChevron?: boolean;
}

/** The contract amount, the amount received and the balance. It is the content of a Card. */
export function BalanceSummary({ ledger, hasChevron }: Props) {
  const t = useContractText();
  const { contractAmount, receivedAmount, balance } = ledger;
  const note = useAmountNote(ledger);
  const isRefundDue = isNegative(balance);

  return (
    <View className="gap-3">
      <View>
        <View className="flex-row items-center justify-between">
          <Text variant="metadata" color="muted-foreground">
            {t('summary.contractAmount')}
          </Text>
          {hasChevron && (
            <Icon icon={ChevronRight} size={18} color="muted-foreground" />
          )}
        </View>
        <Text
          variant={contractAmount ? 'title' : 'heading'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {contractAmount
            ? formatMoney(contractAmount)
            : t(ledger.contract ? 'summary.unsigned' : 'summary.noContract')}
        </Text>
        {note && (
          <Text variant="metadata" color="muted-foreground">
            {note}
          </Text>
        )}
      </View>
      {contractAmount && (
        <ProgressBar
          tone="success"
          percent={calculatePercent(receivedAmount, contractAmount)}
          label={t('summary.received')}
        />
      )}
      {(balance || !isZero(receivedAmount)) && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Figure
            size="small"
            value={formatMoney(receivedAmount)}
            label={t('summary.received')}
          />
          {balance && (
            <Figure
              size="small"
              align="end"
              value={formatUnsignedMoney(balance)}
              color={isRefundDue ? 'warning' : undefined}
              label={t(
                isRefundDue ? 'summary.refundDue' : 'summary.outstanding',
              )}
            />
          )}
        </View>
      )}
    </View>
  );
}

function useAmountNote({
  contract,
  contractAmount,
  changeAmount,
  approvedBudget,
}: Ledger): string | null {
  const t = useContractText();
  if (contract?.state === 'draft') {
    return t('summary.awaitingSignature', {
      amount: formatMoney(contract.amount),
    });
  }
  if (contract) {
    return isZero(changeAmount)
      ? null
      : t(isNegative(changeAmount) ? 'summary.reduced' : 'summary.increased', {
          amount: formatUnsignedMoney(changeAmount),
        });
  }
  if (contractAmount) {
    return t('summary.typedAmount');
  }
  return approvedBudget
    ? t('summary.budgetApproved', { version: approvedBudget.version })
    : t('summary.budgetMissing');
}
