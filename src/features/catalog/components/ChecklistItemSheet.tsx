import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { Card } from '../../../shared/ui/Card';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { useFieldBinding } from '../../../shared/ui/form/useFieldBinding';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { checklistItemSchema, type ChecklistItem } from '../domain/checklists';
import { useCatalogText } from '../locales';
import { ItemFormSheet } from './ItemFormSheet';
import type { OrderedItemSheetProps } from './OrderedItems';

export function ChecklistItemSheet({
  item,
  onSave,
  ...sheetProps
}: OrderedItemSheetProps<ChecklistItem>) {
  const t = useCatalogText();
  const newId = useNewRecordId();
  const { form, control } = useSchemaForm(checklistItemSchema, {
    text: item?.text ?? '',
    weight: String(item?.weight ?? 1),
    isCritical: item?.isCritical ?? false,
  });
  const { value, onChange } = useFieldBinding({ control, name: 'isCritical' });
  return (
    <ItemFormSheet
      {...sheetProps}
      title={t(item ? 'checklists.edit' : 'checklists.add')}
      form={form}
      onSave={values => onSave({ ...values, id: item?.id ?? newId })}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('checklists.text')}
        autoFocus={!item}
        multiline
      />
      <FormNumberField
        control={control}
        name="weight"
        label={t('checklists.weight')}
        hint={t('checklists.weightHint')}
        isInteger
      />
      <Card hasPadding={false}>
        <SwitchRow
          title={t('checklists.critical')}
          subtitle={t('checklists.criticalHint')}
          value={Boolean(value)}
          onChange={onChange}
        />
      </Card>
    </ItemFormSheet>
  );
}
