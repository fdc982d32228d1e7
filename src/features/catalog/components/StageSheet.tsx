import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { stageSchema, type EditedStage } from '../domain/stages';
import { useCatalogText } from '../locales';
import { ItemFormSheet } from './ItemFormSheet';
import type { OrderedItemSheetProps } from './OrderedItems';

export function StageSheet({
  item,
  onSave,
  ...sheetProps
}: OrderedItemSheetProps<EditedStage>) {
  const t = useCatalogText();
  const newId = useNewRecordId();
  const { form, control } = useSchemaForm(stageSchema, {
    name: item?.name ?? '',
    durationDays: String(item?.durationDays ?? ''),
  });
  return (
    <ItemFormSheet
      {...sheetProps}
      title={t(item ? 'stages.edit' : 'stages.add')}
      form={form}
      onSave={values => onSave({ ...values, id: item?.id ?? newId })}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('stages.name')}
        autoFocus={!item}
      />
      <FormNumberField
        control={control}
        name="durationDays"
        label={t('stages.duration')}
        unit={t('stages.durationUnit')}
        isInteger
      />
    </ItemFormSheet>
  );
}
