import { FormSheet } from '../../../shared/components/FormSheet';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { Notice } from '../../../shared/ui/Notice';
import type { StageSheetProps } from '../domain/stage';
import { completionSchema } from '../domain/stageForms';
import { useStageWrites } from '../hooks/useStageWrites';
import { useProgressText } from '../locales';

export function CompletionSheet({ stage, onClose }: StageSheetProps) {
  const t = useProgressText();
  const { today, formatDateRange } = useCompanyDates();
  const { completeStage } = useStageWrites(stage);
  const { control, createSubmitHandler } = useSchemaForm(completionSchema, {
    actualEnd: today,
  });
  const defects = stage.unresolvedDefects;
  const hasDefects = defects.length > 0;

  return (
    <FormSheet
      title={t('completion.named', { name: stage.name })}
      subtitle={t('stage.planned', {
        range: formatDateRange(stage.plannedStart, stage.plannedEnd),
      })}
      submitLabel={t(
        hasDefects ? 'completion.submitAnyway' : 'completion.submit',
      )}
      onSubmit={createSubmitHandler(values =>
        completeStage({ ...values, acceptsUnresolvedDefects: hasDefects }).then(
          onClose,
        ),
      )}
      onClose={onClose}
    >
      {hasDefects && (
        <Notice
          tone="warning"
          title={t('completion.defectsTitle', { count: defects.length })}
          message={defects.map(({ itemText }) => `• ${itemText}`).join('\n')}
        />
      )}
      <FormDateField
        control={control}
        name="actualEnd"
        label={t('completion.date')}
        minDate={stage.actualStart ?? undefined}
        maxDate={today}
      />
    </FormSheet>
  );
}
