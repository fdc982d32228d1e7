import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useFieldArray, useWatch } from 'react-hook-form';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { getStageTemplatesQuery } from '../../../shared/queries/catalog';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { scheduleSchema, sumPercentages } from '../domain/forms';
import type { InstalmentSchedule } from '../domain/types';

export function useScheduleForm(schedule: InstalmentSchedule) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const sendEdit = useBaseVersion(schedule);
  const { data: templates } = useQuery(getStageTemplatesQuery());
  const { form, control, createSubmitHandler } = useSchemaForm(scheduleSchema, {
    items: schedule.items.map(item => ({
      ...item,
      percentage: formatDecimal(item.percentage),
      daysAfterSigning: String(item.daysAfterSigning),
    })),
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const percentageSum = sumPercentages(useWatch({ control, name: 'items' }));

  const stageNames = new Set([
    ...(templates?.items.flatMap(({ items }) =>
      items.map(({ name }) => name),
    ) ?? []),
    ...schedule.items.map(({ stageName }) => stageName).filter(Boolean),
  ]);

  function addItem() {
    const remainder = percentageSum.neg().plus(100);
    append({
      name: '',
      percentage: remainder.gt(0) ? formatDecimal(remainder) : '',
      trigger: 'stage_completion',
      daysAfterSigning: '0',
      stageName: '',
    });
  }

  const submit = createSubmitHandler(async ({ items }) => {
    await sendEdit(schedule, { items }, edit =>
      write(['instalment_schedule'], api =>
        api.PATCH('/instalment-schedule', {
          body: edit,
        }),
      ),
    );
    allowLeave();
    navigation.goBack();
  });

  return {
    control,
    fields,
    stageNames: [...stageNames],
    percentageSum,
    addItem,
    removeItem: remove,
    submit,
  };
}

export type ScheduleControl = ReturnType<typeof useScheduleForm>['control'];
