import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { FormScreen } from '../../../shared/components/FormScreen';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { EntryFields } from '../../../shared/money/EntryFields';
import type { Ledger } from '../../../shared/money/types';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Chip } from '../../../shared/ui/Chip';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { PAYMENT_KINDS, PAYMENT_METHODS } from '../domain/forms';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { useContractText } from '../locales';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const t = useContractText();
  const query = useQuery(getLedgerQuery(route.params.projectId));
  return (
    <QueryScreen query={query} title={t('payment.record.payment')}>
      {ledger => <PaymentForm ledger={ledger} />}
    </QueryScreen>
  );
}

function PaymentForm({ ledger }: { ledger: Ledger }) {
  const t = useContractText();
  const { control, kind, suggestions, setAmount, submit } =
    usePaymentForm(ledger);
  return (
    <FormScreen
      title={t(`payment.record.${kind}`)}
      subtitle={ledger.projectName}
      onSave={submit}
    >
      <EntryFields
        control={control}
        kindOptions={PAYMENT_KINDS.map(value => ({
          value,
          label: t(`payment.kinds.${value}`),
        }))}
        dateName="paidOn"
        photoLabel={t('payment.optionalVoucher')}
      >
        {suggestions.length > 0 && (
          <View className="-mt-1 flex-row flex-wrap gap-x-2">
            {suggestions.map(({ reason, amount }) => (
              <Chip
                key={reason}
                role="button"
                label={t(`payment.suggestions.${reason}`, {
                  amount: formatMoney(amount),
                })}
                onPress={() => setAmount(amount)}
              />
            ))}
          </View>
        )}
        <FormChoiceChips
          control={control}
          name="method"
          label={t('payment.method')}
          options={PAYMENT_METHODS.map(value => ({
            value,
            label: t(`payment.methods.${value}`),
          }))}
        />
      </EntryFields>
    </FormScreen>
  );
}
