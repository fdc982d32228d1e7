import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { isNegative } from '../../../shared/money/amounts';
import { FormSuggestionField } from '../../../shared/pickers/prices/FormSuggestionField';
import { FormUnitField } from '../../../shared/pickers/prices/FormUnitField';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormSegmentedControl } from '../../../shared/ui/form/FormSegmentedControl';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import {
  applyDirection,
  freeLinePricingSchema,
  freeLineSchema,
  LINE_DIRECTIONS,
} from '../domain/forms';
import type { LineEditorProps } from '../domain/types';
import { useChangeOrderText } from '../locales';
import { LineSheet } from './LineSheet';

interface Props extends LineEditorProps {
  categories: readonly string[];
}

/** Added or removed work at a typed price. */
export function FreeLineSheet({ categories, onSave, ...sheetProps }: Props) {
  const { line } = sheetProps;
  const t = useChangeOrderText();
  const newId = useNewRecordId();
  const { form, control, createSubmitHandler } = useSchemaForm(freeLineSchema, {
    direction: line && isNegative(line.qty) ? 'removal' : 'addition',
    name: line?.name ?? '',
    category: line?.category ?? '',
    unit: line?.unit ?? t('line.defaultUnit'),
    qty: line ? formatDecimal(new Big(line.qty).abs()) : '1',
    unitPrice: line ? formatDecimal(line.unitPrice) : '',
  });
  const pricing = freeLinePricingSchema.safeParse(useWatch({ control })).data;
  const submit = createSubmitHandler(async ({ direction, qty, ...values }) =>
    onSave({
      ...values,
      id: line?.id ?? newId,
      contractLineId: null,
      groupName: '',
      qty: applyDirection(qty, direction),
    }),
  );

  return (
    <LineSheet
      {...sheetProps}
      title={t(line ? 'line.editTitle' : 'line.add')}
      isDirty={form.formState.isDirty}
      pricing={pricing}
      onSubmit={submit}
    >
      <FormSegmentedControl
        control={control}
        name="direction"
        options={LINE_DIRECTIONS.map(value => ({
          value,
          label: t(`line.directions.${value}`),
        }))}
      />
      <FormTextField control={control} name="name" label={t('line.name')} />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="qty"
          label={t('line.qty')}
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="unitPrice"
          label={t('line.unitPrice')}
          unit="¥"
          className="flex-1"
        />
      </View>
      <FormUnitField control={control} name="unit" />
      <FormSuggestionField
        control={control}
        name="category"
        label={t('line.category')}
        suggestions={categories}
      />
    </LineSheet>
  );
}
