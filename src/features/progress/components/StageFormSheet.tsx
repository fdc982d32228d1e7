import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../../shared/components/FormSheet';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import type { Stage, StageSheetProps } from '../domain/stage';
import { getNewStageValues, stageSchema } from '../domain/stageForms';
import { useProgressText } from '../locales';

/** Edits `stage`, or adds a last stage if it is undefined. */
export function StageFormSheet({
  project,
  stages,
  stage,
  onClose,
}: Omit<StageSheetProps, 'stage'> & { stage?: Stage }) {
  const t = useProgressText();
  const { today } = useCompanyDates();
  const write = useApiWrite();
  const sendEdit = useBaseVersion(stage);
  const newId = useNewRecordId();
  const { form, control, createSubmitHandler } = useSchemaForm(
    stageSchema,
    stage ? stageSchema.parse(stage) : getNewStageValues(stages, today),
  );
  const { isDirty, dirtyFields } = form.formState;
  const plannedStart = useWatch({ control, name: 'plannedStart' });

  const submit = createSubmitHandler(async values => {
    if (stage) {
      await sendEdit(stage, pickDirtyValues(values, dirtyFields), body =>
        write(['stage'], api =>
          api.PATCH('/stages/{stage_id}', {
            params: { path: { stage_id: stage.id } },
            body,
          }),
        ),
      );
    } else {
      await write(['stage'], api =>
        api.POST('/stages', {
          body: { ...values, id: newId, projectId: project.id },
        }),
      );
    }
    onClose();
  });

  return (
    <FormSheet
      title={t(stage ? 'form.edit' : 'form.add')}
      isDirty={isDirty}
      submitLabel={t('form.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoFocus={!stage}
      />
      <FormDateField
        control={control}
        name="plannedStart"
        label={t('form.start')}
      />
      <FormDateField
        control={control}
        name="plannedEnd"
        label={t('form.end')}
        minDate={plannedStart ?? undefined}
        hint={stage && t('form.laterStagesHint')}
      />
    </FormSheet>
  );
}
