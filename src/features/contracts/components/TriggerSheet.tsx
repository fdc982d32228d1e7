import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../../shared/components/FormSheet';
import { QueryContent } from '../../../shared/components/QueryContent';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import { getStagesQuery } from '../../../shared/queries/progress';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormDateField } from '../../../shared/ui/form/FormDateField';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { TRIGGERS, triggerSchema } from '../domain/forms';
import type { Instalment } from '../domain/types';
import { useContractText } from '../locales';

interface Props {
  instalment: Instalment;
  onClose: () => void;
}

/** Changes when `instalment` falls due. It is open while it is mounted. */
export function TriggerSheet({ instalment, onClose }: Props) {
  const t = useContractText();
  const tCommon = useCommonText();
  const write = useApiWrite();
  const sendEdit = useBaseVersion(instalment);
  const { today } = useCompanyDates();
  const stagesQuery = useQuery(getStagesQuery(instalment.projectId));
  const { form, control, createSubmitHandler } = useSchemaForm(triggerSchema, {
    trigger: instalment.trigger,
    triggerDate: instalment.triggerDate ?? today,
    stageId: instalment.stageId,
  });
  const isDateTrigger = useWatch({ control, name: 'trigger' }) === 'date';

  const submit = createSubmitHandler(async ({ stageId, ...values }) => {
    const changes = { ...values, stageId: stageId ?? undefined };
    await sendEdit(instalment, changes, body =>
      write(['instalment'], api =>
        api.PATCH('/instalments/{instalment_id}', {
          params: { path: { instalment_id: instalment.id } },
          body,
        }),
      ),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t('instalment.changeTrigger')}
      subtitle={instalment.name}
      isDirty={form.formState.isDirty}
      submitLabel={tCommon('save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormChoiceChips
        control={control}
        name="trigger"
        label={t('instalment.trigger')}
        options={TRIGGERS.map(value => ({
          value,
          label: t(`instalment.triggers.${value}`),
        }))}
      />
      {isDateTrigger ? (
        <FormDateField
          control={control}
          name="triggerDate"
          label={t('fields.date')}
        />
      ) : (
        <FormSelectField
          control={control}
          name="stageId"
          label={t('fields.stage')}
          options={
            stagesQuery.data?.items.map(({ id, name }) => ({
              value: id,
              label: name,
            })) ?? []
          }
          empty={
            <QueryContent query={stagesQuery} skeleton="list">
              {() => (
                <EmptyState
                  isCompact
                  illustration="clipboard"
                  title={t('instalment.noStages')}
                />
              )}
            </QueryContent>
          }
        />
      )}
    </FormSheet>
  );
}
