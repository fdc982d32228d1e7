import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useCommonText } from '../../../shared/locales';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getCustomerQuery } from '../../../shared/queries/customers';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { CUSTOMER_SOURCES, type Customer } from '../domain/customer';
import { useCustomerForm } from '../hooks/useCustomerForm';
import { useCustomerText } from '../locales';

export function CustomerFormScreen({
  route: { params },
}: ScreenProps<'CustomerForm'>) {
  return params ? (
    <ExistingCustomerForm customerId={params.customerId} />
  ) : (
    <CustomerForm />
  );
}

function ExistingCustomerForm({ customerId }: { customerId: string }) {
  const t = useCustomerText();
  const query = useQuery(getCustomerQuery(customerId));
  return (
    <QueryScreen query={query} title={t('form.editTitle')}>
      {customer => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}

function CustomerForm({ customer }: { customer?: Customer }) {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const { control, submit } = useCustomerForm(customer);
  return (
    <Screen
      header={
        <StackHeader
          title={t(customer ? 'form.editTitle' : 'form.createTitle')}
          subtitle={customer?.name}
        />
      }
      footer={
        <FooterBar>
          <Button label={t('form.submit')} onPress={submit} />
        </FooterBar>
      }
    >
      <SectionLabel title={t('form.contact')} />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={!customer}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        keyboardType="phone-pad"
      />
      <FormChoiceChips
        control={control}
        name="source"
        label={t('fields.source')}
        options={CUSTOMER_SOURCES.map(value => ({
          value,
          label: tCommon(`customerSources.${value}`),
        }))}
      />
      <SectionLabel title={t('form.property')} />
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        placeholder={t('fields.addressPlaceholder')}
      />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="areaM2"
          label={t('fields.area')}
          unit="m²"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="budgetRange"
          label={t('fields.budgetRange')}
          placeholder={t('fields.budgetPlaceholder')}
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        multiline
      />
    </Screen>
  );
}
