import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '../../../shared/components/FormScreen';
import { calculateTotals } from '../../../shared/domain/budgets';
import { formatMoney } from '../../../shared/domain/decimals';
import { formatPercentInput } from '../../../shared/forms/rateSchemas';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Notice } from '../../../shared/ui/Notice';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { ratesSchema } from '../domain/companyForms';
import { useCompanyForm } from '../hooks/useCompanyForm';
import { useSettingsText } from '../locales';

const EXAMPLE_AMOUNTS = ['100000'];
const EXAMPLE_ROWS = ['subtotal', 'fee', 'tax'] as const;

export function FeeRatesScreen() {
  const t = useSettingsText();
  const { control, submit } = useCompanyForm(ratesSchema, company => ({
    feeRate: formatPercentInput(company.feeRate),
    taxRate: formatPercentInput(company.taxRate),
  }));
  const rates = ratesSchema.safeParse(useWatch({ control })).data;
  const totals =
    rates && calculateTotals(EXAMPLE_AMOUNTS, rates.feeRate, rates.taxRate);

  return (
    <FormScreen title={t('links.FeeRates')} onSave={submit}>
      <FormNumberField
        control={control}
        name="feeRate"
        label={t('rates.fee')}
        unit="%"
      />
      <FormNumberField
        control={control}
        name="taxRate"
        label={t('rates.tax')}
        unit="%"
      />
      <Notice tone="info" message={t('rates.notice')} />
      <SectionLabel title={t('rates.example')} />
      <Card className="gap-2">
        {EXAMPLE_ROWS.map(name => (
          <KeyValueRow
            key={name}
            variant="plain"
            label={t(`rates.${name}`)}
            value={totals ? formatMoney(totals[name]) : '—'}
          />
        ))}
        <View className="mt-1 border-t border-border pt-3">
          <Figure
            align="end"
            labelPosition="above"
            label={t('rates.total')}
            value={totals ? formatMoney(totals.total) : '—'}
          />
        </View>
      </Card>
    </FormScreen>
  );
}
