import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createInstant } from '../../../shared/domain/dates';
import { requiredNoteSchema } from '../../../shared/forms/fieldSchemas';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useFormDraft } from '../../../shared/infrastructure/sync/useDraft';
import { useEnqueueWrite } from '../../../shared/infrastructure/sync/useEnqueueWrite';
import { useQueuedWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import type { RootRoutes } from '../../../shared/navigation/types';
import { getCustomerQuery } from '../../../shared/queries/customers';

const REMINDER_TIME = '09:00';

const followUpSchema = z.object({
  id: z.string(),
  text: requiredNoteSchema,
  nextDate: z.string().nullable(),
});

/** Leaving the form keeps its draft, so it needs no confirmation. */
export function useFollowUpForm({
  customerId,
  followUpId,
}: RootRoutes['FollowUpForm']) {
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const { today, timeZone, getDate } = useCompanyDates();
  const { data: customer } = useQuery(getCustomerQuery(customerId));
  const newId = useNewRecordId();
  const queuedBody = useQueuedWrite('followUp', followUpId ?? newId)?.body;
  const { form, control, createSubmitHandler } = useSchemaForm(followUpSchema, {
    id: followUpId ?? newId,
    text: queuedBody?.text ?? '',
    nextDate: queuedBody?.nextAt ? getDate(queuedBody.nextAt) : null,
  });
  const { clearDraft } = useFormDraft(
    `followUp/${followUpId ?? customerId}`,
    form,
  );

  const submit = createSubmitHandler(async ({ id, text, nextDate }) => {
    const isSaved = await enqueueWrite({
      kind: 'followUp',
      id,
      body: {
        customerId,
        text,
        nextAt: nextDate && createInstant(nextDate, REMINDER_TIME, timeZone),
      },
      title: customer?.name ?? '',
      subtitle: text,
      editRoute: {
        name: 'FollowUpForm',
        params: { customerId, followUpId: id },
      },
    });
    if (isSaved) {
      await clearDraft();
      navigation.goBack();
    }
  });

  return {
    control,
    submit,
    today,
    customerName: customer?.name,
    nextDate: useWatch({ control, name: 'nextDate' }),
    setNextDate: (date: string) =>
      form.setValue('nextDate', date, { shouldDirty: true }),
  };
}
