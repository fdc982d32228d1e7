import { StackActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import {
  designSchema,
  getDesignFormValues,
  type Design,
} from '../domain/design';
import { useFileUploads } from './useFileUploads';

/** Edits `draft`, or creates the next version of the project if it is undefined. */
export function useDesignForm(projectId: string, draft: Design | undefined) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const newId = useNewRecordId();
  const { form, control, createSubmitHandler } = useSchemaForm(
    designSchema,
    getDesignFormValues(draft),
  );
  const { field: filesField, fieldState: filesState } = useController({
    control,
    name: 'files',
  });
  const uploads = useFileUploads(file =>
    filesField.onChange([...form.getValues('files'), file]),
  );
  const { isDirty, dirtyFields } = form.formState;
  const sendEdit = useBaseVersion(draft);
  const { allowLeave } = useDiscardGuard(isDirty || uploads.uploads.length > 0);

  const submit = createSubmitHandler(async values => {
    if (draft) {
      await sendEdit(draft, pickDirtyValues(values, dirtyFields), body =>
        write(['design'], api =>
          api.PATCH('/designs/{design_id}', {
            params: { path: { design_id: draft.id } },
            body,
          }),
        ),
      );
    } else {
      await write(['design'], api =>
        api.POST('/designs', { body: { ...values, id: newId, projectId } }),
      );
    }
    allowLeave();
    navigation.dispatch(
      draft
        ? StackActions.pop()
        : StackActions.replace('DesignDetail', { designId: newId }),
    );
  });

  return {
    control,
    submit,
    uploads,
    files: filesField.value,
    filesError: filesState.error?.message,
    removeFile: (key: string) =>
      filesField.onChange(filesField.value.filter(file => file.key !== key)),
  };
}
