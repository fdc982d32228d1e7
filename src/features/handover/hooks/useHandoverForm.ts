import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { describeIssue, noteSchema } from '../../../shared/forms/fieldSchemas';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { Stroke } from '../../../shared/ui/SignatureView';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';

const handoverSchema = z.object({
  note: noteSchema,
  customerSignature: z
    .array(z.custom<Stroke>())
    .min(1, describeIssue('required')),
});

export function useHandoverForm(projectId: string) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const id = useNewRecordId();
  const { form, control, createSubmitHandler } = useSchemaForm(handoverSchema, {
    note: '',
    customerSignature: [],
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(async values => {
    await write(['handover'], api =>
      api.POST('/handovers', { body: { ...values, id, projectId } }),
    );
    allowLeave();
    navigation.goBack();
  });

  return { control, submit };
}
