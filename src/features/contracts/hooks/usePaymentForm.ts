import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { formatMoney } from '../../../shared/domain/decimals';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import type { Ledger } from '../../../shared/money/types';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';
import { paymentSchema } from '../domain/forms';
import {
  getDefaultPaymentKind,
  listAmountSuggestions,
} from '../domain/payments';
import { useContractText } from '../locales';

export function usePaymentForm(ledger: Ledger) {
  const t = useContractText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const showToast = useToast();
  const { uploadPhoto } = useMediaUpload();
  const id = useNewRecordId();
  const { today } = useCompanyDates();
  const { form, control, createSubmitHandler } = useSchemaForm(paymentSchema, {
    kind: getDefaultPaymentKind(ledger),
    amount: '',
    paidOn: today,
    method: ledger.payments.at(-1)?.method ?? 'bank_transfer',
    note: '',
    photos: [],
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const kind = useWatch({ control, name: 'kind' });

  const submit = createSubmitHandler(async ({ photos, ...values }) => {
    const [voucher] = await Promise.all(photos.map(uploadPhoto));
    await write(['payment'], api =>
      api.POST('/payments', {
        body: { ...values, voucher, id, projectId: ledger.projectId },
      }),
    );
    showToast({
      message: t(`payment.recorded.${values.kind}`, {
        amount: formatMoney(values.amount),
      }),
      tone: 'success',
    });
    allowLeave();
    navigation.goBack();
  });

  return {
    control,
    kind,
    suggestions: listAmountSuggestions(ledger, kind),
    setAmount: (amount: string) =>
      form.setValue('amount', amount, {
        shouldDirty: true,
        shouldValidate: true,
      }),
    submit,
  };
}
