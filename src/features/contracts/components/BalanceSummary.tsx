import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { AmountProgress } from '../../../shared/money/AmountProgress';
import {
  formatUnsignedMoney,
  isNegative,
  isZero,
} from '../../../shared/money/amounts';
import type { Ledger } from '../../../shared/money/types';
import { Figure } from '../../../shared/ui/Figure';
import { Icon } from '../../../shared/ui/Icon';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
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
        {contractAmount ? (
          <Figure
            size="large"
            labelPosition="above"
            label={t('summary.contractAmount')}
            value={formatMoney(contractAmount)}
          />
        ) : (
          <>
            <Text variant="metadata" color="muted-foreground">
              {t('summary.contractAmount')}
            </Text>
            <Text variant="heading">
              {t(ledger.contract ? 'summary.unsigned' : 'summary.noContract')}
            </Text>
          </>
        )}
        {hasChevron && (
          <View className="absolute right-0 top-0">
            <Icon icon={ChevronRight} size={18} color="muted-foreground" />
          </View>
        )}
        {note && (
          <Text variant="metadata" color="muted-foreground">
            {note}
          </Text>
        )}
      </View>
      {contractAmount && balance ? (
        <AmountProgress
          part={receivedAmount}
          whole={contractAmount}
          partLabel={t('summary.received')}
          endFigure={{
            value: formatUnsignedMoney(balance),
            label: t(isRefundDue ? 'summary.refundDue' : 'summary.outstanding'),
            color: isRefundDue ? 'warning' : undefined,
          }}
        />
      ) : (
        !isZero(receivedAmount) && (
          <View className="border-t border-border pt-3">
            <KeyValueRow
              variant="plain"
              label={t('summary.received')}
              value={formatMoney(receivedAmount)}
            />
          </View>
        )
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
