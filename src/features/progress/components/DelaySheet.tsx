import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormSheet } from '../../../shared/components/FormSheet';
import { addDaysToDate, countDaysBetween } from '../../../shared/domain/dates';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Chip } from '../../../shared/ui/Chip';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import type { StageSheetProps } from '../domain/stage';
import { DELAY_CAUSES, delaySchema } from '../domain/stageForms';
import { useStageWrites } from '../hooks/useStageWrites';
import { useProgressText } from '../locales';

export function DelaySheet({ stages, stage, onClose }: StageSheetProps) {
  const t = useProgressText();
  const { formatDate } = useCompanyDates();
  const { delayStage } = useStageWrites(stage);
  const { form, control, createSubmitHandler } = useSchemaForm(delaySchema, {
    days: String(
      Math.max(1, countDaysBetween(stage.plannedEnd, stage.forecastEnd)),
    ),
    reason: '',
    shiftsLaterStages: true,
  });
  const [daysText, reason, shiftsLaterStages] = useWatch({
    control,
    name: ['days', 'reason', 'shiftsLaterStages'],
  });
  const days = delaySchema.shape.days.safeParse(daysText).data;

  return (
    <FormSheet
      title={t('delay.action')}
      subtitle={stage.name}
      isDirty={form.formState.isDirty}
      submitLabel={t('delay.submit')}
      onSubmit={createSubmitHandler(values => delayStage(values).then(onClose))}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="days"
        label={t('delay.days')}
        unit={t('delay.daysUnit', { count: days ?? 0 })}
        hint={
          days
            ? t('delay.newEnd', {
                date: formatDate(addDaysToDate(stage.plannedEnd, days)),
              })
            : undefined
        }
        isInteger
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('delay.reason')}
      />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {DELAY_CAUSES.map(cause => t(`delay.causes.${cause}`)).map(label => (
          <Chip
            key={label}
            label={label}
            isSelected={label === reason}
            onPress={() =>
              form.setValue('reason', label, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
      {stage.order < stages.length - 1 && (
        <RowGroup>
          <SwitchRow
            title={t('delay.shift')}
            subtitle={t('delay.shiftDescription')}
            value={shiftsLaterStages}
            onChange={value => form.setValue('shiftsLaterStages', value)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
