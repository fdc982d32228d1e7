import { View } from 'react-native';
import { FormSheet } from '../../../shared/components/FormSheet';
import { formatMoney, formatRate } from '../../../shared/domain/decimals';
import { formatPercentInput } from '../../../shared/forms/rateSchemas';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import type { Budget } from '../domain/budget';
import { useAdjustmentsForm } from '../hooks/useAdjustmentsForm';
import { useBudgetText } from '../locales';

/** Mount it to open it. */
export function AdjustmentsSheet({
  draft,
  onClose,
}: {
  draft: Budget;
  onClose: () => void;
}) {
  const t = useBudgetText();
  const { control, isDirty, preview, applyAdjustments } = useAdjustmentsForm(
    draft,
    onClose,
  );

  function renderRateField(name: 'feeRate' | 'taxRate', companyRate: string) {
    return (
      <FormNumberField
        control={control}
        name={`${name}Override`}
        label={t(`adjustments.${name}`)}
        unit="%"
        placeholder={formatPercentInput(companyRate)}
        hint={t('adjustments.companyRate', { rate: formatRate(companyRate) })}
        className="grow basis-36"
      />
    );
  }

  return (
    <FormSheet
      title={t('adjustments.title')}
      subtitle={t('adjustments.subtitle')}
      onClose={onClose}
      isDirty={isDirty}
      submitLabel={t('done')}
      onSubmit={applyAdjustments}
    >
      <View className="flex-row flex-wrap gap-3">
        {renderRateField('feeRate', draft.companyFeeRate)}
        {renderRateField('taxRate', draft.companyTaxRate)}
      </View>
      <FormNumberField
        control={control}
        name="discount"
        label={t('totals.discount')}
        unit="¥"
        placeholder="0"
      />
      <FigureRow
        isInset
        size="small"
        figures={[
          { label: t('totals.total'), value: formatMoney(preview.total) },
          {
            label: t('totals.amountPayable'),
            value: formatMoney(preview.amountPayable),
            align: 'end',
          },
        ]}
      />
    </FormSheet>
  );
}
