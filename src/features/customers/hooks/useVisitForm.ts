import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { addDaysToDate, createInstant } from '../../../shared/domain/dates';
import { selectionSchema } from '../../../shared/forms/fieldSchemas';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { getBookedVisitsQuery } from '../../../shared/queries/customers';
import { getActiveUsersQuery } from '../../../shared/queries/staff';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { findOverlappingVisit, type Visit } from '../domain/visits';

const DEFAULT_TIME = '10:00';

const visitSchema = z.object({
  designerId: selectionSchema,
  date: z.string(),
  time: z.string(),
});

/** Changes `visit`, or books one if it is undefined. */
export function useVisitForm(customerId: string, visit?: Visit) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const id = useNewRecordId();
  const { today, timeZone, getDate, formatTime } = useCompanyDates();
  const { form, control, createSubmitHandler } = useSchemaForm(visitSchema, {
    designerId: visit?.designerId ?? null,
    date: visit ? getDate(visit.at) : addDaysToDate(today, 1),
    time: visit ? formatTime(visit.at) : DEFAULT_TIME,
  });
  const sendEdit = useBaseVersion(visit);
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const [designerId, date, time] = useWatch({
    control,
    name: ['designerId', 'date', 'time'],
  });
  const at = createInstant(date, time, timeZone);
  const designerVisitsQuery = useQuery({
    ...getBookedVisitsQuery({ designerId: designerId ?? undefined }),
    enabled: designerId !== null,
  });
  const designerVisits = designerVisitsQuery.data?.items.filter(
    ({ id: visitId }) => visitId !== visit?.id,
  );
  const sameDayVisits = designerVisits?.filter(
    otherVisit => getDate(otherVisit.at) === date,
  );

  const designers = useQuery(getActiveUsersQuery('designer')).data?.items;
  const onlyDesignerId = designers?.length === 1 ? designers[0].id : undefined;
  useEffect(() => {
    if (onlyDesignerId && designerId === null) {
      form.resetField('designerId', { defaultValue: onlyDesignerId });
    }
  }, [form, designerId, onlyDesignerId]);

  const submit = createSubmitHandler(async values => {
    const fields = { designerId: values.designerId, at };
    if (visit) {
      await sendEdit(visit, fields, body =>
        write(['appointment'], api =>
          api.PATCH('/appointments/{appointment_id}', {
            params: { path: { appointment_id: visit.id } },
            body,
          }),
        ),
      );
    } else {
      await write(['appointment'], api =>
        api.POST('/appointments', { body: { ...fields, id, customerId } }),
      );
    }
    allowLeave();
    navigation.goBack();
  });

  return {
    control,
    submit,
    date,
    setDate: (newDate: string) =>
      form.setValue('date', newDate, { shouldDirty: true }),
    designerVisits,
    sameDayVisits,
    overlappingVisit: sameDayVisits && findOverlappingVisit(sameDayVisits, at),
  };
}
