import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { FormPhotoField } from '../../../shared/media/FormPhotoField';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Button } from '../../../shared/ui/Button';
import { Chip } from '../../../shared/ui/Chip';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { FormSegmentedControl } from '../components/FormSegmentedControl';
import { PAYMENT_KINDS, PAYMENT_METHODS } from '../domain/forms';
import type { Ledger } from '../domain/types';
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
  const tCommon = useCommonText();
  const { today } = useCompanyDates();
  const { control, kind, suggestions, setAmount, submit } =
    usePaymentForm(ledger);

  return (
    <Screen
      header={
        <StackHeader
          title={t(`payment.record.${kind}`)}
          subtitle={ledger.projectName}
        />
      }
      footer={
        <FooterBar>
          <Button label={tCommon('save')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormSegmentedControl
        control={control}
        name="kind"
        options={PAYMENT_KINDS.map(value => ({
          value,
          label: t(`payment.kinds.${value}`),
        }))}
      />
      <FormNumberField
        control={control}
        name="amount"
        label={t('fields.amount')}
        unit="¥"
      />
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
      <FormDateField
        control={control}
        name="paidOn"
        label={t('fields.date')}
        maxDate={today}
      />
      <FormChoiceChips
        control={control}
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`payment.methods.${value}`),
        }))}
      />
      <FormPhotoField
        control={control}
        name="photos"
        label={t('payment.optionalVoucher')}
        maxCount={1}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('fields.optionalNote')}
        multiline
      />
    </Screen>
  );
}
