import { useNavigation } from '@react-navigation/native';
import { addDaysToDate } from '../../../shared/domain/dates';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import {
  ticketSchema,
  type Ticket,
  type TicketProject,
} from '../domain/tickets';

const DEFAULT_DUE_DAYS = 7;

/** Edits `ticket`, or creates one if it is undefined. */
export function useTicketForm(project: TicketProject, ticket?: Ticket) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const sendEdit = useBaseVersion(ticket);
  const id = useNewRecordId();
  const { uploadPhoto } = useMediaUpload();
  const { today } = useCompanyDates();
  const { form, control, createSubmitHandler } = useSchemaForm(ticketSchema, {
    title: ticket?.title ?? '',
    category: ticket?.category ?? 'general',
    description: ticket?.description ?? '',
    photos: ticket?.photos ?? [],
    assigneeId: ticket?.assigneeId ?? project.pmId ?? null,
    dueDate: ticket?.dueDate ?? addDaysToDate(today, DEFAULT_DUE_DAYS),
  });
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  const submit = createSubmitHandler(async values => {
    const photos = await Promise.all(values.photos.map(uploadPhoto));
    const fields = { ...values, photos };
    if (ticket) {
      await sendEdit(ticket, pickDirtyValues(fields, dirtyFields), body =>
        write(['warranty_ticket'], api =>
          api.PATCH('/warranty-tickets/{ticket_id}', {
            params: { path: { ticket_id: ticket.id } },
            body,
          }),
        ),
      );
    } else {
      await write(['warranty_ticket'], api =>
        api.POST('/warranty-tickets', {
          body: { ...fields, id, projectId: project.id },
        }),
      );
    }
    allowLeave();
    navigation.goBack();
  });

  return { control, submit };
}
