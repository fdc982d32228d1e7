import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormSheet } from '../../../shared/components/FormSheet';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { getStageTemplatesQuery } from '../../../shared/queries/catalog';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { scheduleItemSchema, TRIGGERS } from '../domain/forms';
import type { ScheduleItem } from '../domain/types';
import { useContractText } from '../locales';

interface Props {
  title: string;
  item: ScheduleItem;
  onSave: (item: ScheduleItem) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one instalment of the schedule. It is open while it is mounted. */
export function ScheduleItemSheet({
  title,
  item,
  onSave,
  onRemove,
  onClose,
}: Props) {
  const t = useContractText();
  const { data: templates } = useQuery(getStageTemplatesQuery());
  const { form, control, createSubmitHandler } = useSchemaForm(
    scheduleItemSchema,
    {
      ...item,
      percentage: item.percentage && formatDecimal(item.percentage),
      daysAfterSigning: String(item.daysAfterSigning),
    },
  );
  const isDateTrigger = useWatch({ control, name: 'trigger' }) === 'date';
  const templateStages = templates?.items.flatMap(({ items }) => items) ?? [];
  const stageNames = new Set(
    [...templateStages.map(({ name }) => name), item.stageName].filter(Boolean),
  );

  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      submitLabel={t('schedule.saveItem')}
      onSubmit={createSubmitHandler(async values => onSave(values))}
      onDelete={onRemove}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="name"
          label={t('schedule.name')}
          className="flex-[2]"
        />
        <FormNumberField
          control={control}
          name="percentage"
          label={t('schedule.percentage')}
          unit="%"
          className="min-w-24 flex-1"
        />
      </View>
      <FormChoiceChips
        control={control}
        name="trigger"
        label={t('instalment.trigger')}
        options={TRIGGERS.map(value => ({
          value,
          label: t(
            value === 'date'
              ? 'schedule.afterSigning'
              : `instalment.triggers.${value}`,
          ),
        }))}
      />
      {isDateTrigger ? (
        <FormNumberField
          isInteger
          control={control}
          name="daysAfterSigning"
          label={t('schedule.daysAfterSigning')}
          unit={t('fields.days')}
        />
      ) : (
        <FormSelectField
          control={control}
          name="stageName"
          label={t('fields.stage')}
          options={[...stageNames].map(name => ({ value: name, label: name }))}
        />
      )}
    </FormSheet>
  );
}
