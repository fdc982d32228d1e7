import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { addDaysToDate } from '../../../shared/domain/dates';
import {
  createTextSchema,
  MAX_LINE_NOTE_LENGTH,
} from '../../../shared/forms/fieldSchemas';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';

const requestSchema = z.object({
  stageId: z.string().nullable(),
  inspectorId: z.string().nullable(),
  dueDate: z.string(),
  note: createTextSchema(MAX_LINE_NOTE_LENGTH),
});

export function useRequestForm(projectId: string, stageId: string | null) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const id = useNewRecordId();
  const { today } = useCompanyDates();
  const { form, control, createSubmitHandler } = useSchemaForm(requestSchema, {
    stageId,
    inspectorId: null,
    dueDate: addDaysToDate(today, 1),
    note: '',
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(async values => {
    await write(['inspection_request'], api =>
      api.POST('/inspection-requests', { body: { ...values, id, projectId } }),
    );
    allowLeave();
    navigation.goBack();
  });

  return { control, submit };
}
