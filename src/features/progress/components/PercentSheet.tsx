import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../../shared/components/FormSheet';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import type { StageSheetProps } from '../domain/stage';
import { percentSchema } from '../domain/stageForms';
import { useStageWrites } from '../hooks/useStageWrites';
import { useProgressText } from '../locales';

const PRESET_OPTIONS = ['10', '25', '50', '75', '90'].map(value => ({
  value,
  label: `${value}%`,
}));

export function PercentSheet({ stage, onClose }: StageSheetProps) {
  const t = useProgressText();
  const { setPercent } = useStageWrites(stage);
  const { form, control, createSubmitHandler } = useSchemaForm(percentSchema, {
    percent: String(stage.percent),
  });
  const percentText = useWatch({ control, name: 'percent' });

  return (
    <FormSheet
      title={t('percent.action')}
      subtitle={stage.name}
      isDirty={form.formState.isDirty}
      submitLabel={t('percent.submit')}
      onSubmit={createSubmitHandler(values => setPercent(values).then(onClose))}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="percent"
        label={t('percent.label')}
        unit="%"
        isInteger
        selectTextOnFocus
      />
      <SegmentedControl
        options={PRESET_OPTIONS}
        value={percentText}
        onChange={value =>
          form.setValue('percent', value, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormSheet>
  );
}
