import { FormSheet } from '../../../shared/components/FormSheet';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useUnpaidDueInstalments } from '../../../shared/queries/contracts';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { Notice } from '../../../shared/ui/Notice';
import type { StageSheetProps } from '../domain/stage';
import { startSchema } from '../domain/stageForms';
import { useStageWrites } from '../hooks/useStageWrites';
import { useProgressText } from '../locales';

export function StartSheet({
  project,
  stages,
  stage,
  onClose,
}: StageSheetProps) {
  const t = useProgressText();
  const { today, formatDateRange } = useCompanyDates();
  const { startStage } = useStageWrites(stage);
  const unpaidInstalments = useUnpaidDueInstalments(project.id);
  const { control, createSubmitHandler } = useSchemaForm(startSchema, {
    actualStart: today,
  });
  const hasUnpaidInstalments = unpaidInstalments.length > 0;

  return (
    <FormSheet
      title={t('start.named', { name: stage.name })}
      subtitle={t('stage.planned', {
        range: formatDateRange(stage.plannedStart, stage.plannedEnd),
      })}
      submitLabel={t(
        hasUnpaidInstalments ? 'start.submitAnyway' : 'start.submit',
      )}
      onSubmit={createSubmitHandler(values => startStage(values).then(onClose))}
      onClose={onClose}
    >
      {hasUnpaidInstalments && (
        <Notice
          tone="warning"
          title={t('start.unpaidTitle', { count: unpaidInstalments.length })}
          message={unpaidInstalments
            .map(({ name, unpaidAmount }) =>
              joinDetails(name, formatMoney(unpaidAmount)),
            )
            .join('\n')}
        />
      )}
      <FormDateField
        control={control}
        name="actualStart"
        label={t('start.date')}
        minDate={stages[stage.order - 1]?.actualEnd ?? undefined}
        maxDate={today}
      />
    </FormSheet>
  );
}
