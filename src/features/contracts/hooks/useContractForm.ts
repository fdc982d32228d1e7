import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { addDaysToDate } from '../../../shared/domain/dates';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import {
  contractSchema,
  durationSchema,
  existingContractSchema,
} from '../domain/forms';

const DEFAULT_DURATION_DAYS = '90';

/** Drafts a contract from the approved budget or, with `isExisting`, records a signed one. */
export function useContractForm(projectId: string, isExisting: boolean) {
  const navigation = useNavigation();
  const write = useApiWrite();
  const { uploadPhoto } = useMediaUpload();
  const id = useNewRecordId();
  const { today } = useCompanyDates();
  const { form, control, createSubmitHandler } = useSchemaForm(
    isExisting ? existingContractSchema : contractSchema,
    {
      signingDate: today,
      durationDays: DEFAULT_DURATION_DAYS,
      amount: '',
      photos: [],
    },
  );
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const [signingDate, durationText] = useWatch({
    control,
    name: ['signingDate', 'durationDays'],
  });
  const durationDays = durationSchema.safeParse(durationText).data;

  const submit = createSubmitHandler(async ({ amount, photos, ...terms }) => {
    const body = { ...terms, id, projectId };
    const keys = await Promise.all(photos.map(uploadPhoto));
    await write(['contract'], api =>
      isExisting
        ? api.POST('/contracts/record-existing', {
            body: { ...body, amount, photos: keys },
          })
        : api.POST('/contracts', { body }),
    );
    allowLeave();
    navigation.dispatch(
      StackActions.replace('ContractDetail', { contractId: id, projectId }),
    );
  });

  return {
    control,
    submit,
    completionDate: durationDays
      ? addDaysToDate(signingDate, durationDays)
      : undefined,
  };
}
