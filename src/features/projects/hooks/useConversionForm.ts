import { useNavigation, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { getProjectQuery } from '../../../shared/queries/projects';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { getConversionValues, projectSchema } from '../domain/projectForm';

export function useConversionForm(customer: Schemas['Customer']) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const write = useApiWrite();
  const projectId = useNewRecordId();
  const { form, control, createSubmitHandler } = useSchemaForm(
    projectSchema,
    getConversionValues(customer),
  );
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(async values => {
    const project = await write(['project'], api =>
      api.POST('/projects', {
        body: { ...values, id: projectId, customerId: customer.id },
      }),
    );
    queryClient.setQueryData(getProjectQuery(projectId).queryKey, project);
    allowLeave();
    navigation.dispatch(StackActions.replace('ProjectDetail', { projectId }));
  });

  return { control, submit };
}
