import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../shared/domain/decimals';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { AmountText } from '../../../shared/money/AmountText';
import { EntryRow } from '../../../shared/money/EntryRow';
import { useMoneyText } from '../../../shared/money/locales';
import type { Ledger } from '../../../shared/money/types';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { PaymentSummary } from '../domain/types';
import { useContractText } from '../locales';
import { PaymentIcon } from './PaymentIcon';

export function PaymentsSection({ ledger: { payments } }: { ledger: Ledger }) {
  const t = useContractText();
  if (payments.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="money"
        title={t('ledger.noPayments.title')}
        message={t('ledger.noPayments.message')}
      />
    );
  }
  return (
    <RowGroup>
      {[...payments].reverse().map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </RowGroup>
  );
}

function PaymentRow({ payment }: { payment: PaymentSummary }) {
  const t = useContractText();
  const tMoney = useMoneyText();
  const navigation = useNavigation();
  const { formatRelativeDate } = useCompanyDates();
  const isVoided = payment.voidedAt !== null;
  return (
    <EntryRow
      title={t(`payment.kinds.${payment.kind}`)}
      subtitle={t(`payment.methods.${payment.method}`)}
      leading={<PaymentIcon payment={payment} />}
      amount={
        <AmountText isVoided={isVoided}>
          {formatMoney(payment.signedAmount)}
        </AmountText>
      }
      detail={
        isVoided ? (
          <StatusBadge label={tMoney('voiding.voided')} />
        ) : (
          formatRelativeDate(payment.paidOn)
        )
      }
      onPress={() =>
        navigation.navigate('PaymentDetail', { paymentId: payment.id })
      }
    />
  );
}
