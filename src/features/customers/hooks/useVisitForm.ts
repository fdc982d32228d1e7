import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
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
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { findClashingVisit, type Visit } from '../domain/visits';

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
  const sameDayQuery = useQuery({
    ...getBookedVisitsQuery({ designerId: designerId ?? undefined, date }),
    enabled: designerId !== null,
  });
  const otherVisits = sameDayQuery.data?.items.filter(
    other => other.id !== visit?.id,
  );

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
    otherVisits,
    clashingVisit: otherVisits && findClashingVisit(otherVisits, at),
  };
}
